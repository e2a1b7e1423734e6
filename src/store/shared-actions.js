import { createAction } from '@reduxjs/toolkit';

/** Resets every account slice. The payload is the reason to show on the sign-in screen, or null. */
export const sessionEnded = createAction('session/ended');

/** The payload lists the patient ids whose cached records must be deleted. */
export const patientCachesRemoved = createAction('patients/cachesRemoved');
