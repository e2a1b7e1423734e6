import { openApp } from '../support/open-app';
import { renderApp } from '../support/render-app';
import {
  buildDiaryEntry,
  buildExerciseLog,
  buildPatient,
  buildPlan,
  buildPlanItem,
  buildSummary,
  PATIENT_ID,
  TODAY,
} from '../support/sample-study';
import { createError } from '../support/stub-firebase';
import { createStubServices } from '../support/stub-services';

const buildListedPatient = (displayName, summary, patient) => ({
  ...buildPatient({ id: displayName, displayName, ...patient }),
  ...buildSummary({ id: displayName, ...summary }),
});

const CASELOAD = {
  ...buildListedPatient('Ada Withdrawn', { unreviewedPainByDate: { [TODAY]: 9 } }, { status: 'withdrawn' }),
  ...buildListedPatient('Xena Unplanned', { activePlanVersion: 0 }, { studyId: 'BW-099' }),
  ...buildListedPatient('Yusuf Overdue', { isDiaryMissed: true, lastDiaryDate: '2027-03-13' }),
  ...buildListedPatient('Zara Sore', { unreviewedPainByDate: { '2027-03-17': 8 } }),
};

const getListedNames = (app) =>
  app.getAllByText(/^(Ada|Margaret|Xena|Yusuf|Zara) \w+$/).map((text) => text.props.children);

const getCallInputs = (app, functionName) =>
  app.services.firebase.callFunction.mock.calls.filter(([name]) => name === functionName).map(([, input]) => input);

async function openPatient(documents, tabName = 'Diary') {
  const app = await openApp('provider', documents);

  await app.pressControl('Margaret Ellison');
  await app.pressControl(tabName, 'tab');

  return app;
}

async function openPlanEditor(documents) {
  const app = await openPatient(documents, 'Plan');

  await app.pressControl(/^(Create a|Edit) plan$/);

  return app;
}

describe('the patient list', () => {
  test('is sorted by priority', async () => {
    const app = await openApp('provider', CASELOAD);

    await app.findByText('All (5)');

    expect(getListedNames(app)).toEqual([
      'Zara Sore',
      'Yusuf Overdue',
      'Xena Unplanned',
      'Margaret Ellison',
      'Ada Withdrawn',
    ]);
  });

  test('filters to the flagged patients', async () => {
    const app = await openApp('provider', CASELOAD);

    await app.pressControl('Flagged (2)', 'tab');

    expect(getListedNames(app)).toEqual(['Zara Sore', 'Yusuf Overdue']);
  });

  test('gives no count of flagged patients until it has loaded', async () => {
    const app = renderApp(createStubServices(null, CASELOAD));

    app.services.firebase.setStalled(true);
    await app.enterText('Email address', 'priya@example.test');
    await app.enterText('Password', 'a password');
    await app.pressControl('Sign in');
    await app.findByText('Loading your patients');

    expect(app.getByText('Flagged')).toBeOnTheScreen();
  });

  test('gives each reason in words', async () => {
    const app = await openApp('provider', CASELOAD);

    expect(await app.findByText('Flagged: pain 8 yesterday')).toBeOnTheScreen();
    expect(app.getByText('Flagged: no diary for 4 days')).toBeOnTheScreen();
  });

  test('is searched by study ID', async () => {
    const app = await openApp('provider', CASELOAD);

    await app.pressControl('Search');
    await app.enterText('Name or study ID', ' bw 099');

    expect(getListedNames(app)).toEqual(['Xena Unplanned']);
  });

  test('Mark as reviewed sends the values that were shown', async () => {
    const app = await openApp('provider', buildSummary({ unreviewedPainByDate: { [TODAY]: 8 } }));

    await app.pressControl('Mark as reviewed');

    expect(getCallInputs(app, 'markPainReviewed')).toEqual([{ patientId: PATIENT_ID, painByDate: { [TODAY]: 8 } }]);
  });
});

describe('the Diary tab', () => {
  test('the chart has a spoken summary', async () => {
    const app = await openPatient({
      ...buildDiaryEntry('2027-03-10', { pain: 6 }),
      ...buildDiaryEntry(TODAY, { pain: 0 }),
    });

    expect(
      await app.findByLabelText(/^Pain chart. 2 values, from 6 out of 10 on 10 Mar to 0 out of 10 today/),
    ).toBeOnTheScreen();
  });

  test('zeros are shown as values, in the table and in the entry', async () => {
    const app = await openPatient(buildDiaryEntry(TODAY, { pain: 0, walkMinutes: 0 }));

    await app.pressControl('0 min');

    expect(await app.findByText('No pain')).toBeOnTheScreen();
  });

  test('a day with exercises and no entry has a row', async () => {
    const app = await openPatient({ ...buildPlan(), ...buildExerciseLog(TODAY, { doneItemIds: ['quad-sets'] }) });

    expect(await app.findByLabelText('Today: no diary entry, exercises 1 of 2')).toBeOnTheScreen();
  });

  test('being unassigned replaces the open patient with an explanation', async () => {
    const app = await openPatient(buildDiaryEntry(TODAY));

    app.services.firebase.setDocuments(buildPatient({ providerUserIds: ['tom'] }));

    expect(await app.findByText('This patient is no longer assigned to you')).toBeOnTheScreen();
  });
});

describe('plans', () => {
  test('an earlier version can be viewed', async () => {
    const app = await openPatient(
      { ...buildPlan({ items: [buildPlanItem('Ankle pumps', { holdSec: 0 })] }), ...buildPlan({ version: 2 }) },
      'Plan',
    );

    await app.pressControl('Version 1');

    expect(await app.findByText('3 × 10 · No hold · 2 a day')).toBeOnTheScreen();
  });

  test('an empty plan is refused', async () => {
    const app = await openPlanEditor();

    await app.pressControl('Save as version 1');

    expect(await app.findByText('Add at least one exercise before saving')).toBeOnTheScreen();
  });

  test('a template fills in the exercises and the goal', async () => {
    const item = { exerciseId: 'quad-sets', sets: 1, reps: 5, holdSec: 3, timesPerDay: 4 };
    const app = await openPlanEditor({
      'planTemplates/early': { name: 'Early weeks', sortIndex: 0, flexionGoalDeg: 80, items: [item] },
    });

    await app.pressControl('Start from a template');
    await app.pressControl('Early weeks');
    await app.pressControl('Save as version 1');
    await app.findByText('Plan saved as version 1');

    expect(getCallInputs(app, 'savePlan')).toMatchObject([{ baseVersion: 0, flexionGoalDeg: 80, items: [item] }]);
  });

  test("a colleague's newer version blocks saving and keeps the edits", async () => {
    const app = await openPlanEditor(buildPlan());

    await app.pressControl('Heel slides');
    await app.pressControl('Increase Sets');
    app.services.firebase.setDocuments(buildPlan({ version: 2, createdByName: 'Tom Okafor' }));
    await app.findByText(/^Tom Okafor saved version 2/);

    expect(app.getByLabelText('Save as version 2')).toBeDisabled();
    expect(app.getByLabelText('Sets: 4')).toBeOnTheScreen();
  });

  test('a retry after a lost response repeats the plan id', async () => {
    const app = await openPlanEditor(buildPlan());

    app.services.firebase.callFunction.mockRejectedValueOnce(createError('functions/internal'));
    await app.pressControl('Save as version 2');
    await app.findByText(/^You are offline/);
    await app.pressControl('Save as version 2');
    await app.findByText('Plan saved as version 2');

    const [firstInput, secondInput] = getCallInputs(app, 'savePlan');

    expect(secondInput.planId).toBe(firstInput.planId);
  });
});
