import { DAY_MS } from '@bendwell/domain/time';
import { randomUUID } from 'node:crypto';

import { assignProviders } from '../../functions/src/participants/assign-providers';
import { linkFamilyMember } from '../../functions/src/participants/link-family-member';
import { setPatientStatus } from '../../functions/src/participants/set-patient-status';
import { unlinkFamilyMember } from '../../functions/src/participants/unlink-family-member';
import { updateFamilyMember } from '../../functions/src/participants/update-family-member';
import { updatePatient } from '../../functions/src/participants/update-patient';
import { createEmail, createStudy } from '../support/create-study';
import { expectRefusal, readAuditEvents, writeConsultation } from '../support/server-helpers';
import { writeCareTeam } from '../support/write-care-team';

const { auth, close, createCareTeam, createProvider, database, getContext } = createStudy();
const reason = 'Asked by phone';
let team;

beforeEach(async () => {
  team = await writeCareTeam(database);
});
afterAll(close);

const callAsAdmin = (handler, input) =>
  handler(getContext(team.admin), { patientId: team.patientId, reason, ...input });

const createSignIn = ({ email, id }) => auth.createUser({ email, uid: id });

const readPatient = () => database.readDocument(`patients/${team.patientId}`);

const readSummary = () => database.readDocument(`patientSummaries/${team.patientId}`);

describe('family', () => {
  test('a linked member joins the patient and their calls', async () => {
    const callPath = await writeConsultation(database, team);
    const userId = randomUUID();

    await callAsAdmin(linkFamilyMember, { userId, displayName: 'Peter Ellison', email: createEmail() });

    expect((await readPatient()).familyUserIds).toEqual([team.family.id, userId]);
    expect((await database.readDocument(callPath)).memberUserIds).toContain(userId);
  });

  test('an unlinked member leaves the patient and their calls', async () => {
    const callPath = await writeConsultation(database, team);

    await callAsAdmin(unlinkFamilyMember, { userId: team.family.id });

    expect((await readPatient()).membersByUserId).not.toHaveProperty(team.family.id);
    expect(await database.readDocument(callPath)).toMatchObject({
      status: 'scheduled',
      memberUserIds: [team.patient.id, team.provider.id],
    });
  });

  test("an unlinked member's e-mail address can be linked again", async () => {
    const userId = randomUUID();

    await createSignIn(team.family);
    await callAsAdmin(unlinkFamilyMember, { userId: team.family.id });
    await callAsAdmin(linkFamilyMember, { ...team.family, userId });

    expect((await readPatient()).familyUserIds).toEqual([userId]);
  });

  test('a repeated unlink is audited once', async () => {
    await callAsAdmin(unlinkFamilyMember, { userId: team.family.id });
    await callAsAdmin(unlinkFamilyMember, { userId: team.family.id });

    expect(await readAuditEvents(database, 'familyMemberUnlinked', team.family.id)).toHaveLength(1);
  });

  test("unlinking cannot delete the patient's own account", async () => {
    await expectRefusal(callAsAdmin(unlinkFamilyMember, { userId: team.patient.id }), 'common.notFound');
  });
});

describe('updateFamilyMember', () => {
  const correctDetails = (fields) =>
    callAsAdmin(updateFamilyMember, { ...team.family, userId: team.family.id, ...fields });

  test("a corrected name reaches the patient's member list", async () => {
    await correctDetails({ displayName: 'Helena Ellison' });

    expect((await readPatient()).membersByUserId[team.family.id].displayName).toBe('Helena Ellison');
  });

  test('moves the sign-in to a corrected e-mail address', async () => {
    const email = createEmail();

    await createSignIn(team.family);
    await correctDetails({ email });

    expect((await auth.getUserByEmail(email)).uid).toBe(team.family.id);
  });

  test("cannot change the patient's own account", async () => {
    await expectRefusal(correctDetails({ userId: team.patient.id }), 'common.notFound');
  });
});

describe('assignProviders', () => {
  test('rewrites the patient and the summary together', async () => {
    const providerUserIds = [(await createProvider()).id];

    await callAsAdmin(assignProviders, { providerUserIds });

    expect([await readPatient(), await readSummary()]).toMatchObject([{ providerUserIds }, { providerUserIds }]);
  });

  test.each([
    [{ status: 'scheduled' }, 'cancelled'],
    [{ status: 'completed' }, 'completed'],
    [{ status: 'requested', providerUserId: null }, 'requested'],
  ])('removing the provider leaves a call with %j as %s', async (fields, expectedStatus) => {
    const callPath = await writeConsultation(database, team, fields);

    await callAsAdmin(assignProviders, { providerUserIds: [team.admin.id] });

    expect(await database.readDocument(callPath)).toMatchObject({
      status: expectedStatus,
      memberUserIds: [team.patient.id, team.family.id, team.admin.id],
    });
  });

  test("cannot remove a patient's last provider", async () => {
    await expectRefusal(callAsAdmin(assignProviders, { providerUserIds: [] }), 'admin.providerRequired');
  });

  test('cannot assign a family member', async () => {
    await expectRefusal(
      callAsAdmin(assignProviders, { providerUserIds: [team.family.id] }),
      'admin.providerUnavailable',
    );
  });
});

describe('setPatientStatus', () => {
  test('is audited once, with who, why, and the previous and new values', async () => {
    await callAsAdmin(setPatientStatus, { status: 'withdrawn' });
    await callAsAdmin(setPatientStatus, { status: 'withdrawn' });

    expect(await readAuditEvents(database, 'patientStatusChanged', team.patient.id)).toMatchObject([
      { actorName: 'Tom Okafor', reason, previousValues: { status: 'active' }, newValues: { status: 'withdrawn' } },
    ]);
  });

  test('needs a reason', async () => {
    await expectRefusal(callAsAdmin(setPatientStatus, { status: 'withdrawn', reason: ' ' }), 'common.invalidInput');
  });

  test.each(['requested', 'scheduled'])('withdrawal cancels a %s call', async (status) => {
    const callPath = await writeConsultation(database, team, { status });

    await callAsAdmin(setPatientStatus, { status: 'withdrawn' });

    expect(await database.readDocument(callPath)).toMatchObject({ status: 'cancelled', cancelledBy: team.admin.id });
  });

  test('completion clears the flags', async () => {
    await database.updateDocument(`patientSummaries/${team.patientId}`, {
      isDiaryMissed: true,
      unreviewedPainByDate: { '2026-03-01': 8 },
    });

    await callAsAdmin(setPatientStatus, { status: 'completed' });

    expect(await readSummary()).toEqual(expect.objectContaining({ isDiaryMissed: false, unreviewedPainByDate: {} }));
  });

  test('reactivation flags pain that nobody reviewed', async () => {
    await database.writeDocument(`patients/${team.patientId}/diaryEntries/2026-03-01`, { date: '2026-03-01', pain: 8 });
    await callAsAdmin(setPatientStatus, { status: 'withdrawn' });

    await callAsAdmin(setPatientStatus, { status: 'active' });

    expect((await readSummary()).unreviewedPainByDate).toEqual({ '2026-03-01': 8 });
  });
});

describe('updatePatient', () => {
  const correctDetails = async (fields) =>
    callAsAdmin(updatePatient, { ...(await readPatient()), email: team.patient.email, ...fields });

  test('corrects every copy of the name', async () => {
    const displayName = 'Margaret Allison';

    await correctDetails({ displayName });

    expect(await readPatient()).toMatchObject({ displayName, membersByUserId: { [team.patient.id]: { displayName } } });
    expect(await database.readDocument(`users/${team.patient.id}`)).toMatchObject({ displayName });
  });

  test('moves the sign-in to a corrected e-mail address', async () => {
    const email = createEmail();

    await createSignIn(team.patient);
    await correctDetails({ email });

    expect((await auth.getUserByEmail(email)).uid).toBe(team.patient.id);
  });

  test('releases a corrected study ID', async () => {
    await correctDetails({ studyId: 'BW-MISTYPED' });
    await correctDetails({ studyId: 'BW-CORRECTED' });

    await expect(createCareTeam({ studyId: 'BW-MISTYPED' })).resolves.toMatchObject({ studyId: 'BW-MISTYPED' });
  });

  test("refuses another patient's study ID", async () => {
    const { studyId } = await createCareTeam();

    await expectRefusal(correctDetails({ studyId }), 'admin.studyIdInUse');
  });

  test("refuses another user's e-mail address", async () => {
    await expectRefusal(correctDetails({ email: team.family.email }), 'admin.emailInUse');
  });

  test('a postponed surgery clears the missed-diary flag', async () => {
    await database.updateDocument(`patients/${team.patientId}`, { enrolledAt: Date.now() - 20 * DAY_MS });
    await database.updateDocument(`patientSummaries/${team.patientId}`, { isDiaryMissed: true });

    await correctDetails({ surgeryDate: '2099-01-01' });

    expect((await readSummary()).isDiaryMissed).toBe(false);
  });
});
