import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { ROUTES } from '@/navigation/routes';
import { selectSummariesById } from '@/store/patients-slice';
import { formatDay } from '@/utils/format-dates';

/** A patient's request as a provider reads it. `children` go below the reason. */
export function RequestCard({ children, patient, request, today }) {
  const { t } = useTranslation('calls');
  const summary = useSelector(selectSummariesById)[patient.id];
  const flaggedPainValues = Object.values(summary?.unreviewedPainByDate ?? {});
  const day = formatDay(request.preferredDate, today, 'weekdayDayMonth');

  return (
    <Card>
      <Column accessible gap="xs">
        <Row gap="sm">
          <Avatar name={patient.displayName} />
          <Row flex={1} gap="xxs" wrap>
            <Column basis={150}>
              <Text variant="title3">{patient.displayName}</Text>
              <Text color="textSecondary" variant="detail">
                {t('dayAndTime', { day, time: t(`windows.${request.window}`, { context: 'sentence' }) })}
              </Text>
            </Column>
            {flaggedPainValues.length > 0 ? (
              <StatusChip icon="flag" label={t('chips.pain', { pain: Math.max(...flaggedPainValues) })} tone="danger" />
            ) : null}
          </Row>
        </Row>
        <Text>{t('quotation', { text: request.reason })}</Text>
      </Column>
      {children}
    </Card>
  );
}

export function RequestActions({ isPrimary, patient, request }) {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();

  const getButtonProps = (title, routeName) => ({
    'aria-label': `${title}: ${patient.displayName}`,
    onPress: () => navigation.navigate(routeName, { patientId: patient.id, request }),
    size: 'small',
    style: styles.button,
    title,
  });

  return (
    <Row gap="xs" wrap>
      <Button {...getButtonProps(t('decline.action'), ROUTES.declineRequest)} variant="outline" />
      <Button
        {...getButtonProps(t('schedule.approve'), ROUTES.scheduleCall)}
        variant={isPrimary ? 'primary' : 'tonal'}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
