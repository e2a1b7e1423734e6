import { IDLE_CALL_STATE } from '@/call/call-state';
import { AppError } from '@/errors/app-error';

import { createObservableValue } from './observable-value';
import { TestCard } from './test-card';

const SCENARIOS = {
  connected: { participantCount: 1, status: 'connected' },
  threePeople: { participantCount: 2, status: 'connected' },
  fourPeople: { participantCount: 3, status: 'connected' },
  waiting: { participantCount: 0, status: 'waiting' },
  connecting: { participantCount: 1, status: 'connecting' },
  reconnecting: { participantCount: 1, status: 'reconnecting' },
  failed: { participantCount: 0, status: 'failed' },
};

const readUserId = (firebase) =>
  new Promise((resolve) => {
    const unsubscribe = firebase.subscribeToUserId((userId) => {
      unsubscribe();
      resolve(userId);
    });
  });

/** Returns the call's members, its provider first. A member's stream is the name of their test card. */
async function readMembers(firebase, roomName) {
  const { memberUserIds, patientId, providerUserId } = await firebase.readDocument(`consultations/${roomName}`);
  const { membersByUserId } = await firebase.readDocument(`patients/${patientId}`);
  const ownUserId = await readUserId(firebase);

  return [...new Set([providerUserId, ...memberUserIds])].map((userId) => {
    const { role } = membersByUserId[userId];
    const isColleague = role === 'provider' && userId !== providerUserId;

    return { userId, isMuted: isColleague, isSelf: userId === ownUserId, stream: isColleague ? 'colleague' : role };
  });
}

function buildState({ isFrontCamera, isMuted, members }, { participantCount, status }) {
  if (!members) {
    return { ...IDLE_CALL_STATE, isMuted, status: 'connecting' };
  }

  const otherMembers = members.filter(({ isSelf }) => !isSelf).slice(0, participantCount);

  return {
    ...IDLE_CALL_STATE,
    isFrontCamera,
    isMuted,
    localStream: isFrontCamera ? members.find(({ isSelf }) => isSelf).stream : 'rearCamera',
    participants: otherMembers.map((member) => ({ ...member, status })),
    status,
  };
}

/** Shows a test card for each person, and connects to nobody. setScenario chooses who seems to be in the call. */
export function createFakeCallService({ firebase }) {
  const scenarioName = createObservableValue('connected');
  const state = createObservableValue(IDLE_CALL_STATE);
  let call = null;

  function endCall(finalState) {
    call = null;
    state.setValue({ ...IDLE_CALL_STATE, ...finalState });
  }

  function updateCall(changes) {
    const scenario = SCENARIOS[scenarioName.getValue()];

    if (call && scenario.status === 'failed') {
      endCall({
        status: 'failed',
        error: new AppError('timeout', 'Simulated failure', { reason: 'calls.unreachable' }),
      });
    } else if (call) {
      call = { ...call, ...changes };
      state.setValue(buildState(call, scenario));
    }
  }

  scenarioName.subscribe(() => updateCall());

  return {
    flipCamera: async () => updateCall({ isFrontCamera: !call.isFrontCamera }),

    async join(roomName) {
      call = { isFrontCamera: true, isMuted: false, roomName };
      updateCall();
      await readMembers(firebase, roomName).then(
        (members) => updateCall({ members }),
        (error) => call && endCall({ status: 'failed', error }),
      );
    },

    leave: () => endCall({ status: 'idle' }),
    mute: (isMuted) => updateCall({ isMuted }),
    ParticipantVideo: TestCard,

    subscribeToCallState(listener) {
      listener(state.getValue());

      return state.subscribe(listener);
    },

    /** Returns { roomName, isMuted, isFrontCamera }, or null while the camera and microphone are not in use. */
    getCall: () => call,
    getScenario: scenarioName.getValue,
    setScenario: scenarioName.setValue,
    subscribeToScenario: scenarioName.subscribe,
  };
}
