import { MAX_FUNCTION_TOTAL, PAIN_RANGE } from '@bendwell/domain/diary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '@/components/card';
import { DiaryChart } from '@/components/diary/diary-chart';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { WeekBars } from '@/components/progress/week-bars';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { selectDiaryDays } from '@/store/diary-days';
import { selectDiaryEntriesByDate } from '@/store/diary-slice';
import { formatDayInSentence } from '@/utils/format-dates';
import { summarizeWeek } from '@/utils/summarize-week';

const METRICS = {
  function: { field: 'functionTotal', improvingTrend: 'up', minChange: 1, scaleMax: MAX_FUNCTION_TOTAL },
  pain: { field: 'pain', improvingTrend: 'down', minChange: 1, scaleMax: PAIN_RANGE.max },
  walking: { field: 'walkMinutes', improvingTrend: 'up', minChange: 5, scaleMax: 30 },
};
const TREND_ICONS = { down: 'arrow-down', level: 'arrow-right', up: 'arrow-up' };

/** The last seven days of one of METRICS. Pressing it shows the whole history. */
export function WeekCard({ metric, patientId, today }) {
  const { t } = useTranslation('progress');
  const isNarrow = useIsNarrow();
  const [isChartOpen, setIsChartOpen] = useState(false);
  const entriesByDate = useSelector((state) => selectDiaryEntriesByDate(state, patientId));
  const { days, latestDay, trend } = summarizeWeek(entriesByDate, today, METRICS[metric]);
  const title = t(`diary:${metric}.label`);
  const trendColor = trend === METRICS[metric].improvingTrend ? 'success' : 'textSecondary';
  const trendText = trend ? t(`trends.${metric}.${trend}`) : null;
  const latestText = latestDay
    ? `${latestDay.value} ${t(`units.${metric}`)} ${formatDayInSentence(latestDay.date, today)}`
    : t('weekEmpty');

  return (
    <>
      <Card
        aria-label={t('weekLabel', { summary: [latestText, trendText].filter(Boolean).join('. '), title })}
        onPress={() => setIsChartOpen(true)}
      >
        <Row gap="xs" wrap>
          <Column basis={isNarrow ? '100%' : 110}>
            <Row>
              <Text variant="title3">{title}</Text>
              <Icon name="chevron-right" />
            </Row>
            <Row align="baseline" gap="xs">
              {latestDay ? <Text variant="metric">{latestDay.value}</Text> : null}
              <Text color="textSecondary" flex={1} variant="detail">
                {t(latestDay ? `units.${metric}` : 'weekEmpty')}
              </Text>
            </Row>
            {trend ? (
              <Row gap="xxs">
                <Icon color={trendColor} name={TREND_ICONS[trend]} size={18} />
                <Text color={trendColor} variant="chip">
                  {trendText}
                </Text>
              </Row>
            ) : null}
          </Column>
          <WeekBars days={days} highlightedDate={latestDay?.date} scaleMax={METRICS[metric].scaleMax} />
        </Row>
      </Card>
      {isChartOpen ? (
        <HistorySheet metric={metric} patientId={patientId} today={today} onDismiss={() => setIsChartOpen(false)} />
      ) : null}
    </>
  );
}

function HistorySheet({ metric, patientId, today, onDismiss }) {
  const { t } = useTranslation('progress');
  const days = useSelector((state) => selectDiaryDays(state, patientId));

  return (
    <Sheet title={t(`diary:${metric}.label`)} onDismiss={onDismiss}>
      <Column gap="xs">
        <Text color="textSecondary">{t(`captions.${metric}`)}</Text>
        <DiaryChart days={days} metric={metric} today={today} />
      </Column>
    </Sheet>
  );
}
