import { useTranslation } from 'react-i18next';

import { ROUTES } from '@/navigation/routes';
import { ScreenTabs, Tab } from '@/navigation/screen-tabs';
import { PatientListScreen } from '@/screens/patients/patient-list-screen';

export function ProviderTabs() {
  const { t } = useTranslation();

  return (
    <ScreenTabs>
      <Tab.Screen
        component={PatientListScreen}
        name={ROUTES.patients}
        options={{ icon: 'account-group', title: t('tabs.patients') }}
      />
    </ScreenTabs>
  );
}
