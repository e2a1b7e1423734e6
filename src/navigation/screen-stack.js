import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { bindActionsToSource } from '@/navigation/bind-actions-to-source';

export const Stack = createStackNavigator();

/** Each screen draws its own header. */
export function ScreenStack({ children }) {
  const isMotionReduced = useReducedMotion();
  const screenOptions = { animation: isMotionReduced ? 'none' : undefined, cardStyle: { flex: 1 }, headerShown: false };

  return (
    <Stack.Navigator UNSTABLE_router={bindActionsToSource} screenOptions={screenOptions}>
      {children}
    </Stack.Navigator>
  );
}
