import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { ListCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { SectionHeading } from '@/components/section-heading';
import { ROUTES } from '@/navigation/routes';
import {
  downloadRemoved,
  downloadsRequested,
  selectDownloadableExercises,
  selectDownloadStatus,
} from '@/store/downloads-slice';

export function DownloadsSection() {
  const { t } = useTranslation('exercises');
  const navigation = useNavigation();

  return (
    <>
      <SectionHeading title={t('downloads.title')} />
      <DownloadsSummaryCard subtitle={t('downloads.benefit')} onPress={() => navigation.navigate(ROUTES.downloads)} />
    </>
  );
}

/** Counts the videos on the phone, and offers to download the others. */
export function DownloadsSummaryCard({ subtitle, onPress }) {
  const { t } = useTranslation('exercises');
  const dispatch = useDispatch();
  const keys = useSelector(selectDownloadableExercises).map(({ videoKey }) => videoKey);
  const statuses = useSelector((state) => keys.map((key) => selectDownloadStatus(state, key)), shallowEqual);
  const filterKeys = (...expectedStatuses) => keys.filter((key, index) => expectedStatuses.includes(statuses[index]));
  const completeCount = filterKeys('complete').length;
  const failedCount = filterKeys('failed').length;
  const pendingKeys = filterKeys('offline', 'queued', 'running');
  const downloadTitle = t(completeCount > 0 ? 'downloads.downloadRest' : 'downloads.downloadAll');

  return (
    <ListCard>
      <ListRow
        leading={<Icon name="cellphone-check" />}
        subtitle={subtitle}
        title={t('downloads.summary', { count: completeCount, total: keys.length })}
        onPress={onPress}
      />
      {pendingKeys.length > 0 ? (
        <ListRow
          hasChevron={false}
          leading={<Icon name="close-circle-outline" />}
          subtitle={t(statuses.includes('offline') ? 'downloads.waiting' : 'downloads.pending', {
            count: pendingKeys.length,
          })}
          title={t('downloads.cancelAll')}
          titleColor="primary"
          onPress={() => pendingKeys.forEach((key) => dispatch(downloadRemoved(key)))}
        />
      ) : null}
      {filterKeys('failed', 'none').length > 0 ? (
        <ListRow
          hasChevron={false}
          leading={<Icon name="tray-arrow-down" />}
          subtitle={failedCount > 0 ? t('downloads.failedCount', { count: failedCount }) : null}
          title={downloadTitle}
          titleColor="primary"
          onPress={() => dispatch(downloadsRequested(keys))}
        />
      ) : null}
    </ListCard>
  );
}
