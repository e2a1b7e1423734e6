import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { Card, CardHeading } from '@/components/card';
import { Row } from '@/components/layout';
import { AllowNotificationsButton } from '@/components/notifications/allow-notifications-button';
import { Text } from '@/components/text';
import { useQuarterHourTime } from '@/hooks/use-quarter-hour-time';
import {
  notificationPromptDismissed,
  selectIsPromptDue,
  selectNotificationKinds,
  selectNotificationPermission,
} from '@/store/notifications-slice';
import { selectUser } from '@/store/session-slice';

const ICONS_BY_STATUS = { denied: 'bell-off-outline', undetermined: 'bell-ring-outline' };

/** Gives the reason for notifications before the system's prompt, which iOS shows only once. */
export function NotificationPromptCard({ style }) {
  const { t } = useTranslation('notifications');
  const dispatch = useDispatch();
  const now = useQuarterHourTime();
  const { role } = useSelector(selectUser);
  const status = useSelector(selectNotificationPermission);
  const isDue = useSelector((state) => selectIsPromptDue(state, now) && selectNotificationKinds(state).length > 0);

  if (!isDue || status === null || status === 'granted') {
    return null;
  }

  return (
    <Card style={style}>
      <CardHeading icon={ICONS_BY_STATUS[status]} title={t(`prompt.titles.${status}`, { context: role })} />
      <Text>{t(`prompt.messages.${status}`, { reason: t(`prompt.reasons.${role}`) })}</Text>
      <Row gap="xs" wrap>
        <AllowNotificationsButton style={styles.button} variant="tonal" />
        <Button
          size="small"
          style={styles.button}
          title={t('prompt.dismiss')}
          variant="clear"
          onPress={() => dispatch(notificationPromptDismissed(now))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
