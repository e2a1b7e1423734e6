import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const SMALL_PHONE_MAX_WIDTH = 359;
const SMALL_PHONE_INSETS = { bottom: 0, left: 0, right: 0, top: 20 };
const NOTCHED_PHONE_INSETS = { bottom: 34, left: 0, right: 0, top: 47 };

/** Replaces SafeAreaProvider, whose insets are all 0 in a desktop browser. */
export function SimulatedSafeArea({ children }) {
  const { height, width } = useWindowDimensions();
  const frame = useMemo(() => ({ height, width, x: 0, y: 0 }), [height, width]);
  const insets = width <= SMALL_PHONE_MAX_WIDTH ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
