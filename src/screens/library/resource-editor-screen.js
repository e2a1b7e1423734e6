import { isVideoKey } from '@bendwell/domain/library';
import { MAX_SIZE_MB } from '@bendwell/domain/media';
import { AUDIENCES, RESOURCE_KINDS, resourceSchema } from '@bendwell/domain/resources';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { saveResource } from '@/api/library-api';
import { BodyField } from '@/components/library/body-field';
import { EditorScreen } from '@/components/library/editor-screen';
import { MediaField, PosterField } from '@/components/library/media-field';
import { TopicField } from '@/components/library/topic-field';
import { FormChoiceGroup } from '@/forms/form-choice-group';
import { FormInput } from '@/forms/form-input';
import { useLibraryForm } from '@/hooks/use-library-form';
import { selectResource } from '@/store/resources-slice';

const RESOURCE_TYPE = {
  scope: 'resources',
  idName: 'resourceId',
  fileFields: ['mediaKey', 'posterKey'],
  schema: resourceSchema,
  emptyValues: {
    title: '',
    topic: '',
    kind: 'education',
    audience: 'both',
    body: '',
    mediaKey: null,
    posterKey: null,
    durationSec: null,
  },
  saveItem: saveResource,
};

/** Edits the resource at route.params.resourceId, or publishes one when there are no params. */
export function ResourceEditorScreen({ route }) {
  const { t } = useTranslation('library');
  const resource = useSelector((state) => selectResource(state, route.params?.resourceId));
  const libraryForm = useLibraryForm(RESOURCE_TYPE, resource);
  const { control, form } = libraryForm;
  const hasVideo = isVideoKey(useWatch({ control, name: 'mediaKey' }));

  return (
    <EditorScreen libraryForm={libraryForm}>
      <FormInput control={control} label={t('fields.title')} name="title" />
      <TopicField form={form} />
      <FormChoiceGroup
        control={control}
        label={t('fields.kind')}
        name="kind"
        options={RESOURCE_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <FormChoiceGroup
        control={control}
        label={t('fields.audience')}
        name="audience"
        options={AUDIENCES.map((value) => ({ value, label: t(`audienceOptions.${value}`) }))}
      />
      <BodyField control={control} />
      <MediaField
        hint={t('fields.mediaHint', { maxSizeMb: MAX_SIZE_MB.video })}
        kinds={['photo', 'video']}
        label={t('fields.media')}
        libraryForm={libraryForm}
        name="mediaKey"
      />
      {hasVideo ? <PosterField libraryForm={libraryForm} /> : null}
    </EditorScreen>
  );
}
