import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';

import { makeStyles, RADII, SPACING, useColors } from '@/theme';

const DECORATION_SIZE = 260;

/** The tall blue top of a screen that has no header. It extends under the status bar. */
export function Hero({ children, hasDecoration = true, style }) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.hero, { paddingTop: insets.top + SPACING.xs }, style]}>
      {hasDecoration ? (
        <View aria-hidden style={styles.decoration}>
          <Svg height={DECORATION_SIZE} width={DECORATION_SIZE}>
            {[116, 204].map((radius) => (
              <Circle
                key={radius}
                cx={DECORATION_SIZE + 10}
                cy={30}
                fill="none"
                r={radius}
                stroke={colors.headerDecoration}
                strokeWidth={44}
              />
            ))}
          </Svg>
        </View>
      ) : null}
      {children}
    </View>
  );
}

/** Keeps the status bar readable after a Hero has scrolled away. Render it after the scroll view. */
export function StatusBarBackdrop() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return <View style={[styles.statusBarBackdrop, { height: insets.top }]} />;
}

const useStyles = makeStyles(({ colors }) => ({
  decoration: { position: 'absolute', right: 0, top: 0 },
  hero: {
    backgroundColor: colors.header,
    borderBottomLeftRadius: RADII.hero,
    borderBottomRightRadius: RADII.hero,
    gap: SPACING.lg,
    overflow: 'hidden',
    padding: SPACING.lg,
  },
  statusBarBackdrop: { backgroundColor: colors.header, left: 0, position: 'absolute', right: 0, top: 0 },
}));
