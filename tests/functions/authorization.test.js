import { SECOND_MS } from '@bendwell/domain/time';

import { createFunctions } from '../../functions/src/create-functions';
import { buildEnrolment, createStudy } from '../support/create-study';
import { expectRefusal } from '../support/server-helpers';
import { writeCareTeam } from '../support/write-care-team';

const ADMIN_CALLABLES = [
  'addProvider',
  'assignProviders',
  'enrolPatient',
  'exportStudy',
  'issueTemporaryPassword',
  'linkFamilyMember',
  'saveStudySettings',
  'setAdmin',
  'setPatientStatus',
  'setProviderActive',
  'unlinkFamilyMember',
  'updateFamilyMember',
  'updatePatient',
  'updateProvider',
];
const REVOCATION_TIME_SEC = 1_800_000_000;

const study = createStudy();
const cloudFunctions = createFunctions(study);
const callableNames = Object.keys(cloudFunctions).filter((name) => cloudFunctions[name].__endpoint.callableTrigger);
let callers;
let input;

beforeAll(async () => {
  const { admin, family, patient, patientId, provider } = await writeCareTeam(study.database);

  await study.database.updateDocument(`users/${admin.id}`, { isActive: false });
  await study.database.updateDocument(`users/${provider.id}`, { sessionsRevokedAt: REVOCATION_TIME_SEC * SECOND_MS });
  callers = { patient, family, provider, deactivatedAdmin: admin, unenrolled: { id: 'unenrolled' } };
  // Valid for every callable, so that only the caller can be the reason for a refusal.
  input = {
    ...buildEnrolment({ patientId, userId: provider.id, providerUserIds: [provider.id] }),
    careTeamPhone: '020 7946 0142',
    defaultTimeZone: 'Europe/London',
    emergencyPhone: '999',
    isActive: true,
    isAdmin: true,
    jobTitle: 'Nurse',
    name: 'Knee study',
    reason: 'Asked by phone',
    replyHours: 'Weekdays',
    status: 'withdrawn',
  };
});
afterAll(study.close);

describe.each(ADMIN_CALLABLES)('%s', (name) => {
  test.each(['patient', 'family', 'provider', 'deactivatedAdmin', 'unenrolled'])('refuses %s', async (caller) => {
    const auth = { uid: callers[caller].id, token: { role: 'provider', auth_time: REVOCATION_TIME_SEC } };

    await expectRefusal(cloudFunctions[name].run({ auth, data: input }), 'common.notAllowed');
  });
});

// A phone calls unregisterDevice after its session has ended.
describe.each(callableNames.filter((name) => name !== 'unregisterDevice'))('%s', (name) => {
  test('refuses a request with no ID token', async () => {
    await expect(cloudFunctions[name].run({ data: input })).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('refuses an ID token from before a new temporary password', async () => {
    const auth = { uid: callers.provider.id, token: { role: 'provider', auth_time: REVOCATION_TIME_SEC - 1 } };

    await expectRefusal(cloudFunctions[name].run({ auth, data: input }), 'auth.signInAgain');
  });
});
