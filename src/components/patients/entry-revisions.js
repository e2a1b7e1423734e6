import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card, CardHeading } from '@/components/card';
import { ChangeList } from '@/components/change-list';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { useSubscriptions } from '@/hooks/use-subscriptions';
import { selectRevisions } from '@/store/revisions-slice';
import { createRevisionsSubscription } from '@/sync/admin-subscriptions';
import { formatDate, formatTime } from '@/utils/format-dates';
import { listDiaryChanges } from '@/utils/list-diary-changes';

/** What the patient changed in a diary entry after it first reached the server. */
export function EntryRevisions({ date, patientId }) {
  const { t } = useTranslation('admin');
  const isSyncing = useSubscriptions([createRevisionsSubscription(patientId, date)]);
  const revisions = useSelector((state) => selectRevisions(state, patientId, date));

  if (revisions?.length === 0) {
    return null;
  }

  return (
    <Card>
      <CardHeading icon="pencil-outline" iconColor="accentText" title={t('revisions.title')} />
      {revisions ? null : <Text color="textSecondary">{t(isSyncing ? 'revisions.loading' : 'revisions.offline')}</Text>}
      {revisions?.map((revision) => (
        <Column key={revision.id} gap="xs">
          <Text color="textSecondary" variant="detail">
            {t('audit.dateTime', {
              date: formatDate(revision.editedAt, 'dayMonthYear'),
              time: formatTime(revision.editedAt),
            })}
          </Text>
          <ChangeList changes={listDiaryChanges(revision)} />
        </Column>
      ))}
    </Card>
  );
}
