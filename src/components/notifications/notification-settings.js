import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ListCard } from '@/components/card';
import { Notice } from '@/components/notice';
import { AllowNotificationsButton } from '@/components/notifications/allow-notifications-button';
import { SectionHeading } from '@/components/section-heading';
import { SwitchRow } from '@/components/switch-row';
import { DIARY_REMINDER_TIME } from '@/notifications/build-reminders';
import {
  notificationKindSwitched,
  selectIsNotificationEnabled,
  selectNotificationKinds,
  selectNotificationPermission,
} from '@/store/notifications-slice';
import { selectUserId } from '@/store/session-slice';

const ICONS_BY_KIND = {
  newMessage: 'message-text-outline',
  callScheduled: 'calendar-check-outline',
  callReminder: 'video-outline',
  diaryReminder: 'notebook-outline',
};

export function NotificationSettings() {
  const { t } = useTranslation('notifications');
  const kinds = useSelector(selectNotificationKinds);
  const status = useSelector(selectNotificationPermission) ?? 'undetermined';
  const isGranted = status === 'granted';

  if (kinds.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeading title={t('settings.title')} />
      {isGranted ? null : (
        <Notice icon="bell-off-outline" message={t(`settings.messages.${status}`)} title={t('settings.offTitle')}>
          <AllowNotificationsButton />
        </Notice>
      )}
      <ListCard>
        {kinds.map((kind) => (
          <NotificationSwitch key={kind} isDisabled={!isGranted} kind={kind} />
        ))}
      </ListCard>
    </>
  );
}

function NotificationSwitch({ isDisabled, kind }) {
  const { t } = useTranslation('notifications');
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const isOn = useSelector((state) => selectIsNotificationEnabled(state, kind));

  return (
    <SwitchRow
      disabled={isDisabled}
      icon={ICONS_BY_KIND[kind]}
      isOn={isOn}
      label={t(`settings.labels.${kind}`)}
      subtitle={t(`settings.subtitles.${kind}`, { defaultValue: '', time: DIARY_REMINDER_TIME })}
      onChange={(isNowOn) => dispatch(notificationKindSwitched({ isOn: isNowOn, kind, userId }))}
    />
  );
}
