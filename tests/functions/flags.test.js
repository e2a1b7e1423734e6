import { addDays } from '@bendwell/domain/time';

import { createCountingDatabase } from '../../dev/benchmark/export/counting-database';
import { flagMissedDiaries } from '../../functions/src/flags/flag-missed-diaries';
import { markPainReviewed } from '../../functions/src/flags/mark-pain-reviewed';
import { summarizeDiary } from '../../functions/src/flags/summarize-diary';
import { createStudy } from '../support/create-study';
import { expectRefusal } from '../support/server-helpers';
import { writeCareTeam } from '../support/write-care-team';

const [FRIDAY, SATURDAY, SUNDAY] = ['2026-01-09', '2026-01-10', '2026-01-11'];
const ENROLMENT = { enrolledAt: Date.parse('2026-01-01'), surgeryDate: '2026-01-05', timeZone: 'America/Los_Angeles' };
const SUNDAY_EVENING = Date.parse('2026-01-11T20:00-08:00');

const { close, database, getContext } = createStudy();
let team;

beforeEach(async () => {
  team = await writeCareTeam(database, ENROLMENT);
});
// The missed-diary schedule reads every active patient.
afterEach(() => database.deleteDocument(`patients/${team.patientId}`));
afterAll(close);

const writeEntry = (date, pain) =>
  database.writeDocument(`patients/${team.patientId}/diaryEntries/${date}`, { date, pain });

const deliverEvent = (date, overrides) =>
  summarizeDiary({ database, now: SUNDAY_EVENING, ...overrides }, { params: { date, patientId: team.patientId } });

async function syncEntry(date, pain) {
  await writeEntry(date, pain);
  await deliverEvent(date);
}

const reviewPain = (painByDate, caller = team.provider) =>
  markPainReviewed(getContext(caller), { painByDate, patientId: team.patientId });

const readSummary = () => database.readDocument(`patientSummaries/${team.patientId}`);

const readFlaggedPain = async () => (await readSummary()).unreviewedPainByDate;

describe('summary', () => {
  test('has the latest date, whichever entry synced last', async () => {
    await syncEntry(SUNDAY, 0);
    await syncEntry(SATURDAY, 6);

    expect(await readSummary()).toMatchObject({ lastDiaryDate: SUNDAY, latestPain: 0 });
  });

  test('costs four reads with 60 days of high pain stored', async () => {
    await Promise.all(Array.from({ length: 60 }, (_, index) => writeEntry(addDays(SUNDAY, -index), 8)));

    const countingDatabase = createCountingDatabase(database);

    await deliverEvent(SUNDAY, { database: countingDatabase });

    expect(countingDatabase.getReadCount()).toBe(4);
  });
});

describe('pain flag', () => {
  test("Saturday's 7 stays after Sunday's 6", async () => {
    await syncEntry(SATURDAY, 7);
    await syncEntry(SUNDAY, 6);

    expect(await readFlaggedPain()).toEqual({ [SATURDAY]: 7 });
  });

  test('clears when the entry is corrected downwards', async () => {
    await syncEntry(SUNDAY, 8);
    await syncEntry(SUNDAY, 3);

    expect(await readFlaggedPain()).toEqual({});
  });

  test('stays clear when an event repeats after a review', async () => {
    await syncEntry(SUNDAY, 8);
    await reviewPain({ [SUNDAY]: 8 });
    await deliverEvent(SUNDAY);

    expect(await readFlaggedPain()).toEqual({});
  });

  test('returns for an earlier 8 that syncs after a review', async () => {
    await syncEntry(SUNDAY, 8);
    await reviewPain({ [SUNDAY]: 8 });
    await syncEntry(FRIDAY, 8);

    expect(await readFlaggedPain()).toEqual({ [FRIDAY]: 8 });
  });

  test('returns when a reviewed entry is edited upwards', async () => {
    await syncEntry(SUNDAY, 7);
    await reviewPain({ [SUNDAY]: 7 });
    await syncEntry(SUNDAY, 9);

    expect(await readFlaggedPain()).toEqual({ [SUNDAY]: 9 });
  });

  test('survives a review of a lower value than the stored one', async () => {
    await syncEntry(SUNDAY, 9);
    await reviewPain({ [SUNDAY]: 7 });

    expect(await readFlaggedPain()).toEqual({ [SUNDAY]: 9 });
  });

  test('cannot be reviewed before the entry exists', async () => {
    await reviewPain({ [SUNDAY]: 10 });
    await syncEntry(SUNDAY, 8);

    expect(await readFlaggedPain()).toEqual({ [SUNDAY]: 8 });
  });

  test.each(['patient', 'family', 'admin'])('cannot be reviewed by the %s', async (role) => {
    await expectRefusal(reviewPain({}, team[role]), 'common.notAllowed');
  });
});

describe('missed-diary flag', () => {
  const runSchedule = (time) => flagMissedDiaries({ database, now: Date.parse(time) });

  test.each([
    ['2026-01-14T23:59-08:00', false],
    ['2026-01-15T00:00-08:00', true],
  ])("at %s, after an entry for 11 January in the patient's zone, is %s", async (time, expected) => {
    await syncEntry(SUNDAY, 3);
    await runSchedule(time);

    expect((await readSummary()).isDiaryMissed).toBe(expected);
  });

  test('clears with a new entry', async () => {
    await runSchedule('2026-01-11T12:00-08:00');
    expect((await readSummary()).isDiaryMissed).toBe(true);

    await syncEntry(SUNDAY, 3);

    expect((await readSummary()).isDiaryMissed).toBe(false);
  });

  test('is never set for a withdrawn patient', async () => {
    await database.updateDocument(`patients/${team.patientId}`, { status: 'withdrawn' });
    await runSchedule('2026-02-01T12:00-08:00');

    expect((await readSummary()).isDiaryMissed).toBe(false);
  });
});
