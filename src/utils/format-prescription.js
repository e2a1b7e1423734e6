import { i18n } from '@/i18n';
import { preventLineBreaks } from '@/utils/prevent-line-breaks';

/** "3 sets of 10" */
export const formatSets = ({ sets, reps }) => i18n.t('exercises:prescription.sets', { count: sets, reps });

/** "Hold 5 sec · 2 times a day" */
export const formatHoldAndFrequency = ({ holdSec, timesPerDay }) =>
  [
    i18n.t('exercises:prescription.hold', { count: holdSec }),
    i18n.t('exercises:prescription.frequency', { count: timesPerDay }),
  ].join(' · ');

/** "3 × 10 · 5 sec · 2 a day", for providers. */
export const formatShortPrescription = ({ sets, reps, holdSec, timesPerDay }) =>
  i18n
    .t('exercises:prescription.short', { count: holdSec, reps, sets, timesPerDay })
    .split(' · ')
    .map(preventLineBreaks)
    .join('\u00a0· ');
