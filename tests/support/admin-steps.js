import { fireEvent, waitFor } from '@testing-library/react-native';

const TEMPORARY_PASSWORD_PATTERN = /^\w{4}-\w{4}-\w{4}$/;

export const getCallInputs = (app, functionName) =>
  app.services.firebase.callFunction.mock.calls.filter(([name]) => name === functionName).map(([, input]) => input);

export const expectCall = (app, functionName, input) =>
  waitFor(() => expect(getCallInputs(app, functionName)).toEqual([input]));

/** Presses each text in turn. */
export async function pressTexts(app, ...texts) {
  for (const text of texts) {
    fireEvent.press(await app.findByText(text));
  }
}

/** Fills in the enrolment form for Arthur Penhale's left knee, and leaves its time zone unchanged. */
export async function answerEnrolment(app, { email, providerName, studyId, surgeryDate }) {
  await app.enterText('Full name', 'Arthur Penhale');
  await app.enterText('Email address', email);
  await app.enterText('Study ID', studyId);
  await pressTexts(app, 'Left', providerName, 'Choose a date');
  await app.enterText('Picker value', surgeryDate);
  await pressTexts(app, 'Done');
}

/** Returns the temporary password on screen, and closes that screen. */
export async function collectTemporaryPassword(app) {
  const password = (await app.findByText(TEMPORARY_PASSWORD_PATTERN)).props.children;

  await pressTexts(app, 'I have noted the password');

  return password;
}

export async function choosePassword(app, password, repeatedPassword = password) {
  await app.enterText('New password', password);
  await app.enterText('New password again', repeatedPassword);
  await pressTexts(app, 'Save password');
}
