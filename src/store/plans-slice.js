import { compareNewestVersionFirst } from '@bendwell/domain/plans';

import { createRecordsSlice } from '@/store/create-records-slice';

export const planRecords = createRecordsSlice({
  name: 'plans',
  compareRecords: compareNewestVersionFirst,
});

/** selectPlans lists the newest version first. */
export const { selectHasLoaded: selectHasLoadedPlans, selectRecords: selectPlans } = planRecords;

export const selectActivePlan = (state, patientId) => selectPlans(state, patientId)[0] ?? null;
