// A column is { name, label, getValue(record, patient) } with an optional note, and one of these to give its type:
// `range` for an integer, `choices` for labels by code, or isYesNo. A column with none of them is text.
// A null value is exported as blank. REDCap needs each name to be unique across all tables.
import { countDaysBetween, getDateInTimeZone } from '@bendwell/domain/time';

export const RECORD_ID_COLUMN = {
  name: 'record_id',
  label: 'Study ID',
  getValue: (record, patient) => patient.studyId,
};

export const getField = (fieldName) => (record) => record[fieldName];

/** getDate(record, patient) returns a date, or null. */
export const createDateDayColumn = (name, label, getDate) => ({
  name,
  label,
  note: 'Days since surgery. The day of surgery is 0.',
  range: {},
  getValue(record, patient) {
    const date = getDate(record, patient);

    return date ? countDaysBetween(patient.surgeryDate, date) : null;
  },
});

/** getInstant(record) returns an instant, or null. Its day is taken in the patient's time zone. */
export const createInstantDayColumn = (name, label, getInstant) =>
  createDateDayColumn(name, label, (record, patient) => {
    const instant = getInstant(record);

    return instant ? getDateInTimeZone(instant, patient.timeZone) : null;
  });
