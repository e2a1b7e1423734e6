import { useTranslation } from 'react-i18next';

import { ROUTES } from '@/navigation/routes';
import { ScreenTabs, Tab } from '@/navigation/screen-tabs';
import { ExercisesScreen } from '@/screens/exercises/exercises-screen';
import { HomeScreen } from '@/screens/home/home-screen';

export function PatientTabs() {
  const { t } = useTranslation();

  return (
    <ScreenTabs>
      <Tab.Screen component={HomeScreen} name={ROUTES.home} options={{ icon: 'home-variant', title: t('tabs.home') }} />
      <Tab.Screen
        component={ExercisesScreen}
        name={ROUTES.exercises}
        options={{ icon: 'play-circle', title: t('tabs.exercises') }}
      />
    </ScreenTabs>
  );
}
