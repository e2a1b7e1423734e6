import { PRESCRIPTION_RANGES } from '@bendwell/domain/plans';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ExercisePicture } from '@/components/exercises/exercise-picture';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { PrescriptionSteppers } from '@/components/plan/prescription-steppers';
import { Text } from '@/components/text';
import { FormInput } from '@/forms/form-input';
import { makeStyles, SPACING } from '@/theme';
import { formatShortPrescription } from '@/utils/format-prescription';

export function PlanItemEditor({ basePlan, control, index, isExpanded, onMoveUp, onRemove, onToggle }) {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const item = useWatch({ control, name: `items.${index}` });

  return (
    <Card gap="none" padding="none" style={[styles.card, isExpanded && styles.expandedCard]}>
      <ListRow
        aria-expanded={isExpanded}
        hasChevron={false}
        leading={<ExercisePicture exerciseId={item.exerciseId} />}
        subtitle={formatShortPrescription(item)}
        title={item.name}
        trailing={<Icon color="textSecondary" name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={onToggle}
      >
        {basePlan ? (
          <ChangeNote baseItem={basePlan.items.find(({ exerciseId }) => exerciseId === item.exerciseId)} item={item} />
        ) : null}
      </ListRow>
      {isExpanded ? (
        <Column gap="sm" style={styles.fields}>
          <PrescriptionSteppers control={control} name={`items.${index}`} />
          <FormInput control={control} isOptional label={t('editor.note')} multiline name={`items.${index}.note`} />
          <Row justify={onMoveUp ? 'space-between' : 'center'} wrap>
            <Button
              icon="trash-can-outline"
              size="small"
              title={t('editor.remove')}
              variant="clearDanger"
              onPress={onRemove}
            />
            {onMoveUp ? <IconButton icon="arrow-up" label={t('editor.moveUp')} onPress={onMoveUp} /> : null}
          </Row>
        </Column>
      ) : null}
    </Card>
  );
}

function ChangeNote({ baseItem, item }) {
  const { t } = useTranslation('plan');

  if (baseItem && Object.keys(PRESCRIPTION_RANGES).every((field) => item[field] === baseItem[field])) {
    return null;
  }

  return (
    <Row gap="xxs">
      <Icon color="accentText" name={baseItem ? 'pencil' : 'plus'} size={16} />
      <Text color="accentText" variant="metadata">
        {baseItem ? t('editor.changedFrom', { prescription: formatShortPrescription(baseItem) }) : t('editor.added')}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { borderColor: colors.surface, borderWidth: 2, paddingHorizontal: 14 },
  expandedCard: { borderColor: colors.primary },
  fields: { paddingBottom: SPACING.sm },
}));
