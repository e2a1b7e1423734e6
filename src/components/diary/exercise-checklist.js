import {
  applyItemProgress,
  getItemProgress,
  MAX_SETS_DONE,
  setItemDone,
  setSetsDone,
} from '@bendwell/domain/exercise-logs';
import { getDailySetCount } from '@bendwell/domain/plans';
import { Divider } from '@rneui/themed';
import { Fragment } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, CardHeading } from '@/components/card';
import { Checkbox } from '@/components/checkbox';
import { Column, Row } from '@/components/layout';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import { useDayExercises } from '@/hooks/use-day-exercises';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { SPACING } from '@/theme';

const SETS_DONE_RANGE = { min: 0, max: MAX_SETS_DONE };

export function ExerciseChecklist({ control, date, patientId }) {
  const { t } = useTranslation('diary');
  const { field } = useController({ control, name: 'progressByItemId' });
  const { items, log: savedLog } = useDayExercises(patientId, date);
  const log = applyItemProgress(savedLog, field.value);

  if (items.length === 0) {
    return null;
  }

  return (
    <Card gap="none" style={styles.card}>
      <CardHeading icon="checkbox-marked-circle-outline" title={t('exercises.question')}>
        <Text color="textSecondary" variant="detail">
          {t('exercises.setsDone')}
        </Text>
      </CardHeading>
      {items.map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 ? <Divider /> : null}
          <ChecklistRow
            item={item}
            log={log}
            onChange={(nextLog) => field.onChange({ ...field.value, [item.id]: getItemProgress(nextLog, item) })}
          />
        </Fragment>
      ))}
    </Card>
  );
}

function ChecklistRow({ item, log, onChange }) {
  const { t } = useTranslation('diary');
  const isNarrow = useIsNarrow();
  const { isDone, setsDone } = getItemProgress(log, item);

  return (
    <Row justify="flex-end" style={[styles.row, isNarrow && styles.stackedRow]} wrap>
      <Column basis={isNarrow ? '100%' : 140}>
        <Checkbox
          isChecked={isDone}
          label={item.name}
          subtitle={t('exercises:setsDone', { setsDone, count: getDailySetCount(item) })}
          onChange={(isChecked) => onChange(setItemDone(log, item, isChecked))}
        />
      </Column>
      <Stepper
        label={t('exercises.setsOf', { name: item.name })}
        range={SETS_DONE_RANGE}
        value={setsDone}
        onChange={(setCount) => onChange(setSetsDone(log, item, setCount))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xxs },
  row: { columnGap: SPACING.xs },
  stackedRow: { paddingBottom: SPACING.sm },
});
