import { createInstantDayColumn, getField } from '../columns.js';

export const MESSAGE_EVENTS_TABLE = {
  name: 'message_events',
  listRecords: getField('messages'),
  columns: [
    createInstantDayColumn('message_day', 'Day on which the message was sent', getField('sentAt')),
    {
      name: 'message_sender_role',
      label: 'Sender',
      choices: { patient: 'Patient', family: 'Family member', provider: 'Provider' },
      getValue: getField('senderRole'),
    },
    {
      name: 'message_kind',
      label: 'Kind of message',
      choices: { text: 'Text', voice: 'Voice', photo: 'Photo', video: 'Video' },
      getValue: getField('kind'),
    },
    {
      name: 'message_duration_sec',
      label: 'Length of a voice or video message in seconds',
      range: { min: 0 },
      getValue: getField('durationSec'),
    },
  ],
};
