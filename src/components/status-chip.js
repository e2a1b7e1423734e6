import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { RADII, SPACING, TONES, useColors } from '@/theme';

/** Inside a Column, wrap it in a Row so that it keeps its own width. */
export function StatusChip({ icon, label, tone = 'neutral' }) {
  const colors = useColors();
  const { background, color } = TONES[tone];

  return (
    <Row gap="xxs" style={[styles.chip, Boolean(icon) && styles.withIcon, { backgroundColor: colors[background] }]}>
      {icon ? <Icon color={color} name={icon} size={18} /> : null}
      <Text color={color} variant="chip">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    borderRadius: RADII.card,
    maxWidth: '100%',
    minHeight: 28,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xxs,
  },
  withIcon: { paddingLeft: SPACING.xs },
});
