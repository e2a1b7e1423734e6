import { AUDIENCES_BY_ROLE } from '@bendwell/domain/resources';

import { writeUnlessCurrent } from '@/api/write-unless-current';

const getViewPath = (userId) => `resourceViews/${userId}`;

export function createResourcesQuery(role) {
  const audienceFilters = [
    ['isPublished', '==', true],
    ['audience', 'in', AUDIENCES_BY_ROLE[role]],
  ];

  return { collection: 'resources', where: role === 'provider' ? [] : audienceFilters };
}

export const createResourceViewQuery = (userId) => ({ document: getViewPath(userId) });

export const writeResourceView = ({ firebase }, { fields, ownerId }, signal) =>
  writeUnlessCurrent(firebase, {
    path: getViewPath(ownerId),
    fields,
    isCurrent: (storedView) => storedView.lastSeenAt >= fields.lastSeenAt,
    signal,
  });

export const saveExercise = (firebase, input) => firebase.callFunction('saveExercise', input);

export const setExerciseArchived = (firebase, input) => firebase.callFunction('setExerciseArchived', input);

export const saveResource = (firebase, input) => firebase.callFunction('saveResource', input);

export const setResourcePublished = (firebase, input) => firebase.callFunction('setResourcePublished', input);
