import { saveStudySettings } from '../../../functions/src/settings/save-study-settings.js';

// Both numbers are in Ofcom's range for fiction, so a tap on a developer's phone reaches nobody.
export const seedSettings = (context, { adminId, startedAt, timeZone }) =>
  saveStudySettings(
    { ...context, callerId: adminId, now: startedAt },
    {
      name: 'Bendwell Knee Recovery Study',
      defaultTimeZone: timeZone,
      careTeamPhone: '020 7946 0142',
      emergencyPhone: '020 7946 0999',
      replyHours: 'Monday to Friday, 9:00 to 17:00',
    },
  );
