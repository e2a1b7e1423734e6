import { createFunctions } from '../../functions/src/create-functions';
import { buildEnrolment, createStudy } from '../support/create-study';
import { expectRefusal } from '../support/server-helpers';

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
  'updatePatient',
  'updateProvider',
];

const study = createStudy();
const cloudFunctions = createFunctions(study);
let callers;
let input;

beforeAll(async () => {
  const { admin, family, patient, patientId, provider } = await study.createCareTeam();

  await study.database.updateDocument(`users/${admin.id}`, { isActive: false });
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
    const auth = { uid: callers[caller].id, token: { role: 'provider' } };

    await expectRefusal(cloudFunctions[name].run({ auth, data: input }), 'common.notAllowed');
  });

  test('refuses a request with no ID token', async () => {
    await expect(async () => cloudFunctions[name].run({ data: input })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});
