import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '@/navigation/tab-bar';

export const Tab = createBottomTabNavigator();

/** Each Tab.Screen's options are { title, icon, badgeCount }. `icon` names a filled icon that has an outline twin. */
export function ScreenTabs({ children }) {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {children}
    </Tab.Navigator>
  );
}
