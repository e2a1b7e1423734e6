import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the system inset below the screen's content, which is 0 above a tab bar. */
export function useBottomInset() {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();

  return isInTab ? 0 : insets.bottom;
}
