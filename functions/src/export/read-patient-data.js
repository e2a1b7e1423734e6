import { readConsultations } from '../participants/consultations.js';

/** Reads each of a patient's exported documents once. Every list is in time order. */
export async function readPatientData(database, patient) {
  const readCollection = (name, sortField) =>
    database.readDocuments({ collection: `patients/${patient.id}/${name}`, orderBy: [[sortField, 'asc']] });

  const [consultations, diaryEntries, exerciseLogs, messages, plans, romReadings] = await Promise.all([
    readConsultations(database, patient.id),
    readCollection('diaryEntries', 'date'),
    readCollection('exerciseLogs', 'date'),
    readCollection('messages', 'sentAt'),
    readCollection('plans', 'version'),
    readCollection('romReadings', 'takenAt'),
  ]);

  consultations.sort((first, second) => first.createdAt - second.createdAt);

  return { consultations, diaryEntries, exerciseLogs, messages, patient, plans, romReadings };
}
