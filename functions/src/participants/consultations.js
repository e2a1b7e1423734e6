const OPEN_STATUSES = ['requested', 'scheduled'];

export const readConsultations = (transaction, patientId) =>
  transaction.readDocuments({ collection: 'consultations', where: [['patientId', '==', patientId]] });

export const isConsultationOpen = (consultation) => OPEN_STATUSES.includes(consultation.status);

export const buildCancellation = ({ callerId, now }) => ({
  status: 'cancelled',
  cancelledBy: callerId,
  updatedAt: now,
});
