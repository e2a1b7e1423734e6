export const MAX_PARTICIPANT_COUNT = 4;

/**
 * What a CallService reports. `status` is idle, connecting, waiting, connected, reconnecting or failed.
 * `participants` are the other people: [{ userId, isMuted, status, stream }].
 */
export const IDLE_CALL_STATE = {
  status: 'idle',
  error: null,
  isMuted: false,
  isFrontCamera: true,
  localStream: null,
  participants: [],
};

const STATUS_PRECEDENCE = ['connected', 'reconnecting', 'connecting', 'failed'];

/** A call has the status of its best connection, and is waiting while nobody else is in it. */
export const getCallStatus = (participants) =>
  STATUS_PRECEDENCE.find((status) => participants.some((participant) => participant.status === status)) ?? 'waiting';
