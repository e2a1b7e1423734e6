import { View } from 'react-native';

import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { makeStyles } from '@/theme';
import { formatDate } from '@/utils/format-dates';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 60;

/** `days` is [{ date, value }]. A null value has a dash and no bar, unlike 0. A larger value extends scaleMax. */
export function WeekBars({ days, highlightedDate, scaleMax }) {
  const styles = useStyles();
  const maxValue = Math.max(scaleMax, ...days.map(({ value }) => value ?? 0));
  const getBarHeight = (value) => (value === null ? 0 : Math.max((MAX_BAR_HEIGHT * value) / maxValue, MIN_BAR_HEIGHT));

  return (
    <Row align="flex-end" basis={176}>
      {days.map(({ date, value }) => (
        <Column key={date} align="center" flex={1}>
          <Text color={value === null ? 'textSecondary' : 'text'} maxFontSizeMultiplier={1.5} variant="badge">
            {value ?? '–'}
          </Text>
          <View style={[styles.bar, date === highlightedDate && styles.highlighted, { height: getBarHeight(value) }]} />
          <Text color="textSecondary" maxFontSizeMultiplier={1.5} variant="caption">
            {formatDate(date, 'weekday').charAt(0)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { backgroundColor: colors.chartBar, borderRadius: 7, marginBottom: 4, marginTop: 2, width: '72%' },
  highlighted: { backgroundColor: colors.primary },
}));
