import { getDateInTimeZone } from '@bendwell/domain/time';

import { getClient, SERVER_TIME } from './rules-environment';

export const buildTimes = (savedAt) => ({
  utcOffsetMinutes: 0,
  createdAt: savedAt,
  updatedAt: savedAt,
  syncedAt: SERVER_TIME,
});

export const buildEntry = (savedAt) => ({
  ...buildTimes(savedAt),
  date: getDateInTimeZone(savedAt, 'UTC'),
  pain: 6,
  walkMinutes: 20,
  steps: 1850,
  functionScores: [0, 1, 2, 3, 4],
  functionTotal: 10,
});

export const buildLog = (savedAt) => ({
  ...buildTimes(savedAt),
  date: getDateInTimeZone(savedAt, 'UTC'),
  doneItemIds: ['heel-slides'],
  setsDoneByItemId: { 'heel-slides': 6 },
});

export const buildReading = (savedAt) => ({
  ...buildTimes(savedAt),
  knee: 'right',
  motion: 'flexion',
  angleDeg: 90,
  takenAt: savedAt,
  discardedAt: null,
});

export const getPath = (kind, record) => `patients/p1/${kind}/${record.date ?? 'r1'}`;

export const writeAsPatient = (kind, record) => getClient('patient').set(getPath(kind, record), record);
