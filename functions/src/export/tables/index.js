import { CALL_EVENTS_TABLE } from './call-events.js';
import { DIARY_ENTRIES_TABLE } from './diary-entries.js';
import { EXERCISE_LOGS_TABLE } from './exercise-logs.js';
import { MESSAGE_EVENTS_TABLE } from './message-events.js';
import { PARTICIPANTS_TABLE } from './participants.js';
import { PLAN_ITEMS_TABLE } from './plan-items.js';
import { ROM_READINGS_TABLE } from './rom-readings.js';

/** A table is { name, listRecords(patientData), columns }, and becomes one CSV file with a row for each record. */
export const TABLES = [
  PARTICIPANTS_TABLE,
  DIARY_ENTRIES_TABLE,
  EXERCISE_LOGS_TABLE,
  PLAN_ITEMS_TABLE,
  ROM_READINGS_TABLE,
  MESSAGE_EVENTS_TABLE,
  CALL_EVENTS_TABLE,
];
