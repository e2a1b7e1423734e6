import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ROUTES } from '@/navigation/routes';
import { ScreenTabs, Tab } from '@/navigation/screen-tabs';
import { AdminScreen } from '@/screens/admin/admin-screen';
import { PatientListScreen } from '@/screens/patients/patient-list-screen';
import { selectIsAdmin } from '@/store/session-slice';

export function ProviderTabs() {
  const { t } = useTranslation();
  const isAdmin = useSelector(selectIsAdmin);

  return (
    <ScreenTabs>
      <Tab.Screen
        component={PatientListScreen}
        name={ROUTES.patients}
        options={{ icon: 'account-group', title: t('tabs.patients') }}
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
