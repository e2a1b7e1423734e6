import { LOGINS } from './logins.js';

function createPerson(displayName) {
  const userId = displayName.toLowerCase().replace(' ', '-');

  return { userId, displayName, email: `${userId.replace('-', '.')}@bendwell.test` };
}

export const STAFF = {
  nurse: { ...LOGINS.admin, jobTitle: 'Nurse' },
  physiotherapist: { ...LOGINS.provider, jobTitle: 'Physiotherapist' },
  surgeon: { ...createPerson('Fiona Marsh'), jobTitle: 'Surgeon' },
};

// Days count from the patient's surgery: currentDay is today, and lastDay has the last diary entry (null for none).
// recentPain overrides the generated pain of the days up to lastDay.
export const PATIENTS = [
  {
    ...LOGINS.patient,
    studyId: 'BW-014',
    knee: 'right',
    currentDay: 23,
    lastDay: 22,
    recentPain: [5, 4, 4, 3, 4],
    family: [LOGINS.family],
  },
  {
    ...createPerson('Dennis Hartley'),
    studyId: 'BW-021',
    knee: 'left',
    currentDay: 10,
    lastDay: 10,
    recentPain: [6, 6, 5, 5, 4, 5, 6, 8],
    hasSurgeon: true,
  },
  {
    ...createPerson('Joan Adeyemi'),
    studyId: 'BW-009',
    knee: 'right',
    currentDay: 37,
    lastDay: 33,
    recentPain: [3],
    family: [createPerson('Samuel Adeyemi')],
  },
  { ...createPerson('Raymond Pike'), studyId: 'BW-006', knee: 'left', currentDay: 44, lastDay: 44, recentPain: [2] },
  { ...createPerson('Sheila Brennan'), studyId: 'BW-004', knee: 'both', currentDay: 61, lastDay: 60, hasSurgeon: true },
  { ...createPerson('Victor Osei'), studyId: 'BW-003', knee: 'right', currentDay: 72, lastDay: 71 },
  {
    ...createPerson('Usha Patel'),
    studyId: 'BW-017',
    knee: 'left',
    currentDay: 17,
    lastDay: 17,
    family: [createPerson('Nikhil Patel')],
  },
  { ...createPerson('Walter Kowalski'), studyId: 'BW-012', knee: 'right', currentDay: 29, lastDay: 27 },
  { ...createPerson('Norma Whitfield'), studyId: 'BW-023', knee: 'left', currentDay: 2, lastDay: null, hasPlan: false },
  {
    ...createPerson('Trevor Lindsay'),
    studyId: 'BW-024',
    knee: 'right',
    currentDay: -3,
    lastDay: null,
    hasSurgeon: true,
  },
  {
    ...createPerson('Pauline Webb'),
    studyId: 'BW-007',
    knee: 'left',
    currentDay: 41,
    lastDay: 19,
    exit: { status: 'withdrawn', reason: 'Moved out of the area.' },
  },
  {
    ...createPerson('Stanley Hughes'),
    studyId: 'BW-001',
    knee: 'right',
    currentDay: 90,
    lastDay: 84,
    exit: { status: 'completed', reason: 'Finished the twelve weeks.' },
  },
];
