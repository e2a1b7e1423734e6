import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { RADII, SPACING, TONES, useColors } from '@/theme';
import { formatDate } from '@/utils/format-dates';

const LINES = [
  { formatName: 'weekday', variant: 'caption' },
  { formatName: 'day', variant: 'title1' },
  { formatName: 'month', variant: 'caption' },
];

export function DateBlock({ date, tone }) {
  const colors = useColors();
  const { background, color } = TONES[tone];

  return (
    <Column align="center" justify="center" style={[styles.block, { backgroundColor: colors[background] }]}>
      {LINES.map(({ formatName, variant }) => (
        <Text key={formatName} color={color} maxFontSizeMultiplier={1.3} style={styles[formatName]} variant={variant}>
          {formatDate(date, formatName)}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADII.control, minHeight: 76, minWidth: 64, padding: SPACING.xxs },
  day: { marginVertical: -2 },
});
