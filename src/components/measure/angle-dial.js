import { ANGLE_RANGES } from '@bendwell/domain/rom';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';

import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { TYPOGRAPHY, useColors } from '@/theme';
import { formatAngleDirection, formatAngleMagnitude } from '@/utils/format-angles';

const WIDTH = 342;
const HEIGHT = 206;
const CENTER = { x: WIDTH / 2, y: 170 };
const RADIUS = 128;
const ARC_LENGTH = Math.PI * RADIUS;
const ARC_PROPS = {
  d: `M${CENTER.x - RADIUS} ${CENTER.y}a${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`,
  fill: 'none',
  strokeLinecap: 'round',
  strokeWidth: 18,
};
const TICK_STEP_DEG = 10;
const GOAL_LABEL_HALF_WIDTH = 34;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The shared value liveAngleDeg moves the arc without rendering. angleDeg is the number shown. */
export function AngleDial({ angleDeg, goalDeg, liveAngleDeg, motion }) {
  const { t } = useTranslation('rom');

  return (
    <View style={styles.dial}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <DialFace goalDeg={goalDeg} liveAngleDeg={liveAngleDeg} motion={motion} />
      </View>
      <Column accessible align="center" style={styles.value}>
        <Text maxFontSizeMultiplier={1} variant="display">
          {formatAngleMagnitude({ angleDeg })}
        </Text>
        <Text color="textSecondary" maxFontSizeMultiplier={1.2}>
          {formatAngleDirection({ angleDeg, motion }) ?? t('live.flexion')}
        </Text>
      </Column>
    </View>
  );
}

/** `fraction` runs from 0 at the left end of the arc to 1 at the right end. */
function getDialPoint(fraction, radius) {
  'worklet';

  return { x: CENTER.x - radius * Math.cos(Math.PI * fraction), y: CENTER.y - radius * Math.sin(Math.PI * fraction) };
}

const DialFace = memo(function DialFace({ goalDeg, liveAngleDeg, motion }) {
  const { t } = useTranslation('rom');
  const colors = useColors();
  const { max, min } = ANGLE_RANGES[motion];
  const tickCount = (max - min) / TICK_STEP_DEG + 1;
  const fraction = useDerivedValue(() => interpolate(liveAngleDeg.get(), [min, max], [0, 1], 'clamp'));
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: ARC_LENGTH * (1 - fraction.get()) }));
  const thumbProps = useAnimatedProps(() => {
    const { x, y } = getDialPoint(fraction.get(), RADIUS);

    return { cx: x, cy: y };
  });

  return (
    <Svg height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width="100%">
      <Path {...ARC_PROPS} stroke={colors.primaryTint} />
      <AnimatedPath
        {...ARC_PROPS}
        animatedProps={arcProps}
        stroke={colors.primary}
        strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
      />
      {Array.from({ length: tickCount }, (_, index) => (
        <Tick key={index} fraction={index / (tickCount - 1)} radii={[102, 110]} stroke={colors.controlBorder} />
      ))}
      <DialLabel
        text={t('live.min', { angleDeg: Math.abs(min), context: motion })}
        x={CENTER.x - RADIUS}
        y={HEIGHT - 5}
      />
      <DialLabel text={t('live.max', { angleDeg: max, context: motion })} x={CENTER.x + RADIUS} y={HEIGHT - 5} />
      {goalDeg === null ? null : <GoalMarker fraction={(goalDeg - min) / (max - min)} goalDeg={goalDeg} />}
      <AnimatedCircle animatedProps={thumbProps} fill={colors.surface} r={13} stroke={colors.primary} strokeWidth={4} />
    </Svg>
  );
});

function GoalMarker({ fraction, goalDeg }) {
  const { t } = useTranslation('rom');
  const colors = useColors();
  // Near the ends of the arc, the label has no room beside its marker.
  const labelFraction = Math.min(Math.max(fraction, 0.23), 0.77);
  const { x, y } = getDialPoint(labelFraction, RADIUS + 27);
  const offsetX = -0.9 * GOAL_LABEL_HALF_WIDTH * Math.cos(Math.PI * labelFraction);

  return (
    <>
      <Tick fraction={fraction} radii={[RADIUS - 12, RADIUS + 16]} stroke={colors.accent} strokeWidth={4} />
      <DialLabel color="accentText" text={t('live.goal', { goalDeg })} x={x + offsetX} y={y} />
    </>
  );
}

function Tick({ fraction, radii, stroke, strokeWidth = 1.5 }) {
  const [start, end] = radii.map((radius) => getDialPoint(fraction, radius));

  return (
    <Line
      stroke={stroke}
      strokeLinecap="round"
      strokeWidth={strokeWidth}
      x1={start.x}
      x2={end.x}
      y1={start.y}
      y2={end.y}
    />
  );
}

function DialLabel({ color = 'textSecondary', text, x, y }) {
  const colors = useColors();
  const { fontFamily, fontSize } = TYPOGRAPHY.chip;

  return (
    <SvgText fill={colors[color]} fontFamily={fontFamily} fontSize={fontSize} textAnchor="middle" x={x} y={y}>
      {text}
    </SvgText>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', aspectRatio: WIDTH / HEIGHT, maxWidth: 420, width: '100%' },
  value: { bottom: '6%', left: 0, position: 'absolute', right: 0 },
});
