const NO_PLAN_LOGIN = 'norma.whitfield@bendwell.test';
const WITHDRAWN_LOGIN = 'pauline.webb@bendwell.test';

export const scenes = [
  { name: 'home', login: 'patient' },
  { name: 'home-offline', login: 'patient', steps: ({ setOnline }) => setOnline(false) },
  { name: 'home-no-plan', login: NO_PLAN_LOGIN },
  { name: 'home-before-surgery', login: 'trevor.lindsay@bendwell.test' },
  { name: 'home-read-only', login: WITHDRAWN_LOGIN },
  { name: 'home-family', login: 'family' },
  { name: 'home-loading', login: 'patient', fault: { kind: 'stall', pattern: 'plans' } },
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
