import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ROUTES } from '@/navigation/routes';
import { ScreenTabs, Tab } from '@/navigation/screen-tabs';
import { ExercisesScreen } from '@/screens/exercises/exercises-screen';
import { HomeScreen } from '@/screens/home/home-screen';
import { LearnScreen } from '@/screens/learn/learn-screen';
import { MessagesScreen } from '@/screens/messages/messages-screen';
import { ProgressScreen } from '@/screens/progress/progress-screen';
import { selectNewResourceCount } from '@/store/resources-slice';
import { selectUser } from '@/store/session-slice';
import { selectTotalUnreadCount } from '@/store/unread-messages';

export function PatientTabs() {
  const { t } = useTranslation();
  const isPatient = useSelector((state) => selectUser(state)?.role === 'patient');
  const newResourceCount = useSelector(selectNewResourceCount);
  const unreadCount = useSelector(selectTotalUnreadCount);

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
      <Tab.Screen
        component={MessagesScreen}
        name={ROUTES.messages}
        options={{ badgeCount: unreadCount, icon: 'message-text', title: t('tabs.messages') }}
      />
      <Tab.Screen
        component={LearnScreen}
        name={ROUTES.learn}
        options={{ badgeCount: newResourceCount, icon: 'book-open-blank-variant', title: t('tabs.learn') }}
      />
    </ScreenTabs>
  );
}
