import { canJoin, consultationReferenceSchema, getCompletionTime } from '@bendwell/domain/consultations';
import { SECOND_MS } from '@bendwell/domain/time';
import { createHmac } from 'node:crypto';

import { parseInput } from '../shared/parse-input.js';
import { createRefusal } from '../shared/refusals.js';
import { createNotOpenRefusal, requireCallMember } from './call-guards.js';

// A malformed address would make RTCPeerConnection throw on the phone.
const ICE_URL_PATTERN = /^(stun:[\w.-]+(:\d+)?|turns?:[\w.-]+(:\d+)?(\?transport=(udp|tcp))?)$/;

/** Follows the TURN REST API scheme, which coturn calls use-auth-secret: the username starts with its expiry. */
function buildIceServer({ TURN_SECRET, TURN_URLS = '' }, { expiresAt, userId }) {
  const urls = TURN_URLS.toLowerCase().match(/[^\s,]+/g);

  if (!TURN_SECRET || !urls?.every((url) => ICE_URL_PATTERN.test(url))) {
    const message = 'TURN_SECRET must be set, and TURN_URLS must list addresses such as turn:turn.example.org:3478.';

    throw createRefusal('failed-precondition', message, 'calls.notConfigured');
  }

  const username = `${Math.ceil(expiresAt / SECOND_MS)}:${userId}`;

  return {
    urls,
    username,
    credential: createHmac('sha1', TURN_SECRET).update(username).digest('base64'),
  };
}

/** Returns { iceServers, userId } to a member while Join is open. The credentials expire when Join closes. */
export async function getCallCredentials({ callerId, database, now, turnSettings }, input) {
  const { consultationId } = parseInput(consultationReferenceSchema, input);
  const { consultation } = await requireCallMember(database, callerId, consultationId);

  if (!canJoin(consultation, now)) {
    throw createNotOpenRefusal(consultation, now);
  }

  const iceServer = buildIceServer(turnSettings, { expiresAt: getCompletionTime(consultation), userId: callerId });

  return { iceServers: [iceServer], userId: callerId };
}
