import { Text as NativeText } from 'react-native';

import { TYPOGRAPHY, useColors } from '@/theme';

/** `variant` is a TYPOGRAPHY token and `color` a colour token. The text shrinks and wraps inside a row. */
export function Text({ align, color = 'text', flex, style, variant = 'body', ...props }) {
  const colors = useColors();
  const baseStyle = { color: colors[color], flex, flexShrink: 1, textAlign: align };

  return <NativeText style={[TYPOGRAPHY[variant], baseStyle, style]} {...props} />;
}
