import { Divider } from '@rneui/themed';
import { View } from 'react-native';

import { makeStyles, RADII, SPACING } from '@/theme';

/** One row of a virtualised list whose rows together look like a ListCard. */
export function CardSegment({ children, isFirst = false, isLast = false, hasDivider = !isLast, style }) {
  const styles = useStyles();

  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>
      {children}
      {hasDivider ? <Divider /> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  segment: { backgroundColor: colors.surface, paddingHorizontal: SPACING.md },
}));
