import { i18n } from '@/i18n';
import { getFirstName } from '@/utils/names';

/** Returns "Priya", "Priya and Tom" or "Priya, Tom and Helen". Hermes has no Intl.ListFormat. */
export const formatNameList = (names) =>
  names.length > 1
    ? i18n.t('messages:nameList', { names: names.slice(0, -1).join(', '), lastName: names.at(-1) })
    : names.join('');

export const describeRole = ({ jobTitle, role }) => jobTitle ?? i18n.t(`roles.${role}`);

/** Names everyone but `user` who can read the patient's thread: "With your care team and Helen (family)". */
export function describeAudience(patient, user) {
  const getName = (userId) => getFirstName(patient.membersByUserId[userId].displayName);
  const patientNames = user.role === 'patient' ? [] : [getFirstName(patient.displayName)];
  const careTeam = i18n.t('messages:audience.careTeam', { context: user.role });
  const familyNames = patient.familyUserIds
    .filter((userId) => userId !== user.id)
    .map((userId) => i18n.t('messages:audience.family', { name: getName(userId) }));

  return i18n.t('messages:audience.summary', { names: formatNameList([...patientNames, careTeam, ...familyNames]) });
}
