const openDiary = ({ pressControl }) => pressControl(/^Diary/);

async function answerDiary(preview, pain) {
  const { page, pressControl } = preview;

  await openDiary(preview);

  for (let pressCount = 0; pressCount < pain; pressCount += 1) {
    await pressControl('More pain');
  }

  await page.getByLabel('Minutes walked').fill('25');
  await page.getByLabel('Steps', { exact: true }).fill('1,850');

  for (const choice of await page.getByRole('radio', { name: /3, A little effort/ }).all()) {
    await choice.click();
  }
}

async function openHistory(preview) {
  await openDiary(preview);
  await preview.pressControl('See past entries');
}

async function saveRefusedDiary(preview) {
  await answerDiary(preview, 1);
  await preview.page.evaluate(() => {
    const refusal = Object.assign(new Error('Simulated refusal'), { code: 'permission-denied' });

    window.bendwell.services.firebase.writeDocument = () => Promise.reject(refusal);
  });
  await preview.pressControl('Save diary');
  await preview.waitForText('Retry');
}

export const scenes = [
  { name: 'form', login: 'patient', steps: openDiary },
  { name: 'form-answered', login: 'patient', steps: (preview) => answerDiary(preview, 3) },
  {
    name: 'form-errors',
    login: 'patient',
    async steps(preview) {
      await openDiary(preview);
      await preview.pressControl('Save diary');
    },
  },
  {
    name: 'saved-offline-high-pain',
    login: 'patient',
    async steps(preview) {
      await answerDiary(preview, 8);
      await preview.setOnline(false);
      await preview.pressControl('Save diary');
    },
  },
  { name: 'refused', login: 'patient', steps: saveRefusedDiary },
  {
    name: 'refused-in-settings',
    login: 'patient',
    async steps(preview) {
      await saveRefusedDiary(preview);
      await preview.pressControl(/^Done$/);
      await preview.pressControl('Settings');
    },
  },
  { name: 'history', login: 'patient', steps: openHistory },
  { name: 'history-empty', login: 'norma.whitfield@bendwell.test', steps: openHistory },
  {
    name: 'locked-entry',
    login: 'patient',
    async steps(preview) {
      await openHistory(preview);
      await preview.page
        .getByRole('button', { name: /Walked/ })
        .nth(4)
        .click();
    },
  },
  { name: 'read-only', login: 'pauline.webb@bendwell.test', steps: openDiary },
  { name: 'family', login: 'family', steps: openDiary },
];
