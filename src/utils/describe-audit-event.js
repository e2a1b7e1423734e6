import { i18n } from '@/i18n';
import { formatDate } from '@/utils/format-dates';
import { formatTimeZone } from '@/utils/time-zones';

const formatFlag = (value) => i18n.t(value ? 'admin:audit.yes' : 'admin:audit.no');

const formatUserNames = (userIds, usersById) =>
  userIds.map((userId) => usersById[userId]?.displayName ?? i18n.t('admin:audit.unknownUser')).join(', ');

// The fields that an event shows, in order. Each has a label under "fields" in admin.json.
const FORMATTERS_BY_FIELD = {
  displayName: String,
  name: String,
  email: String,
  jobTitle: String,
  studyId: String,
  surgeryDate: (date) => formatDate(date, 'dayMonthYear'),
  knee: (knee) => i18n.t(`knees.${knee}`),
  status: (status) => i18n.t(`statuses.${status}`),
  providerUserIds: formatUserNames,
  timeZone: formatTimeZone,
  defaultTimeZone: formatTimeZone,
  careTeamPhone: String,
  emergencyPhone: String,
  replyHours: String,
  isActive: formatFlag,
  isAdmin: formatFlag,
  patientCount: String,
};

/** Returns the event as a sentence: "Tom Okafor enrolled Arthur Penhale". */
export const describeAuditEvent = ({ action, actorName, newValues, recordId, subjectName }) =>
  i18n.t([`admin:audit.actions.${action}`, 'admin:audit.unknownAction'], {
    actor: actorName ?? i18n.t('admin:audit.operator'),
    context: newValues.status,
    date: action === 'diaryEntryEdited' ? formatDate(recordId, 'dayMonthYear') : null,
    subject: subjectName,
  });

/** Returns [{ label, previousText, newText }]. A text is null where the field had no value. */
export function listAuditChanges({ newValues, previousValues }, usersById) {
  const formatField = (values, field) => {
    const value = values[field] ?? null;

    return value === null ? null : FORMATTERS_BY_FIELD[field](value, usersById);
  };

  return Object.keys(FORMATTERS_BY_FIELD)
    .filter((field) => field in newValues)
    .map((field) => ({
      label: i18n.t(`admin:fields.${field}`),
      previousText: formatField(previousValues, field),
      newText: formatField(newValues, field),
    }));
}
