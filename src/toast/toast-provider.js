import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { describeError } from '@/errors/describe-error';
import { makeStyles, RADII, SPACING } from '@/theme';

const VISIBLE_MS = 5000;
// Clears a tab bar or a footer button.
const BOTTOM_OFFSET = 92;

const ToastContext = createContext(null);

/** Returns showToast(message, icon). */
export const useToast = () => useContext(ToastContext);

/** Returns showError(error), which suits useAsyncAction's onError. */
export function useErrorToast() {
  const showToast = useToast();

  return useCallback((error) => showToast(describeError(error), 'alert-circle'), [showToast]);
}

export function ToastProvider({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, icon = 'check-circle') => {
    setToast({ icon, message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    const timer = toast ? setTimeout(() => setToast(null), VISIBLE_MS) : undefined;

    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.frame, { bottom: insets.bottom + BOTTOM_OFFSET }]}
        >
          <Animated.View entering={FadeIn.duration(150)} role="status" style={styles.toast}>
            <Icon color="background" name={toast.icon} />
            <Text color="background" variant="bodyStrong">
              {toast.message}
            </Text>
          </Animated.View>
        </KeyboardStickyView>
      ) : null}
    </ToastContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { left: SPACING.md, pointerEvents: 'none', position: 'absolute', right: SPACING.md },
  toast: {
    alignItems: 'center',
    backgroundColor: colors.text,
    borderRadius: RADII.button,
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
}));
