import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { StatisticsRow } from '@/components/statistics-row';
import { Text } from '@/components/text';
import { formatAngleDirection, formatAngleMagnitude } from '@/utils/format-angles';
import { formatDay } from '@/utils/format-dates';

/** Shows the first, previous and latest days of a series, and nothing until it has two days. */
export function ComparisonCard({ series: { motion, points }, today }) {
  const shownPoints = points.filter((_, index) => index === 0 || index >= points.length - 2);

  if (shownPoints.length < 2) {
    return null;
  }

  const statistics = shownPoints.map(({ date, value: angleDeg }) => ({
    color: date === today ? 'primary' : undefined,
    label: [formatAngleDirection({ angleDeg, motion }), formatDay(date, today)].filter(Boolean).join('\n'),
    value: formatAngleMagnitude({ angleDeg }),
  }));

  return (
    <Card>
      <StatisticsRow statistics={statistics} />
    </Card>
  );
}

export function GoalCard({ angleDeg, goalDeg }) {
  const { t } = useTranslation('rom');

  if (goalDeg === null) {
    return <Notice icon="chart-line" message={t('result.variation')} tone="primary" />;
  }

  const remainingDeg = goalDeg - angleDeg;

  return (
    <Card>
      <Row accessible gap="sm">
        <IconTile icon="flag-checkered" tone={remainingDeg > 0 ? 'accent' : 'success'} />
        <Column flex={1}>
          <Text variant="title3">{t(remainingDeg > 0 ? 'result.toGoal' : 'result.goalReached', { remainingDeg })}</Text>
          <Text color="textSecondary" variant="detail">
            {t('result.goal', { goalDeg })}
          </Text>
        </Column>
      </Row>
      <Text color="textSecondary">{t('result.variation')}</Text>
    </Card>
  );
}
