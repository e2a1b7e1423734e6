import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { ErrorNotice } from '@/components/notice';
import { StatusChip } from '@/components/status-chip';
import { useConfirmation } from '@/confirm/confirm-provider';
import { outboxItemRemoved, outboxItemRetried } from '@/store/outbox-slice';

const CHIPS_BY_SYNC_STATE = {
  failed: { icon: 'alert-circle', tone: 'danger' },
  local: { icon: 'cellphone', tone: 'accent' },
  synced: { icon: 'cloud-check-outline', tone: 'success' },
};

export function SyncStateChip({ syncState }) {
  const { t } = useTranslation();

  return <StatusChip label={t(`syncStates.${syncState}`)} {...CHIPS_BY_SYNC_STATE[syncState]} />;
}

/**
 * Shows the reason and Retry when the server has refused `record`, and nothing otherwise.
 * isRemovable adds Remove, for a screen that can render without the record.
 */
export function SyncFailureNotice({ isRemovable = false, record, title }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();

  if (record?.syncState !== 'failed') {
    return null;
  }

  async function confirmRemoval() {
    if (await requestConfirmation({ ...t('removeUnsent', { returnObjects: true }), isDestructive: true })) {
      dispatch(outboxItemRemoved(record.outboxKey));
    }
  }

  return (
    <ErrorNotice error={record.syncError} title={title}>
      <Row gap="xs" wrap>
        <Button
          icon="refresh"
          size="small"
          style={styles.button}
          title={t('actions.retry')}
          variant="outline"
          onPress={() => dispatch(outboxItemRetried(record.outboxKey))}
        />
        {isRemovable ? (
          <Button
            size="small"
            style={styles.button}
            title={t('actions.remove')}
            variant="clearDanger"
            onPress={confirmRemoval}
          />
        ) : null}
      </Row>
    </ErrorNotice>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
