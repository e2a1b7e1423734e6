import { useTranslation } from 'react-i18next';

import { StatisticsRow } from '@/components/statistics-row';
import { useIsNarrow } from '@/hooks/use-is-narrow';

export function PrescriptionRow({ prescription: { holdSec, reps, sets, timesPerDay } }) {
  const { t } = useTranslation('exercises');
  const context = useIsNarrow() ? 'narrow' : undefined;

  return (
    <StatisticsRow
      statistics={[
        { value: sets, label: t('statistics.sets', { count: sets }) },
        { value: reps, label: t('statistics.reps', { count: reps }) },
        { value: t('statistics.seconds', { context, holdSec }), label: t('statistics.hold') },
        { value: `${timesPerDay}×`, label: t('statistics.frequency') },
      ]}
    />
  );
}
