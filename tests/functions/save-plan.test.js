import { randomUUID } from 'node:crypto';

import { savePlan } from '../../functions/src/plans/save-plan';
import { createStudy } from '../support/create-study';
import { expectRefusal } from '../support/server-helpers';
import { writeCareTeam } from '../support/write-care-team';

const { close, createExercise, database, getContext } = createStudy();
let item;
let team;

beforeEach(async () => {
  team = await writeCareTeam(database);
  item = {
    exerciseId: (await createExercise({ name: 'Quad sets' })).id,
    sets: 2,
    reps: 10,
    holdSec: 0,
    timesPerDay: 3,
  };
});
afterAll(close);

const saveVersion = (fields, context = getContext(team.provider)) =>
  savePlan(context, {
    planId: randomUUID(),
    patientId: team.patientId,
    baseVersion: 0,
    flexionGoalDeg: 90,
    items: [item],
    ...fields,
  });

const readPlans = () =>
  database.readDocuments({ collection: `patients/${team.patientId}/plans`, orderBy: [['version', 'asc']] });

const archiveExercise = () => database.updateDocument(`exercises/${item.exerciseId}`, { isArchived: true });

test("an item takes the exercise's id and name", async () => {
  await saveVersion();

  expect(await readPlans()).toMatchObject([
    { items: [{ ...item, id: item.exerciseId, name: 'Quad sets', note: null }] },
  ]);
});

test('a new version deactivates the previous one, and both sync again', async () => {
  await saveVersion({}, getContext(team.provider, { now: 1000 }));
  await saveVersion({ baseVersion: 1 }, getContext(team.provider, { now: 2000 }));

  expect(await readPlans()).toMatchObject([
    { version: 1, active: false, createdAt: 1000, syncedAt: 2000 },
    { version: 2, active: true, createdAt: 2000, syncedAt: 2000 },
  ]);
});

test('the summary has the active version', async () => {
  await saveVersion();

  expect(await database.readDocument(`patientSummaries/${team.patientId}`)).toMatchObject({ activePlanVersion: 1 });
});

test('a save over a newer version is refused, naming its author', async () => {
  await saveVersion();

  await expectRefusal(saveVersion({ baseVersion: 0 }), 'plan.versionConflict', {
    version: 1,
    authorName: 'Priya Nair',
  });
});

test('simultaneous saves store one version', async () => {
  await Promise.allSettled([saveVersion(), saveVersion()]);

  expect(await readPlans()).toHaveLength(1);
});

test('a retry succeeds and stores nothing more', async () => {
  await saveVersion({ planId: 'plan-1' });

  expect(await saveVersion({ planId: 'plan-1' })).toEqual({ version: 1 });
  expect(await readPlans()).toHaveLength(1);
});

test('a retry with further edits is not reported as saved', async () => {
  await saveVersion({ planId: 'plan-1' });

  await expectRefusal(saveVersion({ planId: 'plan-1', flexionGoalDeg: 100 }), 'plan.versionConflict', { version: 1 });
});

test('an archived exercise cannot be added', async () => {
  await archiveExercise();

  await expectRefusal(saveVersion(), 'plan.exerciseArchived', { name: 'Quad sets' });
});

test('an archived exercise can stay in the plan', async () => {
  await saveVersion();
  await archiveExercise();

  expect(await saveVersion({ baseVersion: 1 })).toEqual({ version: 2 });
});

test('an unknown exercise is refused', async () => {
  await expectRefusal(saveVersion({ items: [{ ...item, exerciseId: 'unknown' }] }), 'plan.exerciseNotFound');
});

test('an empty plan is refused', async () => {
  await expectRefusal(saveVersion({ items: [] }), 'plan.empty');
});

test('a refusal of invalid input names the field', async () => {
  await expect(saveVersion({ items: [{ ...item, sets: 11 }] })).rejects.toThrow('input.items.0.sets');
});

test.each(['patient', 'family', 'admin'])('the %s, who is not an assigned provider, is refused', async (role) => {
  await expectRefusal(saveVersion({}, getContext(team[role])), 'common.notAllowed');
});

test("a withdrawn patient's plan cannot change", async () => {
  await database.updateDocument(`patients/${team.patientId}`, { status: 'withdrawn' });

  await expectRefusal(saveVersion(), 'common.readOnly');
});
