import { createSelector, createSlice } from '@reduxjs/toolkit';

import { createQueuedItemsSelector, outboxItemAcknowledged } from '@/store/outbox-slice';
import { patientCachesRemoved } from '@/store/shared-actions';

const NO_RECORDS = {};

function getPatientCache(state, patientId) {
  state.byPatientId[patientId] ??= { recordsById: {}, syncCursor: null };

  return state.byPatientId[patientId];
}

const isNewer = (record, otherRecord) => Boolean(record) && record.updatedAt > otherRecord.updatedAt;

export const createUnsentRecord = (item) => ({
  ...item.fields,
  id: item.id,
  outboxKey: item.key,
  syncError: item.error,
  syncState: item.status === 'failed' ? 'failed' : 'local',
});

function mergeUnsentItems(storedRecordsById, unsentItems) {
  const storedRecords = Object.values(storedRecordsById).map((record) => ({ ...record, syncState: 'synced' }));
  const unsentRecords = unsentItems
    .filter((item) => !isNewer(storedRecordsById[item.id], item.fields))
    .map(createUnsentRecord);

  return Object.fromEntries([...storedRecords, ...unsentRecords].map((record) => [record.id, record]));
}

/**
 * Creates the cache of patients/{patientId}/{name}, which loads as a delta on syncedAt.
 * `name` is also the outbox kind of its records. selectRecords sorts them by compareRecords.
 */
export function createRecordsSlice({ name, compareRecords }) {
  const slice = createSlice({
    name,
    initialState: { byPatientId: {} },
    reducers: {
      recordsReceived(state, { payload: { patientId, records } }) {
        const cache = getPatientCache(state, patientId);

        cache.syncCursor = Math.max(cache.syncCursor ?? 0, ...records.map((record) => record.syncedAt));
        records.forEach((record) => {
          cache.recordsById[record.id] = record;
        });
      },
    },
    extraReducers: (builder) => {
      builder.addCase(outboxItemAcknowledged, (state, { payload: { item, storedDocument } }) => {
        if (item.kind !== name) {
          return;
        }

        const { recordsById } = getPatientCache(state, item.patientId);

        if (!isNewer(recordsById[item.id], storedDocument)) {
          recordsById[item.id] = storedDocument;
        }
      });
      builder.addCase(patientCachesRemoved, (state, { payload: patientIds }) => {
        patientIds.forEach((patientId) => delete state.byPatientId[patientId]);
      });
    },
  });

  const selectSyncCursor = (state, patientId) => state[name].byPatientId[patientId]?.syncCursor ?? null;

  const selectRecordsById = createSelector(
    [
      (state, patientId) => state[name].byPatientId[patientId]?.recordsById ?? NO_RECORDS,
      createQueuedItemsSelector(name),
    ],
    mergeUnsentItems,
  );

  return {
    slice,
    selectHasLoaded: (state, patientId) => selectSyncCursor(state, patientId) !== null,
    selectRecords: createSelector([selectRecordsById], (recordsById) =>
      Object.values(recordsById).sort(compareRecords),
    ),
    selectRecordsById,
    selectSyncCursor,
  };
}
