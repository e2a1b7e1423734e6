import { DEV_PASSWORD, LOGINS } from '../../seed/logins.js';
import { pressInOrder } from '../press-in-order.mjs';

const submitSignIn =
  (email, password) =>
  async ({ page, pressControl }) => {
    await page.getByLabel('Email address').fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await pressControl('Sign in');
    await page.getByRole('alert').waitFor();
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
  { name: 'account-loading', login: 'patient', fault: { kind: 'stall', pattern: 'patients' } },
];
