import { countMissedDiaryDays } from '@bendwell/domain/flags';

import { i18n } from '@/i18n';
import { formatDayInSentence } from '@/utils/format-dates';

/** Names the highest unreviewed pain, and the most recent among equals: "Pain 8 today". */
export function describeHighPain(summary, today) {
  const entries = Object.entries(summary.unreviewedPainByDate).sort(
    ([firstDate, firstPain], [secondDate, secondPain]) => secondPain - firstPain || secondDate.localeCompare(firstDate),
  );
  const [date, pain] = entries[0];

  return i18n.t('patients:flags.highPain', { count: entries.length - 1, day: formatDayInSentence(date, today), pain });
}

export const describeMissedDiary = (patient, summary, now) =>
  i18n.t('patients:flags.missedDiary', { dayCount: countMissedDiaryDays(patient, summary.lastDiaryDate, now) });
