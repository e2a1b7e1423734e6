import { getMemberUserIds } from '@bendwell/domain/patients';

export const getConsultationPath = (consultationId) => `consultations/${consultationId}`;

/** Every consultation starts as a request. A provider's own booking is scheduled before it is first stored. */
export const buildConsultation = ({ callerId, now }, consultationId, patient) => ({
  id: consultationId,
  patientId: patient.id,
  memberUserIds: getMemberUserIds(patient),
  roomName: consultationId,
  status: 'requested',
  requestedBy: callerId,
  preferredDate: null,
  window: null,
  reason: null,
  providerUserId: null,
  startAt: null,
  durationMin: null,
  endAt: null,
  remindedAt: null,
  declineNote: null,
  cancelledBy: null,
  createdAt: now,
  updatedAt: now,
  closedAt: null,
});
