import { createInstantDayColumn, getField } from '../columns.js';

const STATUS_CHOICES = {
  requested: 'Requested',
  scheduled: 'Scheduled',
  declined: 'Declined',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const CALL_EVENTS_TABLE = {
  name: 'call_events',
  listRecords: getField('consultations'),
  columns: [
    createInstantDayColumn('call_created_day', 'Day of the request or booking', getField('createdAt')),
    createInstantDayColumn('call_day', 'Day of the scheduled start', getField('startAt')),
    {
      name: 'call_requested_by',
      label: 'Who asked for the call',
      choices: { patient: 'Patient', provider: 'Provider' },
      getValue: (consultation, patient) => (consultation.requestedBy === patient.userId ? 'patient' : 'provider'),
    },
    {
      name: 'call_status',
      label: 'Status at export',
      note: 'A scheduled call also completes when its time passes, whether or not anyone joined.',
      choices: STATUS_CHOICES,
      getValue: getField('status'),
    },
    {
      name: 'call_duration_min',
      label: 'Scheduled length in minutes',
      range: { min: 0 },
      getValue: (consultation) => (consultation.startAt ? consultation.durationMin : null),
    },
  ],
};
