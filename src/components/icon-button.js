import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { MIN_TARGET_SIZE, RADII, TONES, useColors } from '@/theme';

export function IconButton({ icon, label, style, tone = 'primary', onPress, ...props }) {
  const colors = useColors();
  const { background, color } = TONES[tone];

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      onPress={() => onPress()}
      {...props}
    >
      <Icon color={color} name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
  },
});
