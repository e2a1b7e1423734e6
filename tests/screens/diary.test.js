import { DAY_MS, HOUR_MS } from '@bendwell/domain/time';
import { act, fireEvent } from '@testing-library/react-native';
import moment from 'moment';
import { BackHandler } from 'react-native';

import { answerDiary, openDiary, saveDiary } from '../support/diary-steps';
import { openApp, setAppState } from '../support/open-app';
import { renderApp } from '../support/render-app';
import {
  buildDiaryEntry,
  buildExerciseLog,
  buildPatient,
  buildPlan,
  buildPlanItem,
  NOW,
  PATIENT_PATH,
  TODAY,
} from '../support/sample-study';
import { createError } from '../support/stub-firebase';

const ENTRY_PATH = `${PATIENT_PATH}/diaryEntries/${TODAY}`;

const backHandlers = new Set();

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, handler) => {
  backHandlers.add(handler);

  return { remove: () => backHandlers.delete(handler) };
});

afterEach(() => moment.tz.setDefault());

const pressAndroidBack = () => act(() => [...backHandlers].reverse().some((handler) => handler()));

async function submitDiary(app) {
  await app.pressControl(/^Save/);
  await app.findByText('Thank you. Your care team can see it now.');
}

async function openPastEntry(app, dayName) {
  await app.pressControl('Today’s diary');
  await app.pressControl('See past entries');
  await app.pressControl(dayName);
}

describe('answers', () => {
  test('an untouched form asks for pain, minutes and all five scores', async () => {
    const app = await openApp('patient');

    await openDiary(app);
    await app.pressControl('Save diary');

    expect(await app.findAllByText('This needs an answer')).toHaveLength(7);
  });

  test('minutes over the limit name the limit', async () => {
    const app = await openApp('patient');

    await openDiary(app);
    await app.enterText('Minutes walked', '601');
    await app.pressControl('Save diary');

    expect(await app.findByText('Enter 600 or less')).toBeOnTheScreen();
  });

  test('a screen reader can adjust the pain', async () => {
    const app = await openApp('patient');

    await openDiary(app);
    fireEvent(app.getByLabelText('Pain'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(app.getByLabelText('Pain')).toHaveAccessibilityValue({ text: '1 out of 10' });
  });

  test('zeros are stored as values, and blank steps as null', async () => {
    const app = await openApp('patient');

    await saveDiary(app, { pain: 0, walkMinutes: '0' });

    expect(app.services.firebase.getDocument(ENTRY_PATH)).toMatchObject({
      pain: 0,
      walkMinutes: 0,
      steps: null,
      functionTotal: 10,
    });
  });

  test("after a plan change, the morning's sets are kept beside the new item's", async () => {
    const app = await openApp('patient', {
      ...buildPlan({ items: [buildPlanItem('Heel slides')] }),
      ...buildExerciseLog(TODAY, { setsDoneByItemId: { 'heel-slides': 3 } }),
      ...buildPlan({ version: 2, createdAt: NOW, items: [buildPlanItem('Quad sets')] }),
    });

    await openDiary(app);
    await answerDiary(app);
    await app.pressControl('Increase sets of Heel slides');
    await app.pressControl('Quad sets', 'checkbox');
    await submitDiary(app);

    expect(app.services.firebase.getDocument(`${PATIENT_PATH}/exerciseLogs/${TODAY}`).setsDoneByItemId).toEqual({
      'heel-slides': 4,
      'quad-sets': 6,
    });
  });
});

describe('saving', () => {
  test('pressing Save twice writes once', async () => {
    const app = await openApp('patient');

    await openDiary(app);
    await answerDiary(app);

    const saveButton = app.getByLabelText('Save diary');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await app.findByText('Diary saved');

    expect(app.services.firebase.writeDocument).toHaveBeenCalledTimes(1);
  });

  test('high pain leads to Help', async () => {
    const app = await openApp('patient');

    await saveDiary(app, { pain: 7 });
    await app.pressControl('When to get help');

    expect(await app.findByText('Call 020 7946 0123')).toBeOnTheScreen();
  });

  test('a failed storage write is shown in place of the confirmation', async () => {
    const app = await openApp('patient');
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

    await openDiary(app);
    await answerDiary(app);
    app.services.keyValueStorage.setWriteFailure(true);
    await app.pressControl('Save diary');

    expect(await app.findByText(/could not be saved on your phone/)).toBeOnTheScreen();

    app.services.keyValueStorage.setWriteFailure(false);
    consoleError.mockRestore();
  });

  test('a refused entry shows the reason', async () => {
    const app = await openApp('patient');

    app.services.firebase.writeDocument.mockRejectedValue(createError('permission-denied'));
    await saveDiary(app);

    expect(await app.findByText(/server did not accept this/)).toBeOnTheScreen();
  });

  test('a refused entry can be removed in Settings', async () => {
    const app = await openApp('patient');

    app.services.firebase.writeDocument.mockRejectedValue(createError('permission-denied'));
    await saveDiary(app);
    await app.pressControl('Done');
    await app.pressControl('Settings');
    await app.pressControl('Remove');
    await app.pressControl('Yes, remove it');
    await app.pressControl('Back');

    expect(await app.findByLabelText('Diary, Due')).toBeOnTheScreen();
  });

  test("an entry opened at 23:30 in UTC−8 and saved after midnight keeps the patient's date", async () => {
    moment.tz.setDefault('Etc/GMT+8');

    const app = await openApp('patient');

    app.services.clock.setTime(Date.parse(`${TODAY}T23:30:00-08:00`));
    await openDiary(app);
    await answerDiary(app);
    app.services.clock.advanceTime(HOUR_MS);
    await submitDiary(app);

    expect(app.services.firebase.getDocument(ENTRY_PATH)).toMatchObject({ date: TODAY, utcOffsetMinutes: -480 });
  });
});

describe('an open form', () => {
  test('takes its unedited answers from an entry that arrives', async () => {
    const app = await openApp('patient');

    await openDiary(app);
    await app.enterText('Minutes walked', '15');
    app.services.firebase.setDocuments(buildDiaryEntry(TODAY, { pain: 6, walkMinutes: 40, steps: 900 }));
    await app.findByDisplayValue('900');
    await submitDiary(app);

    expect(app.services.firebase.getDocument(ENTRY_PATH)).toMatchObject({ pain: 6, walkMinutes: 15, steps: 900 });
  });

  test('stops asking about today once the date has changed', async () => {
    const app = await openApp('patient');

    await openDiary(app);
    app.services.clock.advanceTime(DAY_MS);
    setAppState('active');

    expect(await app.findByText('How was your pain that day?')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('Android Back on an edited form asks before discarding', async () => {
    const app = await openApp('patient');

    await openDiary(app);
    await app.enterText('Minutes walked', '15');
    pressAndroidBack();
    await app.pressControl('Keep editing');

    expect(app.getByLabelText('Minutes walked')).toHaveDisplayValue('15');
  });

  test('Back on a form whose edits were undone leaves at once', async () => {
    const app = await openApp('patient');

    await openDiary(app);
    await app.enterText('Minutes walked', '15');
    await app.enterText('Minutes walked', '');
    await app.pressControl('Back');

    expect(await app.findByText('Hello, Margaret')).toBeOnTheScreen();
  });

  test('Android Back after saving leads to Home, not to the submitted form', async () => {
    const app = await openApp('patient');

    await saveDiary(app);
    pressAndroidBack();

    expect(await app.findByText('Hello, Margaret')).toBeOnTheScreen();
  });

  test('pressing Back twice closes one screen', async () => {
    const app = await openApp('patient');

    await openDiary(app);
    await app.pressControl('See past entries');

    const backButton = await app.findByLabelText('Back');

    act(() => {
      fireEvent.press(backButton);
      fireEvent.press(backButton);
    });

    expect(await app.findByText('How is your pain today?')).toBeOnTheScreen();
  });

  test('a draft survives a restart', async () => {
    const app = await openApp('patient');

    await openDiary(app);
    await app.enterText('Minutes walked', '15');
    await app.waitUntilStored('drafts', '15');
    app.closeApp();

    const restartedApp = renderApp(app.services);

    await openDiary(restartedApp);

    expect(restartedApp.getByLabelText('Minutes walked')).toHaveDisplayValue('15');
  });
});

describe('earlier entries', () => {
  test("yesterday's entry can be edited", async () => {
    const app = await openApp('patient', buildDiaryEntry('2027-03-17'));

    await openPastEntry(app, 'Yesterday');
    await app.enterText('Steps', '1,850');
    await submitDiary(app);

    expect(app.services.firebase.getDocument(`${PATIENT_PATH}/diaryEntries/2027-03-17`).steps).toBe(1850);
  });

  test('an entry saved 49 hours ago is read-only', async () => {
    const app = await openApp('patient', buildDiaryEntry('2027-03-16'));

    await openPastEntry(app, 'Tue 16 Mar');

    expect(await app.findByText(/more than 48 hours old/)).toBeOnTheScreen();
    expect(app.queryByText('Save changes')).not.toBeOnTheScreen();
  });

  test('a form left open past the 48 hours refuses to save', async () => {
    const app = await openApp('patient', buildDiaryEntry(TODAY));

    await app.pressControl('Today’s diary');
    app.services.clock.advanceTime(2 * DAY_MS);
    await app.pressControl('Save changes');

    expect(await app.findByText(/more than 48 hours old/)).toBeOnTheScreen();
  });

  test('a withdrawn patient gets an explanation and no form', async () => {
    const app = await openApp('patient', buildPatient({ status: 'withdrawn' }));

    await app.pressControl('Diary');

    expect(await app.findByText('Your earlier entries are still here to read.')).toBeOnTheScreen();
    expect(app.queryByText('Save diary')).not.toBeOnTheScreen();
  });
});
