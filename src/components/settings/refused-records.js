import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SectionHeading } from '@/components/section-heading';
import { SyncFailureNotice } from '@/components/sync-status';
import { createUnsentRecord } from '@/store/create-records-slice';
import { selectOwnOutboxItems } from '@/store/outbox-slice';
import { formatDate } from '@/utils/format-dates';

const RECORD_KINDS = ['diaryEntries', 'exerciseLogs', 'romReadings'];

/** Every record that the server has refused, however old, so that each can be retried or removed. */
export function RefusedRecords() {
  const { t } = useTranslation('settings');
  const items = useSelector(selectOwnOutboxItems).filter(
    ({ kind, status }) => status === 'failed' && RECORD_KINDS.includes(kind),
  );

  if (items.length === 0) {
    return null;
  }

  const formatTitle = ({ fields, kind }) =>
    t(`refusedRecords.${kind}`, { date: formatDate(fields.date ?? fields.takenAt, 'dayMonth') });

  return (
    <>
      <SectionHeading title={t('syncStates.failed')} />
      {items.map((item) => (
        <SyncFailureNotice key={item.key} isRemovable record={createUnsentRecord(item)} title={formatTitle(item)} />
      ))}
    </>
  );
}
