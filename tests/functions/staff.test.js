import { saveStudySettings } from '../../functions/src/settings/save-study-settings';
import { addProvider } from '../../functions/src/staff/add-provider';
import { setAdmin } from '../../functions/src/staff/set-admin';
import { setProviderActive } from '../../functions/src/staff/set-provider-active';
import { updateProvider } from '../../functions/src/staff/update-provider';
import { createEmail, createStudy } from '../support/create-study';
import { expectRefusal, readAuditEvents, writeConsultation } from '../support/server-helpers';

let admin;
let provider;
let study;

beforeEach(async () => {
  study = createStudy();
  admin = await study.createAdmin();
  provider = await study.createProvider();
});
afterEach(() => study.close());

const callAs = (caller, handler, input) => handler(study.getContext(caller), { reason: 'Rota change', ...input });

const readUser = (userId) => study.database.readDocument(`users/${userId}`);

test('a new provider has a job title and is not an admin', async () => {
  await callAs(admin, addProvider, {
    userId: 'fiona',
    displayName: 'Fiona Marsh',
    email: createEmail(),
    jobTitle: 'Surgeon',
    isAdmin: true,
  });

  expect(await readUser('fiona')).toMatchObject({ role: 'provider', jobTitle: 'Surgeon', isAdmin: false });
});

test("a corrected job title reaches the provider's patients", async () => {
  const { patientId } = await study.createCareTeam({ admin, provider });

  await callAs(admin, updateProvider, { ...provider, userId: provider.id, jobTitle: 'Lead physiotherapist' });

  const { membersByUserId } = await study.database.readDocument(`patients/${patientId}`);

  expect(membersByUserId[provider.id].jobTitle).toBe('Lead physiotherapist');
});

describe('admin flag', () => {
  test('a revoked admin is refused at once', async () => {
    await callAs(admin, setAdmin, { userId: provider.id, isAdmin: true });
    await callAs(provider, setAdmin, { userId: admin.id, isAdmin: false });

    await expectRefusal(callAs(admin, setAdmin, { userId: admin.id, isAdmin: true }), 'common.notAllowed');
  });

  test('the last admin cannot be revoked', async () => {
    await expectRefusal(callAs(admin, setAdmin, { userId: admin.id, isAdmin: false }), 'admin.lastAdmin');
  });

  test('two admins who resign at once leave one', async () => {
    await callAs(admin, setAdmin, { userId: provider.id, isAdmin: true });

    await Promise.allSettled(
      [admin, provider].map((user) => callAs(user, setAdmin, { userId: user.id, isAdmin: false })),
    );

    expect([await readUser(admin.id), await readUser(provider.id)].filter((user) => user.isAdmin)).toHaveLength(1);
  });
});

describe('deactivation', () => {
  const setActive = (user, isActive) => callAs(admin, setProviderActive, { userId: user.id, isActive });

  test('is refused for the last admin', async () => {
    await expectRefusal(setActive(admin, false), 'admin.lastAdmin');
  });

  test("is refused for a patient's last provider, and names the patient", async () => {
    await study.createCareTeam({ admin, provider });

    await expectRefusal(setActive(provider, false), 'admin.lastProvider', { patientNames: 'Margaret Ellison' });
  });

  test("ends the provider's assignments and open calls", async () => {
    const team = await study.createCareTeam({ admin, provider, providerUserIds: [provider.id, admin.id] });
    const callPath = await writeConsultation(study.database, team);

    await setActive(provider, false);

    expect(await study.database.readDocument(`patients/${team.patientId}`)).toMatchObject({
      providerUserIds: [admin.id],
    });
    expect(await study.database.readDocument(callPath)).toMatchObject({ status: 'cancelled', cancelledBy: admin.id });
  });

  test('can be undone, without restoring the admin flag', async () => {
    const otherAdmin = await study.createAdmin();

    await setActive(otherAdmin, false);
    await setActive(otherAdmin, true);

    expect(await readUser(otherAdmin.id)).toMatchObject({ isActive: true, isAdmin: false });
  });
});

describe('study settings', () => {
  const settings = {
    name: 'Knee study',
    defaultTimeZone: 'Europe/London',
    careTeamPhone: '+44 (0)20 7946-0142',
    emergencyPhone: '999',
    replyHours: 'Weekdays',
  };

  test('the audit trail has only the values that changed', async () => {
    await callAs(admin, saveStudySettings, settings);
    await callAs(admin, saveStudySettings, { ...settings, emergencyPhone: ' 112 ' });

    expect(await readAuditEvents(study.database, 'settingsChanged', null)).toContainEqual(
      expect.objectContaining({ previousValues: { emergencyPhone: '999' }, newValues: { emergencyPhone: '112' } }),
    );
  });

  test('a phone number that cannot be dialled is refused', async () => {
    await expectRefusal(
      callAs(admin, saveStudySettings, { ...settings, careTeamPhone: 'ask reception' }),
      'admin.invalidPhone',
    );
  });
});
