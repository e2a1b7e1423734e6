import { useTranslation } from 'react-i18next';

import { Card, CardHeading } from '@/components/card';
import { Notice } from '@/components/notice';
import { NumberedStep } from '@/components/numbered-step';
import { Text } from '@/components/text';

/** The provider's note, the steps and the safety advice. `accessory` goes beside the heading of the steps. */
export function ExerciseInstructions({ accessory, item }) {
  const { t } = useTranslation('exercises');
  const steps = item.instructions.split('\n').filter((line) => line.trim());

  return (
    <>
      {item.note ? <Notice icon="message-text-outline" message={item.note} title={t('note')} tone="primary" /> : null}
      <Card>
        <CardHeading title={t('howTo')}>{accessory}</CardHeading>
        {steps.map((step, index) => (
          <NumberedStep key={index} number={index + 1}>
            <Text>{step}</Text>
          </NumberedStep>
        ))}
      </Card>
      <Notice message={t('safety')} />
    </>
  );
}
