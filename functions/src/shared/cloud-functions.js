// A handler is a plain function of (context, input). context is the entry point's dependencies plus `now`,
// so tests and the seed call handlers directly.
import { decodeSnapshot } from '@bendwell/domain/documents';
import { SECOND_MS } from '@bendwell/domain/time';
import { onDocumentCreated, onDocumentUpdated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { requireCurrentSession } from './authorization.js';

/** The handler's context also has callerId and signedInAt. The handler validates its input and checks the caller. */
export const createCallable = (dependencies, handler, options = {}) =>
  onCall(options, async ({ auth, data }) => {
    if (!auth) {
      throw new HttpsError('unauthenticated', 'The request has no valid ID token.');
    }

    const signedInAt = auth.token.auth_time * SECOND_MS;

    await requireCurrentSession(dependencies.database, auth.uid, signedInAt);

    return handler({ ...dependencies, callerId: auth.uid, signedInAt, now: Date.now() }, data);
  });

const decodeCreation = (snapshot) => ({ before: null, after: decodeSnapshot(snapshot) });

const decodeChange = ({ before, after }) => ({ before: decodeSnapshot(before), after: decodeSnapshot(after) });

const createEventListener = (dependencies, handler, decodeData) => (event) =>
  handler({ ...dependencies, now: Date.now() }, { params: event.params, ...decodeData(event.data) });

// A trigger's handler receives { params, before, after }. Events repeat, arrive out of order, and are retried
// after an error, so the handler must be idempotent, and must not throw for a document that no longer exists.

export const createCreateTrigger = (dependencies, document, handler) =>
  onDocumentCreated({ document, retry: true }, createEventListener(dependencies, handler, decodeCreation));

export const createUpdateTrigger = (dependencies, document, handler) =>
  onDocumentUpdated({ document, retry: true }, createEventListener(dependencies, handler, decodeChange));

export const createWriteTrigger = (dependencies, document, handler) =>
  onDocumentWritten({ document, retry: true }, createEventListener(dependencies, handler, decodeChange));

/** `schedule` is a cron expression or an interval such as "every 5 minutes". */
export const createSchedule = (dependencies, schedule, handler) =>
  onSchedule(schedule, ({ scheduleTime }) => handler({ ...dependencies, now: Date.parse(scheduleTime) }));
