import { isEntryEditable, sumFunctionScores } from '@bendwell/domain/diary';
import { addDays } from '@bendwell/domain/time';

import { AppError } from '@/errors/app-error';
import { createRecordsSlice } from '@/store/create-records-slice';
import { draftRemoved } from '@/store/drafts-slice';
import { queueExerciseLog } from '@/store/exercise-logs-slice';
import { selectCanRecord, selectOwnPatient } from '@/store/patients-slice';
import { queueRecord } from '@/store/queue-record';
import { selectUser } from '@/store/session-slice';
import { getLocalDate } from '@/utils/local-dates';

// The rules' limit: a form for yesterday that stayed open past midnight.
const MAX_NEW_ENTRY_AGE_DAYS = 2;

export const diaryRecords = createRecordsSlice({
  name: 'diaryEntries',
  compareRecords: (first, second) => (first.date < second.date ? 1 : -1),
});

/** selectDiaryEntries lists the newest date first. */
export const {
  selectHasLoaded: selectHasLoadedDiary,
  selectRecords: selectDiaryEntries,
  selectRecordsById: selectDiaryEntriesByDate,
} = diaryRecords;

export const selectDiaryEntry = (state, patientId, date) => selectDiaryEntriesByDate(state, patientId)[date] ?? null;

/** True when the signed-in patient is expected to fill in `date` and has not. */
export function selectIsDiaryDue(state, date) {
  if (!selectCanRecord(state)) {
    return false;
  }

  const { id, surgeryDate } = selectOwnPatient(state);

  return date >= surgeryDate && selectHasLoadedDiary(state, id) && !selectDiaryEntry(state, id, date);
}

export const getDiaryDraftKey = (date) => `diary/${date}`;

function assertCanSave(date, previousEntry, now) {
  if (!previousEntry && date > getLocalDate(now)) {
    throw new AppError('refused', `date ${date} is in the future`, { reason: 'diary.futureDate' });
  }

  if (!previousEntry && date < addDays(getLocalDate(now), -MAX_NEW_ENTRY_AGE_DAYS)) {
    throw new AppError('refused', `date ${date} is too old for a new entry`, { reason: 'diary.dateTooOld' });
  }

  if (previousEntry && !isEntryEditable(previousEntry, now)) {
    throw new AppError('refused', `The edit window of entry ${date} has closed`, { reason: 'diary.locked' });
  }
}

/** Resolves once the entry is stored on the phone. updateLog is null when the exercises were not edited. */
export const saveDiaryEntry =
  ({ date, answers, updateLog }) =>
  async (dispatch, getState, { clock, flushStore }) => {
    const user = selectUser(getState());
    const previousRecord = selectDiaryEntry(getState(), user.patientId, date);
    const values = { ...answers, date, functionTotal: sumFunctionScores(answers.functionScores) };

    assertCanSave(date, previousRecord, clock.getTime());
    dispatch(queueRecord({ kind: 'diaryEntries', id: date, values, previousRecord }));

    if (updateLog) {
      dispatch(queueExerciseLog(date, updateLog));
    }

    await flushStore();
    dispatch(draftRemoved({ ownerId: user.id, key: getDiaryDraftKey(date) }));
  };
