import { View } from 'react-native';

import { Text } from '@/components/text';
import { makeStyles, RADII } from '@/theme';

const MAX_SHOWN_COUNT = 99;

/** `value` is a count or a short word, and 0 shows nothing. The control that holds it speaks the value. */
export function CountBadge({ style, value }) {
  const styles = useStyles();

  if (!value) {
    return null;
  }

  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text color="onAccentLight" maxFontSizeMultiplier={1.3} numberOfLines={1} variant="badge">
        {value > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : value}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.accentLight,
    borderRadius: RADII.pill,
    justifyContent: 'center',
    minHeight: 22,
    minWidth: 22,
    paddingHorizontal: 6,
  },
}));
