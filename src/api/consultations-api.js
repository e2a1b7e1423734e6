import { OPEN_STATUSES } from '@bendwell/domain/consultations';

export const createOpenConsultationsQuery = (userId) => ({
  collection: 'consultations',
  where: [
    ['memberUserIds', 'array-contains', userId],
    ['status', 'in', OPEN_STATUSES],
  ],
});

export const createClosedConsultationsQuery = ({ limit, patientId, userId }) => ({
  collection: 'consultations',
  where: [
    ['memberUserIds', 'array-contains', userId],
    ['patientId', '==', patientId],
    ['closedAt', '>', 0],
  ],
  orderBy: [['closedAt', 'desc']],
  limit,
});

export const requestConsultation = (firebase, input) => firebase.callFunction('requestConsultation', input);

export const scheduleConsultation = (firebase, input) => firebase.callFunction('scheduleConsultation', input);

export const declineConsultation = (firebase, input) => firebase.callFunction('declineConsultation', input);

export const cancelConsultation = (firebase, consultationId) =>
  firebase.callFunction('cancelConsultation', { consultationId });

export const completeConsultation = (firebase, consultationId) =>
  firebase.callFunction('completeConsultation', { consultationId });
