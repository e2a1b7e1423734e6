import { canJoin, consultationReferenceSchema, getCompletionTime } from '@bendwell/domain/consultations';
import { SECOND_MS } from '@bendwell/domain/time';
import { createHmac } from 'node:crypto';

import { parseInput } from '../shared/parse-input.js';
import { createRefusal } from '../shared/refusals.js';
import { createNotOpenRefusal, requireCallMember } from './call-guards.js';

/** Follows the TURN REST API scheme, which coturn calls use-auth-secret: the username starts with its expiry. */
function buildIceServer({ TURN_SECRET, TURN_URLS }, { expiresAt, userId }) {
  if (!TURN_SECRET || !TURN_URLS) {
    throw createRefusal('failed-precondition', 'TURN_URLS and TURN_SECRET must both be set.', 'calls.notConfigured');
  }

  const username = `${Math.ceil(expiresAt / SECOND_MS)}:${userId}`;

  return {
    urls: TURN_URLS.split(/[\s,]+/).filter(Boolean),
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
