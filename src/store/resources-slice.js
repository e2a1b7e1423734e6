import { createSelector, createSlice } from '@reduxjs/toolkit';

import { outboxItemQueued } from '@/store/outbox-slice';
import { selectUserId } from '@/store/session-slice';
import { indexById } from '@/utils/index-by-id';

export const resourcesSlice = createSlice({
  name: 'resources',
  // lastSeenAt is null until the server has answered, so that no badge flashes on a new phone.
  initialState: { byId: {}, hasLoaded: false, lastSeenAt: null, openedPublishedAtById: {} },
  reducers: {
    resourcesReceived(state, { payload: resources }) {
      state.byId = indexById(resources);
      state.hasLoaded = true;
    },
    lastSeenAtAdvanced(state, { payload: lastSeenAt }) {
      state.lastSeenAt = Math.max(lastSeenAt, state.lastSeenAt ?? 0);
    },
    resourceOpened(state, { payload: { id, publishedAt } }) {
      state.openedPublishedAtById[id] = publishedAt;
    },
  },
  selectors: {
    selectHasLoadedResources: (state) => state.hasLoaded,
    selectLastSeenAt: (state) => state.lastSeenAt ?? 0,
    selectNewResourceIds: createSelector([(state) => state], ({ byId, lastSeenAt, openedPublishedAtById }) =>
      Object.values(byId)
        .filter(({ publishedAt }) => lastSeenAt !== null && publishedAt > lastSeenAt)
        .filter(({ id, publishedAt }) => publishedAt !== openedPublishedAtById[id])
        .map(({ id }) => id),
    ),
    selectResource: (state, resourceId) => state.byId[resourceId] ?? null,
    /** Newest first. A provider's list includes unpublished resources. */
    selectResources: createSelector([(state) => state.byId], (byId) =>
      Object.values(byId).sort((first, second) => second.publishedAt - first.publishedAt),
    ),
  },
});

export const { lastSeenAtAdvanced, resourceOpened, resourcesReceived } = resourcesSlice.actions;
export const { selectHasLoadedResources, selectNewResourceIds, selectResource, selectResources } =
  resourcesSlice.selectors;

export const selectNewResourceCount = (state) => selectNewResourceIds(state).length;

/** lastSeenAt is the publishedAt of the newest resource shown. */
export const markResourcesSeen = (lastSeenAt) => (dispatch, getState) => {
  const ownerId = selectUserId(getState());

  if (ownerId && lastSeenAt > resourcesSlice.selectors.selectLastSeenAt(getState())) {
    dispatch(outboxItemQueued({ ownerId, kind: 'resourceViews', id: ownerId, fields: { lastSeenAt } }));
    dispatch(lastSeenAtAdvanced(lastSeenAt));
  }
};
