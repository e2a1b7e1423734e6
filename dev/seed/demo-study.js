import { addDays, DAY_MS, getDateInTimeZone, getZonedMoment } from '@bendwell/domain/time';

import { PATIENTS, STAFF } from './people.js';

const STUDY_AGE_MS = 120 * DAY_MS;

function buildPatient(profile, { now, timeZone, today }) {
  const surgeryDate = addDays(today, -profile.currentDay);
  const providers = [STAFF.physiotherapist, STAFF.nurse, ...(profile.hasSurgeon ? [STAFF.surgeon] : [])];
  const getDate = (day) => addDays(surgeryDate, day);

  return {
    family: [],
    hasPlan: true,
    recentPain: [],
    ...profile,
    patientId: `patient-${profile.userId}`,
    providerUserIds: providers.map((provider) => provider.userId),
    surgeryDate,
    timeZone,
    getDate,
    /** Returns the instant of a local HH:mm time on a day since surgery, or `now` if that is still to come. */
    getPastInstant: (day, time) => Math.min(now, getZonedMoment(`${getDate(day)}T${time}`, timeZone).valueOf()),
  };
}

/** The study is in this computer's time zone, so that its "today" is the preview's. */
export function buildDemoStudy(now, profiles = PATIENTS) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const today = getDateInTimeZone(now, timeZone);

  return {
    adminId: STAFF.nurse.userId,
    startedAt: now - STUDY_AGE_MS,
    timeZone,
    patients: profiles.map((profile) => buildPatient(profile, { now, timeZone, today })),
  };
}
