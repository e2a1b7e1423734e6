import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TARGET_SIZE, RADII, SPACING, useColors } from '@/theme';

const VARIANTS = {
  clear: { background: 'transparent', color: 'primary' },
  clearDanger: { background: 'transparent', color: 'danger' },
  danger: { background: 'dangerTint', color: 'danger' },
  emergency: { background: 'callEnd', color: 'onHeader' },
  inverse: { background: 'onHeader', color: 'header' },
  outline: { background: 'surface', border: 'controlBorder', color: 'primary' },
  primary: { background: 'primary', color: 'onPrimary' },
  tonal: { background: 'primaryTint', color: 'primary' },
};

export function Button({ icon, isBusy = false, size = 'large', style, title, variant = 'primary', onPress, ...props }) {
  const colors = useColors();
  const { background, border = 'transparent', color } = VARIANTS[variant];

  return (
    <Touchable
      aria-busy={isBusy}
      aria-label={title}
      style={[styles.button, styles[size], { backgroundColor: colors[background], borderColor: colors[border] }, style]}
      onPress={isBusy ? undefined : () => onPress()}
      {...props}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[color]} /> : null}
      {icon && !isBusy ? <Icon color={color} name={icon} /> : null}
      <Text align="center" color={color} variant={size === 'large' ? 'title3' : 'bodyBold'}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: SPACING.xs,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  large: { borderRadius: RADII.button, minHeight: 56 },
  small: { borderRadius: RADII.control, minHeight: MIN_TARGET_SIZE },
});
