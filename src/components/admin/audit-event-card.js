import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { ChangeList } from '@/components/change-list';
import { IconTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { selectRosterPatient, selectRosterUsersById } from '@/store/roster-slice';
import { describeAuditEvent, listAuditChanges } from '@/utils/describe-audit-event';
import { formatDate, formatTime } from '@/utils/format-dates';

export function AuditEventCard({ event }) {
  const { t } = useTranslation('admin');
  const usersById = useSelector(selectRosterUsersById);
  const patient = useSelector((state) => selectRosterPatient(state, event.patientId));
  const { actorName, createdAt, reason } = event;

  return (
    <Card>
      <Row accessible align="flex-start" gap="sm">
        {actorName ? <Avatar name={actorName} /> : <IconTile icon="cog-outline" size={44} tone="neutral" />}
        <Column flex={1}>
          <Text variant="bodyStrong">{describeAuditEvent(event, patient)}</Text>
          <Text color="textSecondary" variant="detail">
            {t('audit.dateTime', { date: formatDate(createdAt, 'dayMonthYear'), time: formatTime(createdAt) })}
          </Text>
        </Column>
      </Row>
      <ChangeList changes={listAuditChanges(event, usersById)} />
      {reason ? <Text>{t('audit.reason', { reason })}</Text> : null}
    </Card>
  );
}
