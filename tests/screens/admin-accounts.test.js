import { waitFor } from '@testing-library/react-native';

import {
  answerEnrolment,
  choosePassword,
  collectTemporaryPassword,
  expectCall,
  getCallInputs,
  pressTexts,
} from '../support/admin-steps';
import { openApp } from '../support/open-app';
import { renderApp } from '../support/render-app';
import { buildPatient, buildUser, PATIENT_ID } from '../support/sample-study';
import { createError } from '../support/stub-firebase';
import { createStubServices } from '../support/stub-services';

const TEMPORARY_PASSWORD = 'k7mq-w3xd-9fhp';
const ENROLMENT = {
  email: ' Arthur@Example.test ',
  providerName: 'Priya Nair',
  studyId: ' bw-027',
  surgeryDate: '2027-03-16',
};

// Pauline is not assigned to the admin, so only the roster holds her name.
const WITHDRAWN_PATIENT = {
  ...buildUser('pauline', { displayName: 'Pauline Webb', patientId: 'patient-pauline', role: 'patient' }),
  ...buildPatient({
    id: 'patient-pauline',
    userId: 'pauline',
    displayName: 'Pauline Webb',
    studyId: 'BW-007',
    status: 'withdrawn',
    familyUserIds: [],
    providerUserIds: ['priya'],
  }),
};

const getStoredText = (app) => Object.values(app.services.keyValueStorage.getValuesByKey()).join();

async function openAdmin(texts, documents) {
  const app = await openApp('admin', { ...WITHDRAWN_PATIENT, ...documents });

  await pressTexts(app, 'Admin');
  await app.findByText('Manage the study');
  await pressTexts(app, ...texts);

  return app;
}

async function openAnsweredEnrolment() {
  const app = await openAdmin(['Enrol patient']);

  app.services.firebase.callFunction.mockResolvedValue({ temporaryPassword: TEMPORARY_PASSWORD });
  await answerEnrolment(app, ENROLMENT);

  return app;
}

async function openTemporaryPassword() {
  const app = await openAdmin(['Staff', 'Priya Nair', 'New temporary password']);

  app.services.firebase.callFunction.mockResolvedValue({ temporaryPassword: TEMPORARY_PASSWORD });
  await pressTexts(app, 'Create password');
  await app.findByText(TEMPORARY_PASSWORD);

  return app;
}

test('revoking admin access removes the open screen, the tab and the stored roster', async () => {
  const app = await openAdmin(['Participants', 'Pauline Webb', 'Correct details']);

  await app.waitUntilStored('roster', 'Pauline Webb');
  await app.enterText('Reason', 'An unsaved edit');
  app.services.firebase.setDocuments(buildUser('tom', { isAdmin: false }));

  expect(await app.findByText('All (1)')).toBeOnTheScreen();
  expect(app.queryByText('Admin')).toBeNull();
  await waitFor(() => expect(getStoredText(app)).not.toContain('Pauline Webb'));
});

describe('enrolment', () => {
  test('the request holds normalised answers and the default time zone', async () => {
    const app = await openAnsweredEnrolment();

    await app.pressControl('Enrol patient');
    await expectCall(app, 'enrolPatient', {
      displayName: 'Arthur Penhale',
      email: 'arthur@example.test',
      studyId: 'BW-027',
      surgeryDate: '2027-03-16',
      knee: 'left',
      providerUserIds: ['priya'],
      timeZone: 'Europe/London',
      patientId: expect.any(String),
      userId: expect.any(String),
    });
  });

  test('an empty form marks every missing answer', async () => {
    const app = await openAdmin(['Enrol patient']);

    await app.pressControl('Enrol patient');

    expect(await app.findByText('Choose at least one provider')).toBeOnTheScreen();
    expect(app.getAllByText('This needs an answer')).toHaveLength(5);
  });

  test('a study ID in use is marked, and the answers are kept', async () => {
    const app = await openAnsweredEnrolment();

    app.services.firebase.callFunction.mockRejectedValueOnce(
      createError('functions/already-exists', { reason: 'admin.studyIdInUse', studyId: 'BW-027' }),
    );
    await app.pressControl('Enrol patient');

    expect(await app.findByText('BW-027 is already in use')).toBeOnTheScreen();
    expect(app.getByLabelText('Full name')).toHaveDisplayValue('Arthur Penhale');
  });

  test('a retry after a lost response repeats the same ids', async () => {
    const app = await openAnsweredEnrolment();

    app.services.firebase.callFunction.mockRejectedValueOnce(createError('timeout'));
    await app.pressControl('Enrol patient');
    await app.findByText(/cannot reach the study’s server/);
    await app.pressControl('Enrol patient');
    await app.findByText('Arthur Penhale can now sign in');

    const [firstInput, secondInput] = getCallInputs(app, 'enrolPatient');

    expect(secondInput).toEqual(firstInput);
  });
});

describe('a temporary password', () => {
  test('stays on screen when Close is pressed by mistake', async () => {
    const app = await openTemporaryPassword();

    await app.pressControl('Close');
    await pressTexts(app, 'Back to the password');

    expect(await app.findByText(TEMPORARY_PASSWORD)).toBeOnTheScreen();
  });

  test('is not stored on the phone', async () => {
    const app = await openTemporaryPassword();

    await collectTemporaryPassword(app);
    await app.findByText('Account and access');

    expect(getStoredText(app)).not.toContain(TEMPORARY_PASSWORD);
  });
});

describe('participants', () => {
  const getListedNames = (app) => app.getAllByText(/^(Margaret|Pauline) \w+$/).map((text) => text.props.children);

  test('the status filter leaves that status only', async () => {
    const app = await openAdmin(['Participants', 'Active']);

    expect(getListedNames(app)).toEqual(['Margaret Ellison']);
  });

  test.each([
    [' bw007 ', 'Pauline Webb'],
    ['HELEN', 'Margaret Ellison'],
  ])('a search for "%s" finds %s', async (searchText, expectedName) => {
    const app = await openAdmin(['Participants']);

    await app.enterText('Name, study ID or email', searchText);

    expect(getListedNames(app)).toEqual([expectedName]);
  });

  test('a withdrawal needs a reason', async () => {
    const app = await openAdmin(['Participants', 'Margaret Ellison', 'Withdraw from the study', 'Withdraw Margaret']);

    expect(await app.findByText('This needs an answer')).toBeOnTheScreen();
    expect(getCallInputs(app, 'setPatientStatus')).toEqual([]);
  });

  test.each([
    ['Mark Margaret as completed', ['Mark as completed'], 'setPatientStatus', { status: 'completed' }],
    ['Unlink Helen', ['Helen Ellison', 'Unlink family member'], 'unlinkFamilyMember', { userId: 'helen' }],
    ['Save changes', ['Change providers', 'Tom Okafor'], 'assignProviders', { providerUserIds: ['priya'] }],
  ])('"%s" after %j calls %s with the reason', async (submitLabel, texts, functionName, expectedInput) => {
    const app = await openAdmin(['Participants', 'Margaret Ellison', ...texts]);

    await app.enterText('Reason', 'Agreed by phone');
    await pressTexts(app, submitLabel);

    await expectCall(app, functionName, { ...expectedInput, patientId: PATIENT_ID, reason: 'Agreed by phone' });
  });

  test('a correction sends the time zone that was searched for', async () => {
    const app = await openAdmin(
      ['Participants', 'Margaret Ellison', 'Correct details', 'Paris, Europe'],
      buildPatient({ timeZone: 'Europe/Paris' }),
    );

    await app.enterText('Search by city', 'new york');
    await pressTexts(app, 'New York, America');
    await app.enterText('Reason', 'Moved');
    await pressTexts(app, 'Save changes');

    await expectCall(
      app,
      'updatePatient',
      expect.objectContaining({ studyId: 'BW-014', timeZone: 'America/New_York' }),
    );
  });

  test("a family member's e-mail address is corrected", async () => {
    const app = await openAdmin(['Participants', 'Margaret Ellison', 'Helen Ellison', 'Correct name or email']);

    await app.enterText('Email address', 'h.ellison@example.test');
    await app.enterText('Reason', 'Mistyped');
    await pressTexts(app, 'Save changes');

    await expectCall(app, 'updateFamilyMember', {
      displayName: 'Helen Ellison',
      email: 'h.ellison@example.test',
      reason: 'Mistyped',
      userId: 'helen',
    });
  });

  test('a family member is linked to the open patient', async () => {
    const app = await openAdmin(['Participants', 'Margaret Ellison', 'Link a family member']);

    await app.enterText('Full name', 'Sam Ellison');
    await app.enterText('Email address', 'sam@example.test');
    await app.pressControl('Link a family member');

    await expectCall(
      app,
      'linkFamilyMember',
      expect.objectContaining({ displayName: 'Sam Ellison', patientId: PATIENT_ID }),
    );
  });
});

describe('first sign-in', () => {
  const openFirstSignIn = () =>
    renderApp(createStubServices('patient', buildUser('margaret', { mustChangePassword: true })));

  test('two different passwords are refused', async () => {
    const app = openFirstSignIn();

    await choosePassword(app, 'teapot garden lamp', 'teapot garden lamb');

    expect(await app.findByText('The two passwords are not the same')).toBeOnTheScreen();
  });

  test('the app signs in again with the chosen password', async () => {
    const app = openFirstSignIn();

    await choosePassword(app, 'teapot garden lamp');

    await waitFor(() =>
      expect(app.services.firebase.signIn).toHaveBeenCalledWith('margaret@example.test', 'teapot garden lamp'),
    );
  });
});
