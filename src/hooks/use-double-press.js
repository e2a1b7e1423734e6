import { useRef } from 'react';

import { useServices } from '@/services/services-context';
import { useToast } from '@/toast/toast-provider';

const SECOND_PRESS_TIMEOUT_MS = 5000;
const MAX_PRESS_DURATION_MS = 1000;

/** Returns props for a control that a resting hand must not trigger. The first short press only shows `hint`. */
export function useDoublePress(hint, onDoublePress) {
  const { clock } = useServices();
  const showToast = useToast();
  const firstPressTimeRef = useRef(-Infinity);

  function handlePress() {
    if (clock.getTime() - firstPressTimeRef.current <= SECOND_PRESS_TIMEOUT_MS) {
      onDoublePress();
    } else {
      firstPressTimeRef.current = clock.getTime();
      showToast(hint, 'gesture-double-tap');
    }
  }

  // Pressable skips onPress after a long press only when it has an onLongPress.
  return { delayLongPress: MAX_PRESS_DURATION_MS, onLongPress: () => {}, onPress: handlePress };
}
