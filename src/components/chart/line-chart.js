import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text as SvgText } from 'react-native-svg';

import {
  createAreaPath,
  createDateAxis,
  createLinePath,
  createValueScale,
  createValueTicks,
  splitAtGaps,
} from '@/components/chart/chart-geometry';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { FONTS, makeStyles, RADII, TYPOGRAPHY, useColors } from '@/theme';
import { formatDay, formatDayInSentence } from '@/utils/format-dates';

const HEIGHT = 180;
const INITIAL_WIDTH = 326;
const MARGINS = { bottom: 28, left: 40, right: 10, top: 22 };
// With less room for each day, the markers would hide the line.
const MIN_MARKER_SPACING = 8;

/**
 * A trend on a true date axis. `points` is [{ date, value }], oldest first. The line breaks between points more than
 * maxGapDays apart. `reference` is { value, label, color, labelColor }. valueTicks defaults to round values around the data.
 */
export function LineChart({
  emptyMessage,
  formatValue = String,
  formatSpokenValue = formatValue,
  points,
  title,
  today,
  ...plotProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(INITIAL_WIDTH);

  if (points.length === 0) {
    return (
      <Column align="center" gap="xs" justify="center" padding="md" style={styles.empty}>
        <Icon color="textSecondary" name="chart-line" size={32} />
        <Text align="center" color="textSecondary">
          {emptyMessage}
        </Text>
      </Column>
    );
  }

  const values = points.map((point) => point.value);
  const describePoint = ({ date, value }) => `${formatSpokenValue(value)} ${formatDayInSentence(date, today)}`;
  const summary = t('chart.summary', {
    count: points.length,
    title,
    first: describePoint(points[0]),
    latest: describePoint(points.at(-1)),
    lowest: formatSpokenValue(Math.min(...values)),
    highest: formatSpokenValue(Math.max(...values)),
  });

  return (
    <View
      accessible
      aria-label={summary}
      role="img"
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <Plot formatValue={formatValue} points={points} today={today} width={width} {...plotProps} />
    </View>
  );
}

function Plot({ formatValue, maxGapDays = 1, points, reference, today, valueTicks, width }) {
  const colors = useColors();
  const bounds = {
    bottom: HEIGHT - MARGINS.bottom,
    left: MARGINS.left + 8,
    right: width - MARGINS.right,
    top: MARGINS.top,
  };
  const values = [...points, ...(reference ? [reference] : [])].map(({ value }) => value);
  const ticks = valueTicks ?? createValueTicks(values);
  const getY = createValueScale([...ticks, ...values], bounds);
  const { daySpan, getX, tickDates } = createDateAxis(points, today, bounds);
  const segments = splitAtGaps(points, maxGapDays).map((segment) =>
    segment.map(({ date, value }) => ({ x: getX(date), y: getY(value) })),
  );

  return (
    <Svg height={HEIGHT} width={width}>
      {ticks.map((tick) => (
        <G key={tick}>
          <Line stroke={colors.divider} x1={MARGINS.left} x2={width} y1={getY(tick)} y2={getY(tick)} />
          <AxisLabel text={formatValue(tick)} textAnchor="end" x={MARGINS.left - 6} y={getY(tick) + 4} />
        </G>
      ))}
      {tickDates.map((date, index) => (
        <AxisLabel
          key={date}
          text={formatDay(date, today)}
          textAnchor={index === 0 ? 'end' : 'middle'}
          x={index === 0 ? width : getX(date)}
          y={HEIGHT - 5}
        />
      ))}
      {reference ? (
        <Line
          stroke={colors[reference.color]}
          strokeDasharray={[5, 6]}
          strokeWidth={2}
          x1={MARGINS.left}
          x2={width}
          y1={getY(reference.value)}
          y2={getY(reference.value)}
        />
      ) : null}
      <Series
        baselineY={bounds.bottom}
        hasMarkers={(bounds.right - bounds.left) / daySpan >= MIN_MARKER_SPACING}
        segments={segments}
      />
      {reference ? <ReferenceLabel reference={reference} y={getY(reference.value) - 8} /> : null}
    </Svg>
  );
}

function Series({ baselineY, hasMarkers, segments }) {
  const colors = useColors();
  const gradientId = useId();
  const latest = segments.at(-1).at(-1);
  // A point with no neighbour has no line, so it always needs its marker.
  const markers = segments.filter((segment) => hasMarkers || segment.length === 1).flat();

  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" x2="0" y1="0" y2="1">
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.16} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0.01} />
        </LinearGradient>
      </Defs>
      <Path d={segments.map((segment) => createAreaPath(segment, baselineY)).join('')} fill={`url(#${gradientId})`} />
      <Path
        d={segments.map(createLinePath).join('')}
        fill="none"
        stroke={colors.primary}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={3}
      />
      {markers.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} fill={colors.surface} r={3.5} stroke={colors.primary} strokeWidth={2} />
      ))}
      <Circle cx={latest.x} cy={latest.y} fill={colors.primary} r={7} stroke={colors.surface} strokeWidth={2} />
    </G>
  );
}

// The first copy is an outline that keeps the label readable where the series crosses it.
function ReferenceLabel({ reference, y }) {
  const colors = useColors();
  const labelProps = { fontFamily: FONTS.bold, text: reference.label, x: MARGINS.left + 2, y };

  return (
    <G>
      <AxisLabel {...labelProps} stroke={colors.surface} strokeLinejoin="round" strokeWidth={4} />
      <AxisLabel {...labelProps} fill={colors[reference.labelColor ?? reference.color]} />
    </G>
  );
}

function AxisLabel({ text, ...props }) {
  const colors = useColors();

  return (
    <SvgText
      fill={colors.textSecondary}
      fontFamily={TYPOGRAPHY.caption.fontFamily}
      fontSize={TYPOGRAPHY.caption.fontSize}
      {...props}
    >
      {text}
    </SvgText>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { overflow: 'hidden' },
  empty: { backgroundColor: colors.background, borderRadius: RADII.control, minHeight: HEIGHT },
}));
