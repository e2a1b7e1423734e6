import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { LineChart } from '@/components/chart/line-chart';
import { selectGoalDeg } from '@/store/rom-slice';
import { formatAngle, formatDegrees } from '@/utils/format-angles';

const REFERENCE_COLORS = { color: 'accent', labelColor: 'accentText' };

export function RomChart({ patient, series, today }) {
  const { t } = useTranslation('rom');
  const goalDeg = useSelector((state) => selectGoalDeg(state, patient, series));
  const reference =
    series.motion === 'extension'
      ? { value: 0, label: t('chart.straight') }
      : { value: goalDeg, label: t('chart.goal', { goalDeg }) };

  return (
    <LineChart
      emptyMessage={t('chart.empty')}
      formatSpokenValue={(angleDeg) => formatAngle({ angleDeg, motion: series.motion })}
      formatValue={formatDegrees}
      maxGapDays={Infinity}
      points={series.points}
      reference={reference.value === null ? null : { ...reference, ...REFERENCE_COLORS }}
      title={t(`series.${series.key}`)}
      today={today}
    />
  );
}
