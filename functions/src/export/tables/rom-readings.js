import { getDateInTimeZone, MINUTE_MS } from '@bendwell/domain/time';

import { createDateDayColumn, getField } from '../columns.js';

const getPhoneDate = ({ takenAt, utcOffsetMinutes }) =>
  getDateInTimeZone(takenAt + utcOffsetMinutes * MINUTE_MS, 'UTC');

export const ROM_READINGS_TABLE = {
  name: 'rom_readings',
  listRecords: getField('romReadings'),
  columns: [
    createDateDayColumn('rom_day', 'Day of the reading', getPhoneDate),
    { name: 'rom_knee', label: 'Knee measured', choices: { left: 'Left', right: 'Right' }, getValue: getField('knee') },
    {
      name: 'rom_motion',
      label: 'Motion',
      choices: { flexion: 'Flexion', extension: 'Extension' },
      getValue: getField('motion'),
    },
    {
      name: 'rom_angle_deg',
      label: 'Angle in degrees',
      note: 'Flexion is the arc from the straightest position. Positive extension is short of straight.',
      range: { min: -20, max: 150 },
      getValue: getField('angleDeg'),
    },
    {
      name: 'rom_discarded',
      label: 'Discarded by the patient',
      isYesNo: true,
      getValue: (reading) => reading.discardedAt !== null,
    },
  ],
};
