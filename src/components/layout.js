import { View } from 'react-native';

import { SPACING } from '@/theme';

/** `gap` and `padding` are SPACING tokens. With `basis`, it grows from that width, and wraps below it in a wrapping Row. */
export function Column({ align, basis, flex, gap, justify, padding, style, ...props }) {
  const baseStyle = { alignItems: align, gap: SPACING[gap], justifyContent: justify, padding: SPACING[padding] };
  // No flexShrink: Yoga ignores the basis of an only child that both grows and shrinks, so its row would never wrap.
  const flexStyle = basis ? { flexBasis: basis, flexGrow: 1, maxWidth: '100%' } : { flex };

  return <View style={[baseStyle, flexStyle, style]} {...props} />;
}

export function Row({ align = 'center', style, wrap = false, ...props }) {
  return (
    <Column align={align} style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]} {...props} />
  );
}
