import { FUNCTION_QUESTIONS } from '@bendwell/domain/diary';

import { i18n } from '@/i18n';

const t = i18n.getFixedT(null, 'diary');

const ANSWERS = [
  {
    labelKey: 'pain.label',
    getValue: (values) => values.pain,
    formatValue: (value) => t('pain.spokenValue', { value }),
  },
  { labelKey: 'walking.minutes', getValue: (values) => values.walkMinutes, formatValue: String },
  {
    labelKey: 'walking.steps',
    getValue: (values) => values.steps,
    formatValue: (steps) => (steps === null ? t('admin:revisions.notGiven') : t('walking.stepCount', { steps })),
  },
  ...FUNCTION_QUESTIONS.map((question, index) => ({
    labelKey: `function.questions.${question}`,
    getValue: (values) => values.functionScores?.[index],
    formatValue: (score) => t(`function.scores.${score}`),
  })),
];

/** Returns [{ label, previousText, newText }] for each answer that a diary entry's revision changed. */
export const listDiaryChanges = ({ newValues, previousValues }) =>
  ANSWERS.filter(({ getValue }) => getValue(previousValues) !== getValue(newValues)).map(
    ({ formatValue, getValue, labelKey }) => ({
      label: t(labelKey),
      previousText: formatValue(getValue(previousValues)),
      newText: formatValue(getValue(newValues)),
    }),
  );
