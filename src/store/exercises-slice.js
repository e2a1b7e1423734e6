import { createSelector, createSlice } from '@reduxjs/toolkit';

import { indexById } from '@/utils/index-by-id';

export const exercisesSlice = createSlice({
  name: 'exercises',
  initialState: { byId: {}, hasLoaded: false, planTemplates: [] },
  reducers: {
    exercisesReceived(state, { payload: exercises }) {
      state.byId = indexById(exercises);
      state.hasLoaded = true;
    },
    planTemplatesReceived(state, { payload: planTemplates }) {
      state.planTemplates = planTemplates;
    },
  },
  selectors: {
    selectExercise: (state, exerciseId) => state.byId[exerciseId] ?? null,
    /** Sorted by name, and includes archived exercises. */
    selectExercises: createSelector([(state) => state.byId], (byId) =>
      Object.values(byId).sort((first, second) => first.name.localeCompare(second.name)),
    ),
    selectExercisesById: (state) => state.byId,
    selectHasLoadedExercises: (state) => state.hasLoaded,
    selectPlanTemplates: (state) => state.planTemplates,
  },
});

export const { exercisesReceived, planTemplatesReceived } = exercisesSlice.actions;
export const { selectExercise, selectExercises, selectExercisesById, selectHasLoadedExercises, selectPlanTemplates } =
  exercisesSlice.selectors;
