import { i18n } from '@/i18n';
import { formatDate } from '@/utils/format-dates';
import { formatShortPrescription } from '@/utils/format-prescription';
import { formatTimeZone } from '@/utils/time-zones';

const formatFlag = (value) => i18n.t(value ? 'admin:audit.yes' : 'admin:audit.no');

const formatUserNames = (userIds, { usersById }) =>
  userIds.map((userId) => usersById[userId]?.displayName ?? i18n.t('admin:audit.unknownUser')).join(', ');

const formatFile = (key, { isPrevious }) => i18n.t(isPrevious ? 'admin:audit.previousFile' : 'admin:audit.newFile');

function formatChangedLines(text, { otherValue }) {
  const otherLines = new Set(otherValue?.split('\n'));

  return (
    text
      .split('\n')
      .filter((line) => line && !otherLines.has(line))
      .join('\n') || null
  );
}

// The fields that an event shows, in order. Each has a label under "fields" in admin.json.
// A formatter takes (value, { isPrevious, otherValue, usersById }), where otherValue is the other side of the change.
const FORMATTERS_BY_FIELD = {
  displayName: String,
  name: String,
  email: String,
  jobTitle: String,
  studyId: String,
  surgeryDate: (date) => formatDate(date, 'dayShortMonthYear'),
  knee: (knee) => i18n.t(`knees.${knee}`),
  status: (status) => i18n.t(`statuses.${status}`),
  timeZone: formatTimeZone,
  providerUserIds: formatUserNames,
  defaultTimeZone: formatTimeZone,
  careTeamPhone: String,
  emergencyPhone: String,
  replyHours: String,
  isActive: formatFlag,
  isAdmin: formatFlag,
  patientCount: String,
  title: String,
  topic: String,
  kind: (kind) => i18n.t(`library:kinds.${kind}`),
  audience: (audience) => i18n.t(`library:audiences.${audience}`),
  defaultPrescription: formatShortPrescription,
  instructions: formatChangedLines,
  body: formatChangedLines,
  mediaKey: formatFile,
  videoKey: formatFile,
  posterKey: formatFile,
};

/** Returns the event as a sentence: "Tom Okafor enrolled Arthur Penhale". `patient` is the one that it concerns, or null. */
export const describeAuditEvent = ({ action, actorName, newValues, recordId, subjectName }, patient) =>
  i18n.t([`admin:audit.actions.${action}`, 'admin:audit.unknownAction'], {
    actor: actorName ?? i18n.t('admin:audit.operator'),
    context: newValues.status,
    date: action === 'diaryEntryEdited' ? formatDate(recordId, 'dayMonthYear') : null,
    patient: patient?.displayName ?? i18n.t('admin:audit.unknownPatient'),
    subject: subjectName,
  });

/** Returns [{ label, previousText, newText }]. previousText is null where the field had no value. */
export function listAuditChanges({ action, newValues, previousValues }, usersById) {
  function formatField(field, isPrevious) {
    const [values, otherValues] = isPrevious ? [previousValues, newValues] : [newValues, previousValues];
    const value = values[field] ?? null;
    const context = { isPrevious, otherValue: otherValues[field], usersById };

    return value === null ? null : FORMATTERS_BY_FIELD[field](value, context);
  }

  return Object.keys(FORMATTERS_BY_FIELD)
    .filter((field) => field in newValues)
    .map((field) => ({
      label: i18n.t(`admin:fields.${field}`, { context: action }),
      previousText: formatField(field, true),
      newText: formatField(field, false) ?? i18n.t('admin:audit.none'),
    }));
}
