import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '@/components/card';
import { ExerciseInstructions } from '@/components/exercises/exercise-instructions';
import { PrescriptionRow } from '@/components/exercises/prescription-row';
import { Column } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { estimateRoundMinutes } from '@/exercises/guided-timing';
import { isMidRound } from '@/exercises/rounds';
import { selectCanRecord } from '@/store/patients-slice';

/** Shown until the patient is in position, which can mean moving from the bed to a chair. */
export function GuidedIntroduction({ item, startPosition }) {
  const { t } = useTranslation('exercises');
  const canRecord = useSelector(selectCanRecord);
  const textKey = isMidRound(startPosition) ? 'guided.continuation' : 'guided.introduction';

  return (
    <Column gap="sm" padding="md">
      <Card>
        <Column>
          <Text align="center" role="heading" variant="title2">
            {t(`${textKey}.title`)}
          </Text>
          <Text align="center" color="textSecondary">
            {t(`${textKey}.message`, {
              duration: t('duration', { count: estimateRoundMinutes(item) }),
              repNumber: startPosition.repIndex + 1,
              setNumber: startPosition.setIndex + 1,
            })}
          </Text>
        </Column>
        <PrescriptionRow prescription={item} />
      </Card>
      {canRecord ? null : <Notice icon="eye-outline" message={t('guided.notRecorded')} tone="primary" />}
      <ExerciseInstructions item={item} />
    </Column>
  );
}
