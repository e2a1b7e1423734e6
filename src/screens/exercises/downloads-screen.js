import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DownloadControl, DownloadFailureNotice } from '@/components/downloads/download-control';
import { DownloadsSummaryCard } from '@/components/downloads/downloads-section';
import { ExercisePicture } from '@/components/exercises/exercise-picture';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { downloadRemoved, selectDownloadableExercises, selectDownloadSizesByKey } from '@/store/downloads-slice';
import { SPACING } from '@/theme';
import { useToast } from '@/toast/toast-provider';
import { formatFileSize } from '@/utils/format-file-size';

export function DownloadsScreen() {
  const { t } = useTranslation('exercises');
  const exercises = useSelector(selectDownloadableExercises);
  const sizesByKey = useSelector(selectDownloadSizesByKey);
  const totalSize = Object.values(sizesByKey).reduce((total, size) => total + size, 0);

  return (
    <Screen header={<ScreenHeader title={t('downloads.title')} />}>
      {exercises.length === 0 ? (
        <StatusPlaceholder
          icon="tray-arrow-down"
          message={t('downloads.emptyMessage')}
          title={t('downloads.emptyTitle')}
        />
      ) : (
        <DownloadsSummaryCard
          subtitle={
            totalSize > 0 ? t('downloads.spaceUsed', { size: formatFileSize(totalSize) }) : t('downloads.benefit')
          }
        />
      )}
      {exercises.map((exercise) => (
        <DownloadCard key={exercise.id} exercise={exercise} size={sizesByKey[exercise.videoKey]} />
      ))}
    </Screen>
  );
}

function DownloadCard({ exercise: { id, isInPlan, name, videoKey }, size }) {
  const { t } = useTranslation('exercises');
  const dispatch = useDispatch();
  const showToast = useToast();
  const rowProps = { leading: <ExercisePicture exerciseId={id} />, style: styles.row, title: name };

  function removeVideo() {
    dispatch(downloadRemoved(videoKey));
    showToast(t('downloads.removed', { name }));
  }

  if (size === undefined) {
    return (
      <Card gap="xs" padding="sm">
        <ListRow {...rowProps} trailing={<DownloadControl name={name} videoKey={videoKey} />} />
        <DownloadFailureNotice videoKey={videoKey} />
      </Card>
    );
  }

  return (
    <Card padding="sm">
      <ListRow
        {...rowProps}
        subtitle={isInPlan ? formatFileSize(size) : t('downloads.notInPlan', { size: formatFileSize(size) })}
        trailing={
          <Button
            aria-label={`${t('downloads.remove')}: ${name}`}
            size="small"
            style={styles.removeButton}
            title={t('downloads.remove')}
            variant="clearDanger"
            onPress={removeVideo}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  removeButton: { paddingHorizontal: SPACING.xxs },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
});
