import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListCard } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { StatusChip } from '@/components/status-chip';
import { SyncStateChip } from '@/components/sync-status';
import { ROUTES } from '@/navigation/routes';
import { selectDiaryEntries, selectDiaryEntry, selectIsDiaryDue } from '@/store/diary-slice';
import { selectCanRecord } from '@/store/patients-slice';
import { formatDay } from '@/utils/format-dates';

export function DiaryStatusCard({ patient, today }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const canRecord = useSelector(selectCanRecord);
  const entry = useSelector((state) => selectDiaryEntry(state, patient.id, today));
  const isDue = useSelector((state) => selectIsDiaryDue(state, today));
  const entries = useSelector((state) => selectDiaryEntries(state, patient.id));
  const refusedEntry = entries.find(({ date, syncState }) => syncState === 'failed' && date !== today);
  const dueChip = isDue ? <StatusChip icon="clock-outline" label={t('diary.due')} tone="accent" /> : null;

  return (
    <ListCard>
      {canRecord || entry ? (
        <ListRow
          leading={
            <IconTile
              icon={entry ? 'notebook-check-outline' : 'notebook-outline'}
              tone={entry ? 'success' : 'accent'}
            />
          }
          subtitle={entry ? t('diary.saved', { pain: entry.pain }) : t('diary.duration')}
          title={t('diary:titles.today')}
          trailing={entry ? <SyncStateChip syncState={entry.syncState} /> : dueChip}
          onPress={() => navigation.navigate(ROUTES.diary)}
        />
      ) : (
        <ListRow
          leading={<IconTile icon="notebook-outline" />}
          subtitle={t('diary.readOnly')}
          title={t('diary:history.title')}
          onPress={() => navigation.navigate(ROUTES.diaryHistory)}
        />
      )}
      {refusedEntry ? (
        <ListRow
          leading={<IconTile icon="notebook-remove-outline" tone="danger" />}
          subtitle={formatDay(refusedEntry.date, today, 'weekdayDayMonth')}
          title={t('diary:titles.entry')}
          trailing={<SyncStateChip syncState="failed" />}
          onPress={() => navigation.navigate(ROUTES.diary, { date: refusedEntry.date })}
        />
      ) : null}
    </ListCard>
  );
}
