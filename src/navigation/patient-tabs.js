import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ROUTES } from '@/navigation/routes';
import { ScreenTabs, Tab } from '@/navigation/screen-tabs';
import { ExercisesScreen } from '@/screens/exercises/exercises-screen';
import { HomeScreen } from '@/screens/home/home-screen';
import { ProgressScreen } from '@/screens/progress/progress-screen';
import { selectUser } from '@/store/session-slice';

export function PatientTabs() {
  const { t } = useTranslation();
  const isPatient = useSelector((state) => selectUser(state)?.role === 'patient');

  return (
    <ScreenTabs>
      <Tab.Screen component={HomeScreen} name={ROUTES.home} options={{ icon: 'home-variant', title: t('tabs.home') }} />
      <Tab.Screen
        component={ExercisesScreen}
        name={ROUTES.exercises}
        options={{ icon: 'play-circle', title: t('tabs.exercises') }}
      />
      {isPatient ? (
        <Tab.Screen
          component={ProgressScreen}
          name={ROUTES.progress}
          options={{ icon: 'chart-box', title: t('tabs.progress') }}
        />
      ) : null}
    </ScreenTabs>
  );
}
