import { saveDiary } from '../support/diary-steps';
import { openApp } from '../support/open-app';
import { renderApp } from '../support/render-app';
import {
  buildDiaryEntry,
  buildExerciseLog,
  buildPatient,
  buildPlan,
  buildSummary,
  buildUser,
  PATIENT_PATH,
  TODAY,
  toInstant,
} from '../support/sample-study';
import { createError } from '../support/stub-firebase';
import { createStubServices } from '../support/stub-services';

const openSignIn = () => renderApp(createStubServices(null));

async function submitSignIn(app, email) {
  await app.enterText('Email address', email);
  await app.enterText('Password', 'a password');
  await app.pressControl('Sign in');
}

describe('sign-in', () => {
  test.each([
    [' Margaret@Example.test ', 'Hello, Margaret'],
    ['helen@example.test', 'Supporting Margaret Ellison'],
    ['priya@example.test', 'All (1)'],
  ])('%j is routed to the screen that shows %j', async (email, expectedText) => {
    const app = openSignIn();

    await submitSignIn(app, email);

    expect(await app.findByText(expectedText)).toBeOnTheScreen();
  });

  test('an account with no user is not enrolled', async () => {
    const app = openSignIn();

    await submitSignIn(app, 'stranger@example.test');

    expect(await app.findByText('Account not enrolled in the study')).toBeOnTheScreen();
  });

  test.each([
    ['auth/invalid-credential', /password is not right/],
    ['auth/network-request-failed', /^You are offline/],
  ])('%s is shown inline', async (code, expectedText) => {
    const app = openSignIn();

    app.services.firebase.signIn.mockRejectedValue(createError(code));
    await submitSignIn(app, 'margaret@example.test');

    expect(await app.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a password reset does not reveal that an address is unknown', async () => {
    const app = openSignIn();

    app.services.firebase.sendPasswordReset.mockRejectedValue(createError('auth/user-not-found'));
    await app.enterText('Email address', 'stranger@example.test');
    await app.pressControl('Forgotten your password?');
    await app.pressControl('Send the link');

    expect(await app.findByText(/^If stranger@example.test has an account/)).toBeOnTheScreen();
  });
});

describe('the end of a session', () => {
  test('signing out returns to sign-in', async () => {
    const app = await openApp('provider');

    await app.pressControl('Settings');
    await app.pressControl('Sign out');
    await app.pressControl('Yes, sign out');

    expect(await app.findByLabelText('Password')).toBeOnTheScreen();
  });

  test('signing out with an unsent entry warns first', async () => {
    const app = await openApp('patient');

    app.services.networkMonitor.setOnline(false);
    await saveDiary(app);
    await app.pressControl('Done');
    await app.pressControl('Settings');
    await app.pressControl('Sign out');

    expect(await app.findByText('1 item has not been sent')).toBeOnTheScreen();
  });

  test('an open confirmation closes with the session', async () => {
    const app = await openApp('provider');

    await app.pressControl('Settings');
    await app.pressControl('Sign out');
    app.services.firebase.setUserId(null);
    await app.findByText('Please sign in again');

    expect(app.queryByText('Sign out of Bendwell?')).not.toBeOnTheScreen();
  });

  test('a toast that names a patient closes with the session', async () => {
    const app = await openApp('provider', buildSummary({ unreviewedPainByDate: { [TODAY]: 8 } }));

    await app.pressControl('Mark as reviewed');
    await app.findByText('Margaret Ellison’s pain is marked as reviewed');
    app.services.firebase.setUserId(null);
    await app.findByText('Please sign in again');

    expect(app.queryByText(/Margaret/)).not.toBeOnTheScreen();
  });

  test('a family member who loses the patient before the account closes can sign out', async () => {
    const app = await openApp('family');

    app.services.firebase.setDocument(PATIENT_PATH, null);

    expect(await app.findByText('Sign out')).toBeOnTheScreen();
  });

  test('a deactivated account is signed out with the reason', async () => {
    const app = await openApp('provider');

    app.services.firebase.setDocuments(buildUser('priya', { isActive: false }));

    expect(await app.findByText('This account has been closed')).toBeOnTheScreen();
  });
});

describe('a restart', () => {
  async function closeAppWithPlan() {
    const app = await openApp('patient', buildPlan());

    await app.waitUntilStored('plans', 'Heel slides');
    await app.waitUntilStored('patients', 'Margaret');
    app.closeApp();

    return app.services;
  }

  test('shows the saved plan without waiting for Firebase', async () => {
    const services = await closeAppWithPlan();
    const app = renderApp({ ...services, firebase: { ...services.firebase, subscribeToUserId: () => () => {} } });

    expect(await app.findByText('Quad sets')).toBeOnTheScreen();
  });

  test('shows the syncing marker while the server has not answered', async () => {
    const services = await closeAppWithPlan();

    services.firebase.setStalled(true);

    expect(await renderApp(services).findByLabelText('Syncing')).toBeOnTheScreen();
  });

  test('offline shows the banner in place of the syncing marker', async () => {
    const services = await closeAppWithPlan();

    services.firebase.setStalled(true);
    services.networkMonitor.setOnline(false);

    const app = renderApp(services);

    expect(await app.findByText('You are offline')).toBeOnTheScreen();
    expect(app.queryByLabelText('Syncing')).not.toBeOnTheScreen();
  });

  test('shows no offline banner while connectivity is unknown', async () => {
    const app = renderApp({ ...createStubServices('patient'), networkMonitor: { subscribe: () => () => {} } });

    await app.findByText('Hello, Margaret');

    expect(app.queryByText('You are offline')).not.toBeOnTheScreen();
  });

  test('with unreadable storage offers Retry', async () => {
    const services = createStubServices('patient');

    services.keyValueStorage.setReadFailure(true);

    const app = renderApp(services);

    await app.findByText('We could not open your saved data');
    services.keyValueStorage.setReadFailure(false);
    await app.pressControl('Retry');

    expect(await app.findByText('Hello, Margaret')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test('starts a new day at midnight', async () => {
    const services = createStubServices('patient', {
      ...buildPlan(),
      ...buildDiaryEntry(TODAY),
      ...buildExerciseLog(TODAY, { doneItemIds: ['heel-slides'], setsDoneByItemId: { 'heel-slides': 6 } }),
    });
    let now = toInstant(`${TODAY}T23:59:59.950`);
    const app = renderApp({ ...services, clock: { getTime: () => now } });

    await app.findByText('1 of 2 done');
    now += 50;

    expect(await app.findByText('0 of 2 done')).toBeOnTheScreen();
    expect(app.getByLabelText('Diary, Due')).toBeOnTheScreen();
  });

  test('counts down to a future surgery', async () => {
    const app = await openApp('patient', buildPatient({ surgeryDate: '2027-03-21' }));

    expect(app.getByText('Surgery in 3 days')).toBeOnTheScreen();
  });
});

describe('a render fault', () => {
  let consoleError;

  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  afterEach(() => consoleError.mockRestore());

  async function openFaultyApp() {
    const app = renderApp(createStubServices('patient', buildPatient({ displayName: null })));

    await app.findByText('Something went wrong');

    return app;
  }

  test('is reported', async () => {
    const app = await openFaultyApp();

    expect(app.services.crashReporter.getReports()).toMatchObject([{ source: 'render' }]);
  });

  test('is cleared by Retry once the server has corrected the document', async () => {
    const app = await openFaultyApp();

    app.services.firebase.setDocuments(buildPatient());
    await app.pressControl('Retry');

    expect(await app.findByText('Hello, Margaret')).toBeOnTheScreen();
  });
});
