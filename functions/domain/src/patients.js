export const KNEES = ['left', 'right', 'both'];

/** A withdrawn or completed patient and their family can read everything and record nothing. */
export const isReadOnly = (patient) => patient.status !== 'active';

export const getMemberUserIds = (patient) => [patient.userId, ...patient.familyUserIds, ...patient.providerUserIds];
