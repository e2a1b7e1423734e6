import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ExercisePicture } from '@/components/exercises/exercise-picture';
import { ResourcePicture } from '@/components/learn/resource-picture';
import { LibraryList } from '@/components/library/library-list';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { ROUTES } from '@/navigation/routes';
import { selectExercises, selectHasLoadedExercises } from '@/store/exercises-slice';
import { selectHasLoadedResources, selectResources } from '@/store/resources-slice';
import { formatShortPrescription } from '@/utils/format-prescription';

export function ExercisesSection() {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const exercises = useSelector(selectExercises);
  const hasLoaded = useSelector(selectHasLoadedExercises);

  const renderRow = ({ defaultPrescription, id, name, videoKey }) => (
    <ListRow
      leading={<ExercisePicture exerciseId={id} />}
      subtitle={formatShortPrescription(defaultPrescription)}
      title={name}
      onPress={() => navigation.navigate(ROUTES.libraryExercise, { exerciseId: id })}
    >
      {videoKey ? null : (
        <Text color="accentText" variant="chip">
          {t('exercises.noVideo')}
        </Text>
      )}
    </ListRow>
  );

  return (
    <LibraryList
      getSearchTexts={(exercise) => [exercise.name]}
      hasLoaded={hasLoaded}
      isActive={(exercise) => !exercise.isArchived}
      items={exercises}
      renderRow={renderRow}
      section="exercises"
    />
  );
}

export function ResourcesSection() {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const resources = useSelector(selectResources);
  const hasLoaded = useSelector(selectHasLoadedResources);

  const renderRow = (resource) => (
    <ListRow
      leading={<ResourcePicture resource={resource} size="thumbnail" />}
      subtitle={`${resource.topic} · ${t(`audiences.${resource.audience}`)}`}
      title={resource.title}
      onPress={() => navigation.navigate(ROUTES.article, { resourceId: resource.id })}
    />
  );

  return (
    <LibraryList
      getSearchTexts={(resource) => [resource.title, resource.topic]}
      hasLoaded={hasLoaded}
      isActive={(resource) => resource.isPublished}
      items={resources}
      renderRow={renderRow}
      section="resources"
    />
  );
}
