import { countDoneItems } from '@bendwell/domain/exercise-logs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { SyncStateChip } from '@/components/sync-status';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useDayExercises } from '@/hooks/use-day-exercises';
import { ROUTES } from '@/navigation/routes';
import { SPACING } from '@/theme';
import { formatDay } from '@/utils/format-dates';

/** One of the patient's own entries in a list. */
export function DiaryEntryRow({ entry, patientId, today }) {
  const { t } = useTranslation('diary');
  const navigation = useNavigation();
  const { items, log } = useDayExercises(patientId, entry.date);
  const summary = t('history.summary', {
    pain: entry.pain,
    walkMinutes: entry.walkMinutes,
    doneCount: countDoneItems(log, items),
    count: items.length,
  });

  return (
    <Touchable style={styles.row} onPress={() => navigation.navigate(ROUTES.diary, { date: entry.date })}>
      <Column flex={1} gap="xxs">
        <Row gap="xs" wrap>
          <Text variant="bodyStrong">{formatDay(entry.date, today, 'weekdayDayMonth')}</Text>
          <SyncStateChip syncState={entry.syncState} />
        </Row>
        <Text color="textSecondary" variant="detail">
          {summary}
        </Text>
      </Column>
      <Icon color="textSecondary" name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingVertical: SPACING.sm },
});
