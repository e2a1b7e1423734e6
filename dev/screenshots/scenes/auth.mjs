import { DEV_PASSWORD, LOGINS } from '../../seed/logins.js';
import { editSnapshots } from '../edit-snapshots.mjs';
import { pressInOrder } from '../press-in-order.mjs';

const submitSignIn =
  (email, password) =>
  async ({ page, pressControl }) => {
    await page.getByLabel('Email address').fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await pressControl('Sign in');
    await page.getByRole('alert').waitFor();
  };

const signInWithUserFields =
  (fields, expectedText) =>
  async ({ page, signIn, waitForText }) => {
    await editSnapshots(page, (documents, query) =>
      query.document?.startsWith('users/') ? [{ ...documents[0], ...fields }] : documents,
    );
    await signIn('patient');
    await waitForText(expectedText);
  };

export const scenes = [
  { name: 'sign-in' },
  { name: 'sign-in-invalid', steps: pressInOrder('Sign in') },
  { name: 'sign-in-offline', steps: ({ setOnline }) => setOnline(false) },
  {
    name: 'sign-in-refused',
    expectedConsole: /status of 400/,
    steps: submitSignIn(LOGINS.patient.email, 'wrong password'),
  },
  { name: 'not-enrolled', steps: submitSignIn(LOGINS.unenrolled.email, DEV_PASSWORD) },
  { name: 'reset-password', steps: pressInOrder('Forgotten your password?') },
  { name: 'change-password', steps: signInWithUserFields({ mustChangePassword: true }, 'Save password') },
  {
    name: 'render-fault',
    expectedConsole: /reading 'trim'/,
    steps: signInWithUserFields({ displayName: null }, 'Retry'),
  },
  { name: 'account-loading', login: 'patient', fault: { kind: 'stall', pattern: 'patients' } },
];
