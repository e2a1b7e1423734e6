import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card, CardHeading } from '@/components/card';
import { ExerciseInstructions } from '@/components/exercises/exercise-instructions';
import { ExercisePicture } from '@/components/exercises/exercise-picture';
import { PrescriptionRow } from '@/components/exercises/prescription-row';
import { Column } from '@/components/layout';
import { ExerciseActions } from '@/components/library/item-actions';
import { VideoPlayer } from '@/components/media/video-player';
import { Notice } from '@/components/notice';
import { Screen, ScreenScrollView } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { selectExercise } from '@/store/exercises-slice';
import { selectUser } from '@/store/session-slice';

/** route.params is { exerciseId }. Exercises are archived and never deleted, so it always exists. */
export function LibraryExerciseScreen({ route }) {
  const { t } = useTranslation('library');
  const exercise = useSelector((state) => selectExercise(state, route.params.exerciseId));
  const { isAdmin } = useSelector(selectUser);
  const { defaultPrescription, id, isArchived, name, posterKey, videoKey } = exercise;

  return (
    <Screen
      footer={isAdmin ? <ExerciseActions exercise={exercise} /> : null}
      header={<ScreenHeader title={name} />}
      isScrollable={false}
    >
      <ScreenScrollView gap="none" padding="none">
        {videoKey ? (
          <VideoPlayer isLooping mediaKey={videoKey} posterKey={posterKey} />
        ) : (
          <ExercisePicture exerciseId={id} size="banner" />
        )}
        <Column gap="sm" padding="md">
          {isArchived ? (
            <Notice
              icon="archive-outline"
              message={t('statusChanges.archive.message')}
              title={t('exercises.inactiveHeading')}
              tone="primary"
            />
          ) : null}
          <Card>
            <CardHeading title={t('exercises.prescription')} />
            <PrescriptionRow prescription={defaultPrescription} />
          </Card>
          <ExerciseInstructions item={exercise} />
        </Column>
      </ScreenScrollView>
    </Screen>
  );
}
