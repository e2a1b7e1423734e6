import { pressInOrder } from '../press-in-order.mjs';

const denyThenPress =
  (...controls) =>
  async (preview) => {
    await preview.page.evaluate(() => window.bendwell.services.permissions.setPromptAnswer('notifications', 'denied'));
    await pressInOrder('Turn on reminders', ...controls)(preview);
  };

const REGISTRATION_FAULT = { kind: 'stall', pattern: 'registerDevice' };

export const scenes = [
  {
    name: 'prompt',
    login: 'patient',
    steps: ({ page }) => page.getByRole('button', { name: 'Not now' }).scrollIntoViewIfNeeded(),
  },
  { name: 'prompt-denied', login: 'patient', steps: denyThenPress() },
  { name: 'prompt-provider', login: 'provider', steps: pressInOrder([/^Messages/, 'tab']) },
  {
    name: 'settings',
    login: 'patient',
    fault: REGISTRATION_FAULT,
    steps: pressInOrder('Turn on reminders', 'Settings'),
  },
  { name: 'settings-not-asked', login: 'family', steps: pressInOrder('Settings') },
  { name: 'settings-denied', login: 'patient', steps: denyThenPress('Settings') },
  {
    name: 'settings-provider',
    login: 'provider',
    fault: REGISTRATION_FAULT,
    steps: pressInOrder('Settings', 'Turn on notifications', ['Call reminder', 'switch']),
  },
];
