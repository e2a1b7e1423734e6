import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { waitUntil } from '../../dev/runner/wait-until.mjs';
import { createCall } from './create-call.mjs';
import { openParticipant } from './open-participant.mjs';

const TRANSPORTS = process.env.TURN_URLS ? ['direct', 'relay'] : ['direct'];
const OPTIONS = { timeout: 120_000 };
const SAMPLE_DURATION_SEC = 2;
// Encoded silence decodes to an energy just above zero. One beep is thousands of times this.
const SILENCE_ENERGY = 1e-5;

const waitForState = (participant, predicate) =>
  waitUntil(async () => predicate(await participant.readState()), `the state ${predicate}`);

/** Returns what `receiver` decodes from `sender` during the next SAMPLE_DURATION_SEC of one connection. */
async function sampleReception(receiver, sender) {
  let first = null;
  let last = null;

  await waitUntil(async () => {
    last = await receiver.readReception(sender.userId);
    first = last && (first ?? last);

    return last && last.audioDurationSec - first.audioDurationSec >= SAMPLE_DURATION_SEC;
  }, `media from ${sender.userId} to ${receiver.userId}`);

  return {
    hasAudio: last.audioEnergy - first.audioEnergy > SILENCE_ENERGY,
    hasVideo: last.frameCount > first.frameCount,
    isRelayed: last.isRelayed,
  };
}

for (const transport of TRANSPORTS) {
  const fullReception = { hasAudio: true, hasVideo: true, isRelayed: transport === 'relay' };

  async function openCall(testContext) {
    const { roomName, users } = await createCall();
    const participants = await Promise.all(users.map((user) => openParticipant(testContext, user, transport)));

    return { participants, roomName, users };
  }

  async function assertFullReception(participants) {
    const pairs = participants.flatMap((receiver) =>
      participants.filter((sender) => sender !== receiver).map((sender) => [receiver, sender]),
    );
    const receptions = await Promise.all(pairs.map((pair) => sampleReception(...pair)));
    const states = await Promise.all(participants.map((participant) => participant.readState()));

    assert.deepEqual(
      receptions,
      pairs.map(() => fullReception),
    );
    assert.deepEqual(
      states.flatMap(({ faults }) => faults),
      [],
    );
  }

  async function startCall(testContext) {
    const call = await openCall(testContext);

    for (const participant of call.participants) {
      await participant.join(call.roomName);
      await waitForState(participant, ({ status }) => status !== 'connecting');
    }

    return call;
  }

  describe(`${transport} connections`, () => {
    test('three participants who join in turn each see and hear the other two', OPTIONS, async (testContext) => {
      const { participants } = await startCall(testContext);

      await assertFullReception(participants);
    });

    test('three participants who join at the same moment all connect', OPTIONS, async (testContext) => {
      const { participants, roomName } = await openCall(testContext);

      await Promise.all(participants.map((participant) => participant.join(roomName)));

      await assertFullReception(participants);
    });

    test('a muted participant is seen but not heard until they unmute', OPTIONS, async (testContext) => {
      const { participants } = await startCall(testContext);
      const [patient, family] = participants;

      await patient.mute(true);
      await waitForState(family, ({ mutedUserIds }) => mutedUserIds.includes(patient.userId));
      // The first sample can hold sound that was already on its way.
      await sampleReception(family, patient);
      assert.deepEqual(await sampleReception(family, patient), { ...fullReception, hasAudio: false });

      await patient.mute(false);
      await assertFullReception(participants);
    });

    test('a participant whose app is killed rejoins', OPTIONS, async (testContext) => {
      const { participants, roomName, users } = await startCall(testContext);
      const [patient, ...others] = participants;
      const restartedPatient = await openParticipant(testContext, users[0], transport);

      await patient.close();
      await restartedPatient.join(roomName);
      await waitForState(restartedPatient, ({ status }) => status === 'connected');

      await assertFullReception([restartedPatient, ...others]);
    });

    test('a connection that drops is restored without rejoining', OPTIONS, async (testContext) => {
      const { participants, roomName } = await openCall(testContext);
      const [patient, , provider] = participants;

      await Promise.all([patient.join(roomName), provider.join(roomName)]);
      await waitForState(patient, ({ status }) => status === 'connected');
      await provider.cutConnections();
      await waitForState(patient, ({ status }) => status === 'reconnecting');
      await waitForState(patient, ({ status }) => status === 'connected');

      await assertFullReception([patient, provider]);
    });

    test('leaving frees the devices, and the others carry on', OPTIONS, async (testContext) => {
      const { participants } = await startCall(testContext);
      const [patient, family, provider] = participants;

      await family.leave();
      await waitForState(patient, ({ userIds }) => !userIds.includes(family.userId));

      const { liveStreamCount, openConnectionCount } = await family.readState();

      assert.deepEqual({ liveStreamCount, openConnectionCount }, { liveStreamCount: 0, openConnectionCount: 0 });
      await assertFullReception([patient, provider]);
    });
  });
}
