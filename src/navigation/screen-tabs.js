import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useForegroundPushes } from '@/hooks/use-foreground-pushes';
import { useNotificationTaps } from '@/hooks/use-notification-taps';
import { TabBar } from '@/navigation/tab-bar';

export const Tab = createBottomTabNavigator();

/** Each Tab.Screen's options are { title, icon, badgeCount }. `icon` names a filled icon that has an outline twin. */
export function ScreenTabs({ children }) {
  useForegroundPushes();
  useNotificationTaps();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {children}
    </Tab.Navigator>
  );
}
