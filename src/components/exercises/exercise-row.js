import { ExercisePicture } from '@/components/exercises/exercise-picture';
import { ListRow } from '@/components/list-row';
import { StatusChip } from '@/components/status-chip';
import { formatSets } from '@/utils/format-prescription';

/** `status` is the props of a StatusChip, or null. */
export function ExerciseRow({ item, status, onPress }) {
  return (
    <ListRow
      hasChevron={false}
      leading={<ExercisePicture exerciseId={item.exerciseId} />}
      subtitle={formatSets(item)}
      title={item.name}
      trailing={status ? <StatusChip {...status} /> : null}
      onPress={onPress}
    />
  );
}
