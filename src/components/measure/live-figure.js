import { ANGLE_RANGES } from '@bendwell/domain/rom';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Figure } from '@/components/figure';
import { RADII } from '@/theme';

const FIGURE_SIZE = { width: 640, height: 360 };
const KNEE_POSITION = { x: 360, y: 214 };
const MAX_ROTATION_DEG = ANGLE_RANGES.flexion.max;

/** Flexion shows a leg that follows liveAngleDeg. Extension shows where the phone belongs during `step`. */
export function LiveFigure({ knee, liveAngleDeg, motion, step }) {
  if (motion === 'flexion') {
    return <MovingLeg knee={knee} liveAngleDeg={liveAngleDeg} />;
  }

  const source = ['countdown', 'zero'].includes(step)
    ? require('@/assets/figures/measure-phone-on-thigh.svg')
    : require('@/assets/figures/measure-phone-on-shin.svg');

  return <Figure knee={knee} source={source} style={styles.frame} />;
}

function MovingLeg({ knee, liveAngleDeg }) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const scale = Math.max(frame.width / FIGURE_SIZE.width, frame.height / FIGURE_SIZE.height);
  const layerStyle = { height: scale * FIGURE_SIZE.height, position: 'absolute', width: scale * FIGURE_SIZE.width };
  const transformOrigin = [scale * KNEE_POSITION.x, scale * KNEE_POSITION.y, 0];
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${Math.min(liveAngleDeg.get(), MAX_ROTATION_DEG)}deg` }],
  }));

  return (
    <View
      style={[styles.frame, knee === 'left' && styles.mirrored]}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <Figure source={require('@/assets/figures/measure-live-body.svg')} style={layerStyle} />
      <Animated.View style={[layerStyle, { transformOrigin }, rotationStyle]}>
        <Figure source={require('@/assets/figures/measure-live-shin.svg')} style={StyleSheet.absoluteFill} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: RADII.control,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 180,
    overflow: 'hidden',
  },
  mirrored: { transform: [{ scaleX: -1 }] },
});
