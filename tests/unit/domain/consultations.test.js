import {
  buildCallTimes,
  canJoin,
  canTransition,
  getPreferredDateRefusal,
  getStartRefusal,
  isOverlapping,
  TRANSITIONS,
} from '@bendwell/domain/consultations';
import { DAY_MS } from '@bendwell/domain/time';

const toInstant = (time) => Date.parse(`2027-03-18T${time}Z`);

const CALL = { ...buildCallTimes(toInstant('10:00'), 30), status: 'scheduled' };

test.each([
  ['requested', ['schedule', 'decline', 'cancel']],
  ['scheduled', ['cancel', 'complete']],
  ['declined', []],
  ['cancelled', []],
  ['completed', []],
])('a %s consultation allows %j', (status, expectedActions) => {
  expect(Object.keys(TRANSITIONS).filter((action) => canTransition({ status }, action))).toEqual(expectedActions);
});

test.each([
  ['09:49:59.999', false],
  ['09:50', true],
  ['10:59:59.999', true],
  ['11:00', false],
])('at %s, Join for a call from 10:00 to 10:30 is open: %s', (time, expected) => {
  expect(canJoin(CALL, toInstant(time))).toBe(expected);
});

test('a cancelled call cannot be joined', () => {
  expect(canJoin({ ...CALL, status: 'cancelled' }, CALL.startAt)).toBe(false);
});

test.each([
  ['09:30', 30, false],
  ['09:31', 30, true],
  ['09:45', 60, true],
  ['10:05', 15, true],
  ['10:29', 15, true],
  ['10:30', 15, false],
])('a call at %s for %i minutes overlaps one from 10:00 to 10:30: %s', (time, durationMin, expected) => {
  expect(isOverlapping(CALL, buildCallTimes(toInstant(time), durationMin))).toBe(expected);
});

test.each([
  [0, 'calls.startInPast'],
  [1, undefined],
  [180 * DAY_MS, undefined],
  [180 * DAY_MS + 1, 'calls.tooFarAhead'],
])('a start %i ms from now is refused with %s', (offsetMs, expectedReason) => {
  expect(getStartRefusal(CALL.startAt + offsetMs, CALL.startAt)?.reason).toBe(expectedReason);
});

test.each([
  ['2027-03-17', 'calls.dateInPast'],
  ['2027-03-18', undefined],
  ['2028-03-18', 'calls.tooFarAhead'],
])('on 2027-03-18, a preferred date of %s is refused with %s', (date, expectedReason) => {
  expect(getPreferredDateRefusal(date, '2027-03-18')?.reason).toBe(expectedReason);
});
