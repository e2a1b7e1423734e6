import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CircularProgress } from '@/components/circular-progress';
import { Hero } from '@/components/hero';
import { Column } from '@/components/layout';
import { SyncStateChip } from '@/components/sync-status';
import { Text } from '@/components/text';
import { createPoint, findTrend, getSeriesKey } from '@/rom/series';
import { SPACING } from '@/theme';
import { formatAngle, formatAngleDirection, formatAngleMagnitude } from '@/utils/format-angles';
import { formatDayInSentence } from '@/utils/format-dates';
import { getFirstName } from '@/utils/names';

export function ResultHero({ earlierReadings, goalDeg, patient, reading, today }) {
  const { t } = useTranslation('rom');
  const name = getFirstName(patient.displayName);
  const seriesName = t(`series.${getSeriesKey(reading)}`);
  const trend = findTrend(reading.motion, [...earlierReadings, reading].map(createPoint));
  const milestone = getMilestone(reading, earlierReadings, trend);

  const message = trend
    ? t(`result.${trend.direction}`, {
        changeDeg: trend.changeDeg,
        context: reading.motion,
        day: trend.sinceDate === today ? t('result.earlierToday') : formatDayInSentence(trend.sinceDate, today),
        name,
      })
    : t(milestone === 'first' ? 'result.first' : 'result.steady', { name });

  return (
    <Hero>
      <Column align="center" gap="sm" padding="xs">
        <CircularProgress
          label={`${seriesName}: ${formatAngle(reading)}`}
          progress={goalDeg === null ? 1 : reading.angleDeg / goalDeg}
          size={200}
          strokeWidth={14}
        >
          {reading.motion === 'extension' ? <RingCaption text={t(`knees.${reading.knee}`)} /> : null}
          <Text color="onHeader" maxFontSizeMultiplier={1} variant="display">
            {formatAngleMagnitude(reading)}
          </Text>
          <RingCaption text={formatAngleDirection(reading) ?? seriesName} />
        </CircularProgress>
        <Column gap="xxs" style={styles.summary}>
          <Text align="center" color="onHeader" role="heading" variant="title1">
            {t('result.title', { context: milestone })}
          </Text>
          <Text align="center" color="onHeaderSecondary">
            {message}
          </Text>
        </Column>
        <SyncStateChip syncState={reading.syncState} />
      </Column>
    </Hero>
  );
}

function RingCaption({ text }) {
  return (
    <Text color="onHeaderSecondary" maxFontSizeMultiplier={1.15} variant="detail">
      {text}
    </Text>
  );
}

function getMilestone(reading, earlierReadings, trend) {
  if (earlierReadings.length === 0) {
    return 'first';
  }

  const isLargest = earlierReadings.every(({ angleDeg }) => angleDeg < reading.angleDeg);

  return reading.motion === 'flexion' && isLargest && trend ? 'best' : null;
}

const styles = StyleSheet.create({
  summary: { marginBottom: SPACING.xxs, marginTop: SPACING.xs },
});
