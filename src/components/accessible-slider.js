import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'decrement' }, { name: 'increment' }];

/**
 * A native slider over `children`. A screen reader calls onAdjust with 1 or -1. The wrapper takes that job because on
 * iOS the native slider drops its label, and role="slider" sets no trait.
 */
export function AccessibleSlider({ children, label, sliderStyle, style, valueText, onAdjust, ...sliderProps }) {
  return (
    <View
      accessibilityActions={sliderProps.disabled ? [] : ACCESSIBILITY_ACTIONS}
      accessibilityRole="adjustable"
      accessible
      aria-disabled={sliderProps.disabled}
      aria-label={label}
      aria-valuetext={valueText}
      style={[styles.target, style]}
      onAccessibilityAction={({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)}
    >
      {children}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Slider style={[styles.target, sliderStyle]} tapToSeek {...sliderProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TARGET_SIZE },
});
