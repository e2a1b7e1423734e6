import { parseMediaKey } from '@bendwell/domain/media';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { ErrorNotice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Text } from '@/components/text';
import { FieldError } from '@/forms/form-field';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useScreenAwake } from '@/hooks/use-screen-awake';

/** The frame of the exercise and resource editors. libraryForm comes from useLibraryForm. */
export function EditorScreen({ children, libraryForm }) {
  const { isSubmitting, pendingFiles, texts, upload } = libraryForm;

  const footer =
    isSubmitting && upload ? (
      <UploadProgress upload={upload} onCancel={pendingFiles.cancelUpload} />
    ) : (
      <SubmitControls libraryForm={libraryForm} />
    );

  return (
    <Screen footer={footer} header={<ScreenHeader leading="close" title={texts.title} />}>
      <Column gap="md" style={isSubmitting ? styles.disabled : null}>
        {children}
      </Column>
    </Screen>
  );
}

function UploadProgress({ upload: { key, progress }, onCancel }) {
  const { t } = useTranslation('library');
  const label = t(`upload.running.${parseMediaKey(key).kind}`);

  useAnnouncement(label);
  useScreenAwake();

  return (
    <Column gap="xs">
      <Row gap="xs" justify="space-between">
        <Text variant="bodyStrong">{label}</Text>
        <Text color="textSecondary" variant="detail">
          {t('upload.percent', { percent: Math.round(100 * progress) })}
        </Text>
      </Row>
      <ProgressBar label={label} progress={progress} />
      <Button size="small" title={t('upload.cancel')} variant="clear" onPress={onCancel} />
    </Column>
  );
}

function SubmitControls({ libraryForm: { form, isSubmitting, submit, submitError, texts, upload } }) {
  const { t } = useTranslation('library');
  const error = submitError?.code === 'cancelled' ? null : submitError;
  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;
  const retryTitle = t(error?.details?.reason === 'library.editConflict' ? 'editor.overwrite' : 'actions.retry');

  function handlePress() {
    Keyboard.dismiss();
    submit();
  }

  return (
    <Column gap="xs">
      <FieldError label={t('editor.notSaved')} message={hasFieldErrors ? t('editor.checkFields') : null} />
      <ErrorNotice
        error={error}
        title={t(upload ? `upload.failed.${parseMediaKey(upload.key).kind}` : 'editor.notSaved')}
      />
      <Button isBusy={isSubmitting} title={error ? retryTitle : texts.submit} onPress={handlePress} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // An edit made during an upload would not be part of the save.
  disabled: { opacity: 0.6, pointerEvents: 'box-only' },
});
