// The documents that screen tests start from: one care team, at 10:00 on Thursday 18 March 2027 in this computer's zone.

export const TODAY = '2027-03-18';
export const PATIENT_ID = 'patient-margaret';
export const PATIENT_PATH = `patients/${PATIENT_ID}`;

/** `dateTime` is local, such as "2027-03-18T10:00". */
export const toInstant = (dateTime) => new Date(dateTime).getTime();

export const NOW = toInstant(`${TODAY}T10:00`);

const MEMBERS = {
  margaret: { displayName: 'Margaret Ellison', role: 'patient', jobTitle: null },
  helen: { displayName: 'Helen Ellison', role: 'family', jobTitle: null },
  priya: { displayName: 'Priya Nair', role: 'provider', jobTitle: 'Physiotherapist' },
  tom: { displayName: 'Tom Okafor', role: 'provider', jobTitle: 'Nurse' },
};

export const USER_IDS = { patient: 'margaret', family: 'helen', provider: 'priya', admin: 'tom' };

export const buildUser = (userId, fields) => ({
  [`users/${userId}`]: {
    ...MEMBERS[userId],
    authSubject: userId,
    email: `${userId}@example.test`,
    isActive: true,
    isAdmin: userId === USER_IDS.admin,
    mustChangePassword: false,
    patientId: MEMBERS[userId]?.role === 'provider' ? null : PATIENT_ID,
    createdAt: toInstant('2027-02-20T09:00'),
    ...fields,
  },
});

export const buildPatient = ({ id = PATIENT_ID, ...fields } = {}) => ({
  [`patients/${id}`]: {
    userId: 'margaret',
    displayName: 'Margaret Ellison',
    studyId: 'BW-014',
    surgeryDate: '2027-02-23',
    knee: 'right',
    status: 'active',
    statusChangedAt: toInstant('2027-02-20T09:00'),
    enrolledAt: toInstant('2027-02-20T09:00'),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    providerUserIds: ['priya', 'tom'],
    familyUserIds: ['helen'],
    membersByUserId: MEMBERS,
    ...fields,
  },
});

export const buildSummary = ({ id = PATIENT_ID, ...fields } = {}) => ({
  [`patientSummaries/${id}`]: {
    providerUserIds: ['priya', 'tom'],
    lastDiaryDate: null,
    latestPain: null,
    unreviewedPainByDate: {},
    reviewedPainByDate: {},
    isDiaryMissed: false,
    activePlanVersion: 1,
    lastMessageAt: null,
    lastMessage: null,
    ...fields,
  },
});

const PRESCRIPTION = { sets: 3, reps: 10, holdSec: 5, timesPerDay: 2 };
const INSTRUCTIONS = 'Lie on your back.\nMove slowly.';

const toExerciseId = (name) => name.toLowerCase().replaceAll(' ', '-');

export const buildExercise = (name, fields) => ({
  [`exercises/${toExerciseId(name)}`]: {
    name,
    instructions: INSTRUCTIONS,
    videoKey: null,
    posterKey: null,
    durationSec: 6,
    defaultPrescription: PRESCRIPTION,
    isArchived: false,
    updatedAt: NOW,
    ...fields,
  },
});

/** 3 sets of 10, held for 5 s, twice a day. "Heel slides" has the id "heel-slides". */
export const buildPlanItem = (name, fields) => ({
  id: toExerciseId(name),
  exerciseId: toExerciseId(name),
  name,
  instructions: INSTRUCTIONS,
  ...PRESCRIPTION,
  note: null,
  ...fields,
});

export const buildPlan = ({ version = 1, createdAt = toInstant('2027-02-24T09:00'), ...fields } = {}) => ({
  [`${PATIENT_PATH}/plans/plan-${version}`]: {
    version,
    active: true,
    createdBy: 'priya',
    createdByName: 'Priya Nair',
    createdAt,
    syncedAt: createdAt,
    flexionGoalDeg: null,
    items: [buildPlanItem('Heel slides'), buildPlanItem('Quad sets')],
    ...fields,
  },
});

function buildRecordTimes(date) {
  const createdAt = toInstant(`${date}T09:00`);

  return {
    date,
    createdAt,
    updatedAt: createdAt,
    syncedAt: createdAt,
    utcOffsetMinutes: 0 - new Date(createdAt).getTimezoneOffset(),
  };
}

/** Saved at 09:00 on `date`. */
export const buildDiaryEntry = (date, fields) => ({
  [`${PATIENT_PATH}/diaryEntries/${date}`]: {
    ...buildRecordTimes(date),
    pain: 4,
    walkMinutes: 20,
    steps: null,
    functionScores: [2, 2, 2, 2, 2],
    functionTotal: 10,
    ...fields,
  },
});

export const buildExerciseLog = (date, fields) => ({
  [`${PATIENT_PATH}/exerciseLogs/${date}`]: {
    ...buildRecordTimes(date),
    doneItemIds: [],
    setsDoneByItemId: {},
    ...fields,
  },
});

export const BASE_DOCUMENTS = {
  ...buildUser('margaret'),
  ...buildUser('helen'),
  ...buildUser('priya'),
  ...buildUser('tom'),
  ...buildPatient(),
  ...buildSummary(),
  ...buildExercise('Heel slides'),
  ...buildExercise('Quad sets'),
  'settings/study': {
    name: 'Knee Recovery Study',
    defaultTimeZone: 'Europe/London',
    careTeamPhone: '020 7946 0123',
    emergencyPhone: '999',
    replyHours: 'Weekdays, 9:00 to 17:00',
  },
};
