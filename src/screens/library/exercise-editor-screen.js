import { exerciseSchema } from '@bendwell/domain/exercises';
import { MAX_SIZE_MB } from '@bendwell/domain/media';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { saveExercise } from '@/api/library-api';
import { Card, CardHeading } from '@/components/card';
import { EditorScreen } from '@/components/library/editor-screen';
import { MediaField, PosterField } from '@/components/library/media-field';
import { Notice } from '@/components/notice';
import { PrescriptionSteppers } from '@/components/plan/prescription-steppers';
import { FormInput } from '@/forms/form-input';
import { useLibraryForm } from '@/hooks/use-library-form';
import { selectExercise } from '@/store/exercises-slice';

const EXERCISE_TYPE = {
  scope: 'exercises',
  idName: 'exerciseId',
  fileFields: ['videoKey', 'posterKey'],
  schema: exerciseSchema,
  emptyValues: {
    name: '',
    instructions: '',
    defaultPrescription: { sets: 2, reps: 10, holdSec: 0, timesPerDay: 2 },
    videoKey: null,
    posterKey: null,
    durationSec: null,
  },
  saveItem: saveExercise,
};

/** Edits the exercise at route.params.exerciseId, or adds one when there are no params. */
export function ExerciseEditorScreen({ route }) {
  const { t } = useTranslation('library');
  const exercise = useSelector((state) => selectExercise(state, route.params?.exerciseId));
  const libraryForm = useLibraryForm(EXERCISE_TYPE, exercise);
  const { control } = libraryForm;

  return (
    <EditorScreen libraryForm={libraryForm}>
      <FormInput control={control} label={t('fields.name')} name="name" />
      <FormInput
        control={control}
        hint={t('fields.stepsHint')}
        label={t('fields.steps')}
        multiline
        name="instructions"
        style={styles.steps}
      />
      <Card>
        <CardHeading title={t('exercises.prescription')} />
        <PrescriptionSteppers control={control} name="defaultPrescription" />
      </Card>
      <MediaField
        hint={t('fields.videoHint', { maxSizeMb: MAX_SIZE_MB.video })}
        kinds={['video']}
        label={t('fields.video')}
        libraryForm={libraryForm}
        name="videoKey"
      />
      <PosterField libraryForm={libraryForm} />
      {exercise ? <Notice message={t('exercises.editNotice')} tone="primary" /> : null}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  steps: { minHeight: 168 },
});
