import { createResourcesQuery, createResourceViewQuery } from '@/api/library-api';
import { lastSeenAtAdvanced, resourcesReceived } from '@/store/resources-slice';

export const createResourcesSubscription = (role) => ({
  key: 'resources',
  getQuery: () => createResourcesQuery(role),
  createAction: resourcesReceived,
});

export const createResourceViewSubscription = (userId) => ({
  key: 'resourceView',
  getQuery: () => createResourceViewQuery(userId),
  createAction: ([view]) => lastSeenAtAdvanced(view?.lastSeenAt ?? 0),
});
