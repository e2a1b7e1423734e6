import { Card } from '@/components/card';
import { ExercisePicture } from '@/components/exercises/exercise-picture';
import { PrescriptionRow } from '@/components/exercises/prescription-row';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { formatHoldAndFrequency, formatSets } from '@/utils/format-prescription';

const describeItem = (item) => [item.name, formatSets(item), formatHoldAndFrequency(item)].join(', ');

export function FeaturedExerciseCard({ action, item, status }) {
  return (
    <Card gap="xxs" padding="xs">
      <ExercisePicture exerciseId={item.exerciseId} size="featured" />
      <Column gap="sm" padding="xs">
        <Row accessible aria-label={describeItem(item)} gap="xs" justify="space-between" wrap>
          <Text variant="title2">{item.name}</Text>
          {status}
        </Row>
        <PrescriptionRow prescription={item} />
        {action}
      </Column>
    </Card>
  );
}

export function ExerciseCard({ action, item, status }) {
  return (
    <Card gap="xs" padding="xs">
      <Row accessible aria-label={describeItem(item)} gap="sm">
        <ExercisePicture exerciseId={item.exerciseId} size="compact" />
        <Column flex={1}>
          <Text variant="title3">{item.name}</Text>
          <Text>{formatSets(item)}</Text>
          <Text color="textSecondary" variant="detail">
            {formatHoldAndFrequency(item)}
          </Text>
          <Row>{status}</Row>
        </Column>
      </Row>
      {action}
    </Card>
  );
}
