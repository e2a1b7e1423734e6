import { createAccessRefusal } from '../shared/authorization.js';
import { getConsultationPath } from './build-consultation.js';

/** `filter` is [field, operator, value]. */
export const readConsultationsByStatus = (reader, status, filter) =>
  reader.readDocuments({ collection: 'consultations', where: [['status', '==', status], filter] });

/** Returns null for an unused id, and refuses the id of another patient's consultation. */
export async function readPatientConsultation(reader, consultationId, patientId) {
  const consultation = await reader.readDocument(getConsultationPath(consultationId));

  if (consultation && consultation.patientId !== patientId) {
    throw createAccessRefusal(`Consultation ${consultationId} does not belong to patient ${patientId}.`);
  }

  return consultation;
}
