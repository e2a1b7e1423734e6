import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SignOutButton } from '@/components/auth/sign-out-button';
import { DownloadsSection } from '@/components/downloads/downloads-section';
import { HelpLinkCard } from '@/components/help/help-link-card';
import { NotificationSettings } from '@/components/notifications/notification-settings';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ProfileCard } from '@/components/settings/profile-card';
import { RefusedRecords } from '@/components/settings/refused-records';
import { Text } from '@/components/text';
import { selectUser } from '@/store/session-slice';
import { selectStudySettings } from '@/store/study-slice';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const user = useSelector(selectUser);
  const studySettings = useSelector(selectStudySettings);

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <ProfileCard user={user} />
      <RefusedRecords />
      <NotificationSettings />
      {user.role === 'provider' ? null : <DownloadsSection />}
      {user.role === 'provider' ? null : <HelpLinkCard />}
      <SignOutButton />
      <Text align="center" color="textSecondary" variant="detail">
        {studySettings?.name}
      </Text>
    </Screen>
  );
}
