import { FLEXION_GOAL_RANGE } from '@bendwell/domain/plans';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Checkbox } from '@/components/checkbox';
import { Column, Row } from '@/components/layout';
import { Stepper } from '@/components/stepper';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { SPACING } from '@/theme';

const INITIAL_GOAL_DEG = 90;
const GOAL_STEP_DEG = 5;

export function GoalEditor({ control }) {
  const { t } = useTranslation('plan');
  const { field } = useController({ control, name: 'flexionGoalDeg' });
  const isNarrow = useIsNarrow();
  const hasGoal = field.value !== null;

  return (
    <Card style={styles.card}>
      <Row justify="flex-end" wrap>
        <Column basis={isNarrow ? '100%' : 165}>
          <Checkbox
            isChecked={hasGoal}
            label={t('goal.label')}
            onChange={(isChecked) => field.onChange(isChecked ? INITIAL_GOAL_DEG : null)}
          />
        </Column>
        {hasGoal ? (
          <Stepper
            formatValue={(angleDeg) => `${angleDeg}°`}
            label={t('goal.label')}
            range={FLEXION_GOAL_RANGE}
            step={GOAL_STEP_DEG}
            value={field.value}
            onChange={field.onChange}
          />
        ) : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
});
