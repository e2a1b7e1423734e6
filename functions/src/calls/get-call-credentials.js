import { canJoin, consultationReferenceSchema, getCompletionTime } from '@bendwell/domain/consultations';
import { SECOND_MS } from '@bendwell/domain/time';
import { createHmac } from 'node:crypto';

import { parseInput } from '../shared/parse-input.js';
import { requireSettings } from '../shared/require-settings.js';
import { createNotOpenRefusal, requireCallMember } from './call-guards.js';

// A malformed address would make RTCPeerConnection throw on the phone.
const ICE_URL_PATTERN = /^(stun:[\w.-]+(:\d+)?|turns?:[\w.-]+(:\d+)?(\?transport=(udp|tcp))?)$/;

function parseTurnSettings({ TURN_SECRET: secret, TURN_URLS = '' }) {
  const urls = TURN_URLS.toLowerCase().match(/[^\s,]+/g);

  requireSettings('calls.notConfigured', {
    TURN_URLS: urls?.every((url) => ICE_URL_PATTERN.test(url)),
    TURN_SECRET: secret,
  });

  return { secret, urls };
}

/** Follows the TURN REST API scheme, which coturn calls use-auth-secret: the username starts with its expiry. */
function buildIceServer(turnSettings, { expiresAt, userId }) {
  const { secret, urls } = parseTurnSettings(turnSettings);
  const username = `${Math.ceil(expiresAt / SECOND_MS)}:${userId}`;

  return {
    urls,
    username,
    credential: createHmac('sha1', secret).update(username).digest('base64'),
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
