import { LOGINS } from './logins.js';

const { admin: TOM, family: HELEN, provider: PRIYA } = LOGINS;

const ICE_ADVICE = { kind: 'voice', fileName: 'ice-advice.m4a', contentType: 'audio/mp4', durationSec: 11 };
const RAISED_LEG = { kind: 'photo', fileName: 'raised-leg.jpg', contentType: 'image/jpeg', durationSec: null };

// Oldest first. A message without `sender` is the patient's. One with a `day` has been read by everyone.
// The others are from the latest morning, and have been read only by those who wrote after them.
export const CONVERSATIONS_BY_USER_ID = {
  'margaret-ellison': [
    {
      day: 3,
      time: '10:15',
      sender: PRIYA,
      body: 'Welcome home, Margaret. Your exercises are ready. Write to us here whenever you have a question.',
    },
    { day: 3, time: '11:02', body: 'Thank you, Priya. Helen is helping me find my way around.' },
    {
      day: 12,
      time: '18:40',
      sender: HELEN,
      body: 'Mum is waking at night with an ache. Can she put a pillow under her knee?',
    },
    {
      day: 13,
      time: '09:10',
      sender: TOM,
      body: 'Under the heel and calf is best, Helen, so that the knee rests straight.',
    },
    { day: 21, time: '17:48', attachment: RAISED_LEG, body: 'Is this high enough?' },
    { time: '09:05', sender: PRIYA, body: 'That is just right, Margaret. How is the swelling today?' },
    { time: '09:20', sender: TOM, attachment: ICE_ADVICE },
  ],
  'dennis-hartley': [
    { day: 6, time: '14:20', sender: PRIYA, body: 'How are the heel slides going, Dennis?' },
    { day: 6, time: '16:05', body: 'Slowly, but I am getting a little further each day.' },
    { time: '08:41', body: 'My knee is much more sore today. I walked to the shop yesterday.' },
    { time: '08:43', body: 'Should I still do my exercises?' },
  ],
  'joan-adeyemi': [
    {
      day: 36,
      time: '09:30',
      sender: PRIYA,
      body: 'Hello Joan. We have not seen your diary for a few days. Is everything all right?',
    },
  ],
  'raymond-pike': [
    { day: 41, time: '12:10', body: 'Managed the stairs without the stick this morning!' },
    { day: 41, time: '13:25', sender: PRIYA, body: 'Well done, Raymond. Keep a hand on the rail for now.' },
  ],
  'usha-patel': [{ time: '07:55', body: 'The dressing came off today. May I have a shower now?' }],
  'stanley-hughes': [
    { day: 84, time: '10:00', sender: PRIYA, body: 'That is your twelve weeks done, Stanley. It has been a pleasure.' },
    { day: 84, time: '10:45', body: 'Thank you all. I am back on the bowling green on Saturday.' },
  ],
};
