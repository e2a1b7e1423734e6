import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DiaryEntryDetail, ExerciseResults } from '@/components/diary/diary-entry-detail';
import { Notice } from '@/components/notice';
import { AssignedPatientGuard } from '@/components/patients/assigned-patient-guard';
import { EntryRevisions } from '@/components/patients/entry-revisions';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { selectDiaryEntry } from '@/store/diary-slice';
import { formatDate } from '@/utils/format-dates';

export function PatientDiaryEntryScreen({ route }) {
  const { t } = useTranslation('patients');
  const { date, patientId } = route.params;
  const entry = useSelector((state) => selectDiaryEntry(state, patientId, date));
  const isEdited = Boolean(entry) && entry.updatedAt > entry.createdAt;

  return (
    <AssignedPatientGuard patientId={patientId}>
      {(patient) => (
        <Screen
          header={<ScreenHeader subtitle={patient.displayName} title={formatDate(date, 'weekdayDayMonthLong')} />}
        >
          {isEdited ? <EntryRevisions date={date} patientId={patientId} /> : null}
          {entry ? (
            <DiaryEntryDetail entry={entry} patientId={patientId} />
          ) : (
            <>
              <Notice icon="notebook-outline" message={t('diary.exercisesOnly')} tone="primary" />
              <ExerciseResults date={date} patientId={patientId} />
            </>
          )}
        </Screen>
      )}
    </AssignedPatientGuard>
  );
}
