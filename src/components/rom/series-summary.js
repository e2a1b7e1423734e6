import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout';
import { StatusChip } from '@/components/status-chip';
import { SyncStateChip } from '@/components/sync-status';
import { Text } from '@/components/text';
import { createPoint, findTrend } from '@/rom/series';
import { formatAngleDirection, formatAngleMagnitude } from '@/utils/format-angles';
import { formatDate, formatDayInSentence } from '@/utils/format-dates';

const CHIPS_BY_DIRECTION = {
  better: { icon: 'arrow-up', tone: 'success' },
  worse: { icon: 'arrow-down', tone: 'accent' },
};

/** The latest reading of a series and its trend, or nothing for an empty series. */
export function SeriesSummary({ series: { motion, points, readings }, today }) {
  const { t } = useTranslation('rom');
  const reading = readings.at(-1);

  if (!reading) {
    return null;
  }

  const trend = findTrend(motion, points);
  const detail = [formatAngleDirection(reading), formatDayInSentence(createPoint(reading).date, today)];

  return (
    <Row gap="xs" justify="space-between" wrap>
      <Row accessible align="baseline" basis="auto" gap="xs" wrap>
        <Text variant="metric">{formatAngleMagnitude(reading)}</Text>
        <Text color="textSecondary" variant="detail">
          {detail.filter(Boolean).join(' ')}
        </Text>
      </Row>
      {trend ? (
        <StatusChip
          label={t(`trend.${trend.direction}`, {
            changeDeg: trend.changeDeg,
            context: motion,
            date: formatDate(trend.sinceDate, 'dayMonth'),
          })}
          {...CHIPS_BY_DIRECTION[trend.direction]}
        />
      ) : null}
      {reading.syncState === 'local' ? <SyncStateChip syncState="local" /> : null}
    </Row>
  );
}
