import { buildCallTimes } from '@bendwell/domain/consultations';

import { NOW, PATIENT_ID, TODAY, toInstant, USER_IDS } from './sample-study';

const buildConsultation = (id, fields) => ({
  [`consultations/${id}`]: {
    patientId: PATIENT_ID,
    memberUserIds: Object.values(USER_IDS),
    roomName: id,
    providerUserId: 'priya',
    reason: null,
    startAt: null,
    createdAt: NOW,
    closedAt: null,
    ...fields,
  },
});

/** A 30-minute call with Priya, at `time` (HH:mm) today. */
export const buildCall = (time, { id = 'call', ...fields } = {}) =>
  buildConsultation(id, { ...buildCallTimes(toInstant(`${TODAY}T${time}`), 30), status: 'scheduled', ...fields });

export const buildRequest = (fields) =>
  buildConsultation('request', {
    status: 'requested',
    preferredDate: '2027-03-22',
    window: 'morning',
    reason: 'My knee is stiff',
    ...fields,
  });
