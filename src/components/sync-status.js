import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '@/components/button';
import { ErrorNotice } from '@/components/notice';
import { StatusChip } from '@/components/status-chip';
import { outboxItemRetried } from '@/store/outbox-slice';

const CHIPS_BY_SYNC_STATE = {
  failed: { icon: 'alert-circle', tone: 'danger' },
  local: { icon: 'cellphone', tone: 'accent' },
  synced: { icon: 'cloud-check-outline', tone: 'success' },
};

export function SyncStateChip({ syncState }) {
  const { t } = useTranslation();

  return <StatusChip label={t(`syncStates.${syncState}`)} {...CHIPS_BY_SYNC_STATE[syncState]} />;
}

/** Shows the reason and Retry when the server has refused `record`, and nothing otherwise. */
export function SyncFailureNotice({ record, title }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  if (record?.syncState !== 'failed') {
    return null;
  }

  return (
    <ErrorNotice error={record.syncError} title={title}>
      <Button
        icon="refresh"
        size="small"
        title={t('actions.retry')}
        variant="outline"
        onPress={() => dispatch(outboxItemRetried(record.outboxKey))}
      />
    </ErrorNotice>
  );
}
