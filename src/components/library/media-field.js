import { isVideoKey } from '@bendwell/domain/library';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Figure } from '@/components/figure';
import { MediaSourceButtons } from '@/components/library/media-source-buttons';
import { MediaImage } from '@/components/media/media-image';
import { VideoPlayer } from '@/components/media/video-player';
import { FormField } from '@/forms/form-field';
import { RADII } from '@/theme';

/** Edits the optional media key at `name`. `kinds` lists "photo", "video" or both. A video also sets durationSec. */
export function MediaField({ hint, kinds, label, libraryForm: { control, form, pendingFiles }, name }) {
  const { t } = useTranslation('library');
  const { field, fieldState, formState } = useController({ control, name });

  function handlePick(file) {
    field.onChange(pendingFiles.addFile(file));

    if (file.durationSec) {
      form.setValue('durationSec', file.durationSec);
    }

    // A file can resolve the error of another field: a resource needs a body or media.
    if (formState.isSubmitted) {
      form.trigger();
    }
  }

  return (
    <FormField errorMessage={fieldState.error?.message} hint={hint} isOptional label={label}>
      {field.value ? (
        <Card gap="xxs" padding="xs">
          <MediaPreview localUri={pendingFiles.getLocalUri(field.value)} mediaKey={field.value} />
          <Button
            icon="trash-can-outline"
            size="small"
            title={t(isVideoKey(field.value) ? 'media.removeVideo' : 'media.removePhoto')}
            variant="clearDanger"
            onPress={() => field.onChange(null)}
          />
        </Card>
      ) : (
        <MediaSourceButtons kinds={kinds} onPick={handlePick} />
      )}
    </FormField>
  );
}

export function PosterField({ libraryForm }) {
  const { t } = useTranslation('library');

  return (
    <MediaField
      hint={t('fields.posterHint')}
      kinds={['photo']}
      label={t('fields.poster')}
      libraryForm={libraryForm}
      name="posterKey"
    />
  );
}

function MediaPreview({ localUri, mediaKey }) {
  if (isVideoKey(mediaKey)) {
    return <VideoPlayer mediaKey={mediaKey} shouldAutoplay={false} style={styles.video} uri={localUri} />;
  }

  return localUri ? (
    <Figure source={{ uri: localUri }} style={styles.photo} />
  ) : (
    <MediaImage mediaKey={mediaKey} style={styles.photo} />
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9, borderRadius: RADII.control },
  video: { borderRadius: RADII.control, overflow: 'hidden' },
});
