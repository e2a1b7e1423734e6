import { isReadOnly } from '@bendwell/domain/patients';

import { createInstantDayColumn, getField } from '../columns.js';

const getExitInstant = (patient) => (isReadOnly(patient) ? patient.statusChangedAt : null);

export const PARTICIPANTS_TABLE = {
  name: 'participants',
  listRecords: ({ patient }) => [patient],
  columns: [
    {
      name: 'knee',
      label: 'Operated knee',
      choices: { left: 'Left', right: 'Right', both: 'Both' },
      getValue: getField('knee'),
    },
    {
      name: 'status',
      label: 'Status at export',
      choices: { active: 'Active', withdrawn: 'Withdrawn', completed: 'Completed' },
      getValue: getField('status'),
    },
    createInstantDayColumn('enrolment_day', 'Day of enrolment', getField('enrolledAt')),
    createInstantDayColumn('exit_day', 'Day of withdrawal or completion', getExitInstant),
    {
      name: 'family_count',
      label: 'Family members linked at export',
      range: { min: 0 },
      getValue: (patient) => patient.familyUserIds.length,
    },
  ],
};
