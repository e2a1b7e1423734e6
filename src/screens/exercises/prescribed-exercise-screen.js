import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DownloadControl, DownloadFailureNotice } from '@/components/downloads/download-control';
import { ExerciseInstructions } from '@/components/exercises/exercise-instructions';
import { ExercisePicture } from '@/components/exercises/exercise-picture';
import { RemovedExerciseScreen } from '@/components/exercises/exercise-placeholders';
import { MarkDoneButton } from '@/components/exercises/mark-done-button';
import { PrescriptionRow } from '@/components/exercises/prescription-row';
import { Column, Row } from '@/components/layout';
import { VideoPlayer } from '@/components/media/video-player';
import { Screen, ScreenScrollView } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StatusChip } from '@/components/status-chip';
import { describeItemStatus } from '@/exercises/describe-item-status';
import { useDayPlan } from '@/hooks/use-day-plan';
import { useToday } from '@/hooks/use-today';
import { ROUTES } from '@/navigation/routes';
import { selectDownloadStatus } from '@/store/downloads-slice';
import { selectExercise } from '@/store/exercises-slice';
import { selectCanRecord } from '@/store/patients-slice';
import { selectUser } from '@/store/session-slice';
import { SPACING } from '@/theme';

/** route.params is { itemId, date }. Without `date`, the screen follows today's plan. */
export function PrescribedExerciseScreen({ navigation, route }) {
  const { t } = useTranslation('exercises');
  const today = useToday();
  const { date = today, itemId } = route.params;
  const { items, log } = useDayPlan(useSelector(selectUser).patientId, date);
  const item = items.find(({ id }) => id === itemId);
  const exercise = useSelector((state) => selectExercise(state, item?.exerciseId));
  const canRecord = useSelector(selectCanRecord);

  if (!item) {
    return <RemovedExerciseScreen />;
  }

  const subtitle = t('position', { number: items.indexOf(item) + 1, total: items.length });
  const startButton = (
    <Button
      icon="play"
      title={t('startGuided')}
      onPress={() => navigation.navigate(ROUTES.guidedSession, { itemId })}
    />
  );
  const downloadControl = (
    <View style={styles.downloadControl}>
      <DownloadControl name={item.name} videoKey={exercise?.videoKey} />
    </View>
  );

  return (
    <Screen
      footer={date === today ? startButton : null}
      header={<ScreenHeader subtitle={subtitle} title={item.name} />}
      isScrollable={false}
    >
      <ScreenScrollView gap="none" padding="none">
        {exercise ? <ExerciseMedia exercise={exercise} /> : null}
        <Column gap="sm" padding="md">
          <Card padding="xs">
            <PrescriptionRow prescription={item} />
          </Card>
          <DownloadFailureNotice videoKey={exercise?.videoKey} />
          <ExerciseInstructions accessory={downloadControl} item={item} />
          {canRecord && date === today ? (
            <Card>
              <Row gap="md" justify="space-between" wrap>
                <StatusChip {...describeItemStatus(log, item, 'toDo')} />
                <MarkDoneButton date={today} item={item} log={log} />
              </Row>
            </Card>
          ) : null}
        </Column>
      </ScreenScrollView>
    </Screen>
  );
}

function ExerciseMedia({ exercise: { id, posterKey, videoKey } }) {
  const isDownloaded = useSelector((state) => selectDownloadStatus(state, videoKey) === 'complete');

  if (!videoKey) {
    return posterKey ? <ExercisePicture exerciseId={id} size="banner" /> : null;
  }

  // The key switches the player from the stream to the file as soon as the download completes.
  return <VideoPlayer key={isDownloaded ? 'file' : 'stream'} isLooping mediaKey={videoKey} posterKey={posterKey} />;
}

const styles = StyleSheet.create({
  downloadControl: { marginVertical: -SPACING.sm, maxWidth: '100%' },
});
