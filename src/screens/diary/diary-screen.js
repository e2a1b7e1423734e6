import { canCreateEntry, isEntryEditable } from '@bendwell/domain/diary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { DiaryEntryDetail } from '@/components/diary/diary-entry-detail';
import { DiaryForm } from '@/components/diary/diary-form';
import { IconButton } from '@/components/icon-button';
import { LoadingPlaceholder } from '@/components/loading-placeholder';
import { Notice } from '@/components/notice';
import { PatientOnlyScreen } from '@/components/patient-only-screen';
import { ReadOnlyNotice } from '@/components/read-only-notice';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { SyncFailureNotice } from '@/components/sync-status';
import { useToday } from '@/hooks/use-today';
import { ROUTES } from '@/navigation/routes';
import { useServices } from '@/services/services-context';
import { selectDiaryEntry, selectHasLoadedDiary } from '@/store/diary-slice';
import { selectCanRecord, selectOwnPatient } from '@/store/patients-slice';
import { selectUser } from '@/store/session-slice';
import { formatDate } from '@/utils/format-dates';
import { getLocalDate } from '@/utils/local-dates';

// A tapped reminder can give an open screen a later date, which needs a new openedAt.
export function DiaryScreen({ navigation, route }) {
  return <DiaryDay key={route.params?.date} navigation={navigation} route={route} />;
}

function DiaryDay({ navigation, route }) {
  const { t } = useTranslation('diary');
  const { clock } = useServices();
  // A form that stays open past midnight keeps its date.
  const [openedAt] = useState(clock.getTime);
  const openedDate = getLocalDate(openedAt);
  const date = route.params?.date ?? openedDate;
  const today = useToday();
  const { role } = useSelector(selectUser);
  const patient = useSelector(selectOwnPatient);
  const canRecord = useSelector(selectCanRecord);
  const hasLoaded = useSelector((state) => selectHasLoadedDiary(state, patient.id));
  const entry = useSelector((state) => selectDiaryEntry(state, patient.id, date));
  const isEditable = canRecord && (entry ? isEntryEditable(entry, openedAt) : canCreateEntry(date, openedDate));

  if (role === 'family') {
    return <PatientOnlyScreen illustration="notebook" title={t('titles.general')} />;
  }

  const openHistory = () => navigation.navigate(ROUTES.diaryHistory, undefined, { pop: true });

  const header = (
    <ScreenHeader
      actions={<IconButton icon="history" label={t('history.open')} tone="header" onPress={openHistory} />}
      subtitle={formatDate(date, 'weekdayDayMonthLong')}
      title={t(date === today ? 'titles.today' : 'titles.entry')}
    />
  );

  if (!hasLoaded && !entry) {
    return (
      <Screen header={header}>
        <LoadingPlaceholder label={t('loading')} />
      </Screen>
    );
  }

  if (isEditable) {
    return (
      <Screen header={header} isScrollable={false}>
        <DiaryForm
          key={date}
          date={date}
          entry={entry}
          patientId={patient.id}
          today={today}
          onSaved={() => navigation.replace(ROUTES.diarySaved, { date })}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <ReadOnlyNotice patient={patient} />
      <SyncFailureNotice isRemovable record={entry} title={t('syncStates.failed')} />
      {entry && canRecord ? <Notice icon="lock-outline" message={t('refusals.locked')} tone="primary" /> : null}
      {entry ? (
        <DiaryEntryDetail entry={entry} patientId={patient.id} />
      ) : (
        <StatusPlaceholder
          icon="calendar-remove-outline"
          illustration="notebook"
          message={t(canRecord ? 'noEntry.message' : 'noEntry.readOnlyMessage')}
          title={t('noEntry.title')}
        >
          <Button title={t('history.open')} onPress={openHistory} />
        </StatusPlaceholder>
      )}
    </Screen>
  );
}
