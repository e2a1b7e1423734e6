import { logger } from 'firebase-functions/logger';
import { randomUUID } from 'node:crypto';

import { removeRevokedDevices, unregisterDevice } from '../../functions/src/notifications/devices';
import { pushNewMessage } from '../../functions/src/notifications/push-new-message';
import { pushNotification } from '../../functions/src/notifications/push-notification';
import { createStudy } from '../support/create-study';
import { registerTestDevice } from '../support/register-test-device';
import { expectRefusal } from '../support/server-helpers';
import { writeCareTeam } from '../support/write-care-team';

const { close, database, getContext, messaging } = createStudy();
let team;

beforeEach(async () => {
  team = await writeCareTeam(database);
});
afterEach(() => jest.restoreAllMocks());
afterAll(close);

const registerPhone = (user, fields) => registerTestDevice(getContext(user), fields);

const readDevice = ({ installationId }) => database.readDocument(`devices/${installationId}`);

const updatePatientUser = (fields) => database.updateDocument(`users/${team.patient.id}`, fields);

const sendMessage = (sender) =>
  pushNewMessage(getContext(), {
    params: { patientId: team.patientId },
    after: { senderId: sender.id, senderName: sender.displayName, kind: 'text', body: 'Is the wound still swollen?' },
  });

const pushCallNotification = (kind, consultationId = 'call-1') =>
  pushNotification(getContext(), { kind, consultationId, userIds: [team.patient.id] });

describe('registerDevice', () => {
  it('refuses an account that is not enrolled', () =>
    expectRefusal(registerPhone({ id: randomUUID() }), 'common.notAllowed'));

  it.each([{ isActive: false }, { mustChangePassword: true }])('refuses a user with %j', async (fields) => {
    await updatePatientUser(fields);

    await expectRefusal(registerPhone(team.patient), 'common.notAllowed');
  });

  it("refuses another user's id", () =>
    expectRefusal(registerPhone(team.family, { userId: team.patient.id }), 'common.notAllowed'));

  it.each([
    ['an installationId that is not a uuid', { installationId: 'phone/1' }],
    ['an empty token', { pushToken: '' }],
    ['a kind that has no switch', { disabledKinds: ['callCancelled'] }],
    ['31 local reminders', { localReminderConsultationIds: Array(31).fill('call-1') }],
  ])('refuses %s', (description, fields) => expectRefusal(registerPhone(team.patient, fields), 'common.invalidInput'));

  it.each(['installationId', 'pushToken'])('replaces the previous user of the same %s', async (field) => {
    const phone = await registerPhone(team.patient);

    await registerPhone(team.family, { [field]: phone[field] });
    await pushCallNotification('callScheduled');

    expect(await phone.readPushes()).toEqual([]);
  });
});

describe('unregisterDevice', () => {
  it('deletes the device for a caller who has signed out', async () => {
    const phone = await registerPhone(team.patient);

    await unregisterDevice(getContext(), phone);

    expect(await readDevice(phone)).toBeNull();
  });

  it.each(['installationId', 'userId'])('keeps the device when %s differs', async (field) => {
    const phone = await registerPhone(team.patient);

    await unregisterDevice(getContext(), { ...phone, [field]: randomUUID() });

    expect(await readDevice(phone)).not.toBeNull();
  });
});

describe('removeRevokedDevices', () => {
  const raiseEvent = (fields) =>
    removeRevokedDevices(getContext(), { params: { userId: team.patient.id }, after: { isActive: true, ...fields } });

  it.each([{ isActive: false }, { mustChangePassword: true }])(
    'deletes the devices of a user with %j',
    async (fields) => {
      const phone = await registerPhone(team.patient);

      await updatePatientUser(fields);
      await raiseEvent(fields);

      expect(await readDevice(phone)).toBeNull();
    },
  );

  it('ignores a late event for a user who has access again', async () => {
    const phone = await registerPhone(team.patient);

    await raiseEvent({ mustChangePassword: true });

    expect(await readDevice(phone)).not.toBeNull();
  });
});

describe('a new message', () => {
  it('is pushed to every device of the other members', async () => {
    const phones = [
      await registerPhone(team.family),
      await registerPhone(team.family),
      await registerPhone(team.provider),
    ];

    await sendMessage(team.patient);

    for (const { readPushes, userId } of phones) {
      expect(await readPushes()).toMatchObject([{ data: { kind: 'newMessage', patientId: team.patientId, userId } }]);
    }
  });

  it.each([
    ['its sender', 'patient'],
    ['an admin who is not assigned', 'admin'],
  ])('is not pushed to %s', async (description, member) => {
    const phone = await registerPhone(team[member]);

    await sendMessage(team.patient);

    expect(await phone.readPushes()).toEqual([]);
  });

  it('raises no error for an erased patient, so that its event is not retried', async () => {
    await database.deleteDocument(`patients/${team.patientId}`);

    await expect(sendMessage(team.patient)).resolves.toBeUndefined();
  });

  it('is pushed without its body or any name', async () => {
    const phone = await registerPhone(team.patient);

    await sendMessage(team.provider);

    const [push] = await phone.readPushes();

    expect(push.notification.title).toBe('You have a new message');
    expect(JSON.stringify(push)).not.toMatch(/wound|Priya|Margaret/);
  });
});

describe('pushNotification', () => {
  const failNextSend = (code) => jest.spyOn(messaging, 'send').mockRejectedValueOnce({ code });

  it.each([
    ['newMessage', ['callScheduled', 'callReminder']],
    ['callScheduled', ['newMessage', 'callReminder']],
    ['callReminder', ['newMessage', 'callScheduled']],
  ])('honours the %s switch', async (kind, expectedKinds) => {
    const phone = await registerPhone(team.patient, { disabledKinds: [kind] });

    await sendMessage(team.provider);
    await pushCallNotification('callScheduled');
    await pushCallNotification('callReminder');

    expect(await phone.readPushedKinds()).toEqual(expectedKinds);
  });

  it('skips only the call reminder that the device holds', async () => {
    const phone = await registerPhone(team.patient, { localReminderConsultationIds: ['call-1'] });

    await pushCallNotification('callReminder', 'call-1');
    await pushCallNotification('callReminder', 'call-2');

    expect(await phone.readPushes()).toMatchObject([{ data: { consultationId: 'call-2' } }]);
  });

  it('sends a cancellation as a silent push that wakes the app', async () => {
    const phone = await registerPhone(team.patient, { localReminderConsultationIds: ['call-1'] });

    await pushCallNotification('callCancelled');

    const [push] = await phone.readPushes();

    expect(push).not.toHaveProperty('notification');
    expect(push.apns.payload).toEqual({ aps: { contentAvailable: true } });
  });

  it.each(['messaging/registration-token-not-registered', 'messaging/invalid-registration-token'])(
    'deletes the device after %s',
    async (code) => {
      const phone = await registerPhone(team.patient);

      failNextSend(code);
      await pushCallNotification('callScheduled');

      expect(await readDevice(phone)).toBeNull();
    },
  );

  it('keeps a device that renewed its dead token during the send', async () => {
    const { installationId } = await registerPhone(team.patient);

    jest.spyOn(messaging, 'send').mockImplementationOnce(async () => {
      await registerPhone(team.patient, { installationId, pushToken: 'renewed-token' });
      throw Object.assign(new Error('Not registered'), { code: 'messaging/registration-token-not-registered' });
    });
    await pushCallNotification('callScheduled');

    expect(await readDevice({ installationId })).toMatchObject({ pushToken: 'renewed-token' });
  });

  it('keeps the device and logs a warning after a temporary failure', async () => {
    const phone = await registerPhone(team.patient);
    const warn = jest.spyOn(logger, 'warn').mockImplementation();

    failNextSend('messaging/server-unavailable');
    await pushCallNotification('callScheduled');

    expect(await readDevice(phone)).not.toBeNull();
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('messaging/server-unavailable'));
  });
});
