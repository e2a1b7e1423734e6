import { buildTransition, canTransition } from '@bendwell/domain/consultations';

export const readConsultations = (transaction, patientId) =>
  transaction.readDocuments({ collection: 'consultations', where: [['patientId', '==', patientId]] });

export const isConsultationOpen = (consultation) => canTransition(consultation, 'cancel');

export const buildCancellation = ({ callerId, now }) => ({ ...buildTransition('cancel', now), cancelledBy: callerId });
