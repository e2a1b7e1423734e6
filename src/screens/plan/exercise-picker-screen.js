import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import { Checkbox } from '@/components/checkbox';
import { ExercisePicture } from '@/components/exercises/exercise-picture';
import { LoadingPlaceholder } from '@/components/loading-placeholder';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { ROUTES } from '@/navigation/routes';
import { selectExercises, selectHasLoadedExercises } from '@/store/exercises-slice';
import { containsSearchWords } from '@/utils/contains-search-words';
import { formatShortPrescription } from '@/utils/format-prescription';

export function ExercisePickerScreen({ navigation, route }) {
  const { t } = useTranslation('plan');
  const allExercises = useSelector(selectExercises);
  const hasLoaded = useSelector(selectHasLoadedExercises);
  const [searchText, setSearchText] = useState('');
  const [pickedExerciseIds, setPickedExerciseIds] = useState([]);
  const exercises = allExercises.filter(
    (exercise) => !exercise.isArchived && containsSearchWords([exercise.name], searchText),
  );

  function renderExercise(exercise) {
    const isPlanned = route.params.plannedExerciseIds.includes(exercise.id);
    const otherIds = pickedExerciseIds.filter((exerciseId) => exerciseId !== exercise.id);

    return (
      <Checkbox
        disabled={isPlanned}
        isChecked={isPlanned || pickedExerciseIds.includes(exercise.id)}
        label={exercise.name}
        subtitle={isPlanned ? t('picker.alreadyPlanned') : formatShortPrescription(exercise.defaultPrescription)}
        trailing={<ExercisePicture exerciseId={exercise.id} />}
        onChange={(isChecked) => setPickedExerciseIds(isChecked ? [...otherIds, exercise.id] : otherIds)}
      />
    );
  }

  const footer = (
    <Button
      disabled={pickedExerciseIds.length === 0}
      title={t('picker.add', { count: pickedExerciseIds.length })}
      onPress={() => navigation.popTo(ROUTES.planEditor, { pickedExerciseIds }, { merge: true })}
    />
  );

  const emptyState = hasLoaded ? (
    <StatusPlaceholder icon="magnify" message={t('picker.emptyMessage')} title={t('picker.emptyTitle')} />
  ) : (
    <LoadingPlaceholder label={t('picker.loading')} />
  );

  return (
    <Screen footer={footer} header={<ScreenHeader title={t('picker.title')} />} isScrollable={false}>
      <CardList
        ListEmptyComponent={emptyState}
        data={exercises}
        renderRow={renderExercise}
        searchProps={{ label: t('picker.searchLabel'), value: searchText, onChangeText: setSearchText }}
      />
    </Screen>
  );
}
