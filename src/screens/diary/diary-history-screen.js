import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { CardList } from '@/components/card-list';
import { AddEntryButtons } from '@/components/diary/add-entry-buttons';
import { DiaryEntryRow } from '@/components/diary/diary-entry-row';
import { LoadingPlaceholder } from '@/components/loading-placeholder';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { useSubscriptions } from '@/hooks/use-subscriptions';
import { useToday } from '@/hooks/use-today';
import { ROUTES } from '@/navigation/routes';
import { selectDiaryEntries, selectHasLoadedDiary } from '@/store/diary-slice';
import { selectUser } from '@/store/session-slice';
import { createDiarySubscriptions } from '@/sync/subscriptions';
import { SPACING } from '@/theme';

export function DiaryHistoryScreen({ navigation }) {
  const { t } = useTranslation('diary');
  const today = useToday();
  const { patientId } = useSelector(selectUser);
  const entries = useSelector((state) => selectDiaryEntries(state, patientId));
  const hasLoaded = useSelector((state) => selectHasLoadedDiary(state, patientId));
  const isSyncing = useSubscriptions(createDiarySubscriptions(patientId));

  const emptyState = hasLoaded ? (
    <StatusPlaceholder
      icon="pencil-outline"
      illustration="notebook"
      message={t('history.emptyMessage')}
      title={t('history.emptyTitle')}
    />
  ) : (
    <LoadingPlaceholder label={t('loading')} />
  );

  return (
    <Screen header={<ScreenHeader isSyncing={isSyncing} title={t('history.title')} />} isScrollable={false}>
      <CardList
        ListEmptyComponent={emptyState}
        ListHeaderComponent={
          <AddEntryButtons
            style={styles.addButton}
            today={today}
            onSelect={(date) => navigation.navigate(ROUTES.diary, { date })}
          />
        }
        data={entries}
        renderRow={(entry) => <DiaryEntryRow entry={entry} patientId={patientId} today={today} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  addButton: { marginBottom: SPACING.sm },
});
