import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ROUTES } from '@/navigation/routes';
import { ScreenTabs, Tab } from '@/navigation/screen-tabs';
import { AdminScreen } from '@/screens/admin/admin-screen';
import { ProviderCallsScreen } from '@/screens/calls/provider-calls-screen';
import { LibraryScreen } from '@/screens/library/library-screen';
import { InboxScreen } from '@/screens/messages/inbox-screen';
import { PatientListScreen } from '@/screens/patients/patient-list-screen';
import { selectConsultationRequests } from '@/store/consultations-slice';
import { selectIsAdmin } from '@/store/session-slice';
import { selectTotalUnreadCount } from '@/store/unread-messages';

export function ProviderTabs() {
  const { t } = useTranslation();
  const isAdmin = useSelector(selectIsAdmin);
  const requestCount = useSelector(selectConsultationRequests).length;
  const unreadCount = useSelector(selectTotalUnreadCount);

  return (
    <ScreenTabs>
      <Tab.Screen
        component={PatientListScreen}
        name={ROUTES.patients}
        options={{ icon: 'account-group', title: t('tabs.patients') }}
      />
      <Tab.Screen
        component={InboxScreen}
        name={ROUTES.messages}
        options={{ badgeCount: unreadCount, icon: 'message-text', title: t('tabs.messages') }}
      />
      <Tab.Screen
        component={ProviderCallsScreen}
        name={ROUTES.calls}
        options={{ badgeCount: requestCount, icon: 'video', title: t('tabs.calls') }}
      />
      <Tab.Screen
        component={LibraryScreen}
        name={ROUTES.library}
        options={{ icon: 'play-box-multiple', title: t('tabs.library') }}
      />
      {isAdmin ? (
        <Tab.Screen
          component={AdminScreen}
          name={ROUTES.admin}
          options={{ icon: 'shield-account', title: t('tabs.admin') }}
        />
      ) : null}
    </ScreenTabs>
  );
}
