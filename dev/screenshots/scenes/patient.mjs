import { editSnapshots } from '../edit-snapshots.mjs';
import { lengthenTexts } from '../lengthen-texts.mjs';

const NO_PLAN_LOGIN = 'norma.whitfield@bendwell.test';
const WITHDRAWN_LOGIN = 'pauline.webb@bendwell.test';

async function signInWithLongTexts({ page, signIn }, login) {
  await editSnapshots(page, lengthenTexts);
  await signIn(login);
}

export const scenes = [
  { name: 'home', login: 'patient' },
  { name: 'home-offline', login: 'patient', steps: ({ setOnline }) => setOnline(false) },
  { name: 'home-no-plan', login: NO_PLAN_LOGIN },
  { name: 'home-before-surgery', login: 'trevor.lindsay@bendwell.test' },
  { name: 'home-read-only', login: WITHDRAWN_LOGIN },
  { name: 'home-family', login: 'family' },
  { name: 'home-loading', login: 'patient', fault: { kind: 'stall', pattern: 'plans' } },
  { name: 'home-long-names', steps: (preview) => signInWithLongTexts(preview, 'patient') },
  {
    name: 'home-scrolled',
    login: 'patient',
    steps: ({ page }) => page.getByRole('button', { name: 'When to get help' }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-long-names',
    async steps(preview) {
      await signInWithLongTexts(preview, 'family');
      await preview.pressControl('Settings');
    },
  },
  { name: 'help', login: 'patient', steps: ({ pressControl }) => pressControl('When to get help') },
  { name: 'settings', login: 'patient', steps: ({ pressControl }) => pressControl('Settings') },
  {
    name: 'sign-out',
    login: 'patient',
    async steps({ pressControl }) {
      await pressControl('Settings');
      await pressControl('Sign out');
    },
  },
];
