const getPatientPath = (patientId) => `patients/${patientId}`;

const createAssignedQuery = (collection, providerUserId) => ({
  collection,
  where: [['providerUserIds', 'array-contains', providerUserId]],
});

export const createPatientQuery = (patientId) => ({ document: getPatientPath(patientId) });

export const createAssignedPatientsQuery = (providerUserId) => createAssignedQuery('patients', providerUserId);

export const createSummariesQuery = (providerUserId) => createAssignedQuery('patientSummaries', providerUserId);

/** Returns null when the patient does not exist or the rules deny the read. */
export async function readPatient(firebase, patientId) {
  try {
    return await firebase.readDocument(getPatientPath(patientId));
  } catch (error) {
    if (error.code === 'permission-denied') {
      return null;
    }

    throw error;
  }
}

export const markPainReviewed = (firebase, input) => firebase.callFunction('markPainReviewed', input);
