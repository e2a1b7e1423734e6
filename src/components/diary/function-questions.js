import { FUNCTION_QUESTIONS, FUNCTION_SCORE_RANGE } from '@bendwell/domain/diary';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/choice-group';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { FieldError } from '@/forms/form-field';

const SCORES = Array.from({ length: FUNCTION_SCORE_RANGE.max + 1 }, (_, score) => score);

export function FunctionQuestions({ control }) {
  const { t } = useTranslation('diary');

  return (
    <Column gap="md">
      <Text color="textSecondary" variant="detail">
        {t('function.scale')}
      </Text>
      {FUNCTION_QUESTIONS.map((question, index) => (
        <FunctionQuestion
          key={question}
          control={control}
          label={t(`function.questions.${question}`)}
          name={`functionScores.${index}`}
        />
      ))}
    </Column>
  );
}

function FunctionQuestion({ control, label, name }) {
  const { t } = useTranslation('diary');
  const { field, fieldState } = useController({ control, name });
  const options = SCORES.map((score) => ({
    value: score,
    label: String(score),
    spokenLabel: `${label}: ${score}, ${t(`function.scores.${score}`)}`,
  }));

  return (
    <Column gap="xxs">
      <Text variant="bodyStrong">{label}</Text>
      <ChoiceGroup label={label} layout="score" options={options} value={field.value} onChange={field.onChange} />
      {fieldState.error ? (
        <FieldError label={label} message={fieldState.error.message} />
      ) : (
        <Text
          color={field.value === null ? 'textSecondary' : 'primary'}
          variant={field.value === null ? 'metadata' : 'chip'}
        >
          {field.value === null ? t('function.unanswered') : t(`function.scores.${field.value}`)}
        </Text>
      )}
    </Column>
  );
}
