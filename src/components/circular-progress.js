import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Column } from '@/components/layout';
import { useColors } from '@/theme';

/** `progress` is 0 to 1. `label` is spoken in place of the children, which are centred inside the ring. */
export function CircularProgress({
  children,
  color = 'onHeader',
  label,
  progress,
  size,
  strokeWidth,
  trackColor = 'headerTrack',
}) {
  const colors = useColors();
  const circle = { cx: size / 2, cy: size / 2, fill: 'none', r: (size - strokeWidth) / 2, strokeWidth };
  const circumference = 2 * Math.PI * circle.r;
  const accessibilityProps = label ? { accessible: true, 'aria-label': label, role: 'progressbar' } : {};

  return (
    <Column align="center" justify="center" style={{ height: size, width: size }} {...accessibilityProps}>
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg height={size} width={size}>
          <Circle {...circle} stroke={colors[trackColor]} />
          {progress > 0 ? (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeDasharray={[circumference * Math.min(progress, 1), circumference]}
              strokeLinecap="round"
            />
          ) : null}
        </Svg>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
