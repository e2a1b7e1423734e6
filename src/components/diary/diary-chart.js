import { MAX_FUNCTION_TOTAL, PAIN_RANGE } from '@bendwell/domain/diary';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/components/chart/line-chart';

const METRICS = {
  adherence: { getValue: (day) => day.adherencePercent, valueTicks: [0, 50, 100] },
  function: {
    getValue: (day) => day.entry?.functionTotal,
    valueTicks: [0, MAX_FUNCTION_TOTAL / 2, MAX_FUNCTION_TOTAL],
  },
  pain: { getValue: (day) => day.entry?.pain, valueTicks: [0, PAIN_RANGE.max / 2, PAIN_RANGE.max] },
  walking: { getValue: (day) => day.entry?.walkMinutes },
};

/** Charts one of METRICS for selectDiaryDays' result. A day with no value is a gap. */
export function DiaryChart({ days, metric, reference, today }) {
  const { t } = useTranslation('diary');
  const { getValue, valueTicks } = METRICS[metric];
  const points = days
    .map((day) => ({ date: day.date, value: getValue(day) }))
    .filter(({ value }) => Number.isFinite(value));

  return (
    <LineChart
      emptyMessage={t('chartEmpty')}
      formatSpokenValue={(value) => t(`${metric}.spokenValue`, { value })}
      formatValue={(value) => (metric === 'adherence' ? `${value}%` : String(value))}
      points={points.reverse()}
      reference={reference}
      title={t(`${metric}.label`)}
      today={today}
      valueTicks={valueTicks}
    />
  );
}
