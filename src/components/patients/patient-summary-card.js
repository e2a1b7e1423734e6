import { isReadOnly } from '@bendwell/domain/patients';
import { countDaysBetween, getDateInTimeZone } from '@bendwell/domain/time';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { FlagStrips } from '@/components/patients/flag-strips';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { ROUTES } from '@/navigation/routes';
import { SPACING } from '@/theme';
import { formatDaysAgo } from '@/utils/format-dates';

export const PatientSummaryCard = memo(function PatientSummaryCard({ now, row }) {
  const { t } = useTranslation('patients');
  const navigation = useNavigation();
  const { patient, summary } = row;
  const today = getDateInTimeZone(now, patient.timeZone);
  const surgeryDayCount = countDaysBetween(patient.surgeryDate, today);
  const tab = row.needsPlan && !row.isFlagged ? 'plan' : 'diary';

  return (
    <Card gap="none" padding="none" style={styles.card}>
      <Touchable
        style={styles.body}
        onPress={() => navigation.navigate(ROUTES.patientDetail, { patientId: patient.id, tab })}
      >
        <Row gap="sm">
          <Avatar name={patient.displayName} tone={isReadOnly(patient) ? 'neutral' : 'primary'} />
          <Row flex={1} gap="xxs" wrap>
            <Column basis="auto">
              <Text variant="title3">{patient.displayName}</Text>
              <Text color="textSecondary" variant="detail">{`${patient.studyId} · ${t(`knees.${patient.knee}`)}`}</Text>
            </Column>
            {isReadOnly(patient) ? <StatusChip label={t(`statuses.${patient.status}`)} /> : null}
            {row.unreadCount > 0 ? (
              <StatusChip
                icon="message-text-outline"
                label={t('card.unread', { total: row.unreadCount })}
                tone="highlight"
              />
            ) : null}
          </Row>
          {row.unreadCount > 0 || isReadOnly(patient) ? null : <Icon color="textSecondary" name="chevron-right" />}
        </Row>
        <Row align="flex-start" gap="sm" wrap>
          <LabelledValue
            label={t(surgeryDayCount < 0 ? 'card.surgeryIn' : 'card.sinceSurgery')}
            value={t('card.days', { count: Math.abs(surgeryDayCount) })}
          />
          <LabelledValue
            label={t('card.lastDiary')}
            value={summary.lastDiaryDate ? formatDaysAgo(summary.lastDiaryDate, today) : t('card.none')}
          />
          <LabelledValue
            label={t('card.latestPain')}
            value={summary.latestPain === null ? t('card.none') : t('card.pain', { pain: summary.latestPain })}
          />
        </Row>
      </Touchable>
      <FlagStrips now={now} row={row} />
    </Card>
  );
});

function LabelledValue({ label, value }) {
  return (
    <Column style={styles.value}>
      <Text color="textSecondary" variant="caption">
        {label}
      </Text>
      <Text variant="bodyBold">{value}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, paddingHorizontal: SPACING.md, paddingVertical: 14 },
  card: { overflow: 'hidden' },
  value: { minWidth: '28%' },
});
