import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useBottomInset } from '@/hooks/use-bottom-inset';
import { makeStyles, SPACING } from '@/theme';

/** Grows under the keyboard, so that the list shrinks. Screen's footer would slide over the newest messages. */
export function ThreadFooter({ children, style }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  // The library's height is a translation, which is negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const spacerStyle = useAnimatedStyle(() => ({ height: Math.max(bottomInset, -keyboardOffset.value - tabBarHeight) }));

  return (
    <View style={[styles.footer, style]}>
      <ScrollView
        bounces={false}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="always"
        style={styles.scrollView}
      >
        {children}
      </ScrollView>
      <Animated.View style={spacerStyle} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: 10 },
  footer: { backgroundColor: colors.surface, borderTopColor: colors.divider, borderTopWidth: 1, flexShrink: 1 },
  scrollView: { flexGrow: 0 },
}));
