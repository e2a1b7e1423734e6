import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/card';
import { ExercisePicture } from '@/components/exercises/exercise-picture';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { formatShortPrescription } from '@/utils/format-prescription';

export function PlanSummary({ plan }) {
  const { t } = useTranslation('plan');

  return (
    <>
      <ListCard>
        {plan.items.map((item) => (
          <ListRow
            key={item.id}
            accessible
            leading={<ExercisePicture exerciseId={item.exerciseId} />}
            subtitle={formatShortPrescription(item)}
            title={item.name}
          >
            {item.note ? (
              <Text color="accentText" variant="detail">
                {item.note}
              </Text>
            ) : null}
          </ListRow>
        ))}
      </ListCard>
      {plan.flexionGoalDeg === null ? null : (
        <ListCard>
          <ListRow
            accessible
            leading={<IconTile icon="flag-checkered" tone="accent" />}
            title={t('goal.label')}
            trailing={<Text variant="title2">{`${plan.flexionGoalDeg}°`}</Text>}
          />
        </ListCard>
      )}
    </>
  );
}
