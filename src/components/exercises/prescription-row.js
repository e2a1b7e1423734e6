import { useTranslation } from 'react-i18next';

import { StatisticsRow } from '@/components/statistics-row';

export function PrescriptionRow({ prescription: { holdSec, reps, sets, timesPerDay } }) {
  const { t } = useTranslation('exercises');

  return (
    <StatisticsRow
      statistics={[
        { value: sets, label: t('statistics.sets', { count: sets }) },
        { value: reps, label: t('statistics.reps', { count: reps }) },
        { value: t('statistics.seconds', { holdSec }), label: t('statistics.hold') },
        { value: `${timesPerDay}×`, label: t('statistics.frequency') },
      ]}
    />
  );
}
