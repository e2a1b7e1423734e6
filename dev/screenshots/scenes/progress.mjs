const STALLED_READINGS = { kind: 'stall', pattern: 'romReadings|diaryEntries' };

const createProgressSteps =
  (controlName) =>
  async ({ pressControl }) => {
    await pressControl('Progress', 'tab');

    if (controlName) {
      await pressControl(controlName);
    }
  };

const createRomTabSteps =
  (patientName, motionLabel) =>
  async ({ pressControl }) => {
    await pressControl(patientName);
    await pressControl(/^ROM$/, 'tab');

    if (motionLabel) {
      await pressControl(motionLabel, 'tab');
    }
  };

export const scenes = [
  { name: 'home', login: 'patient' },
  { name: 'overview', login: 'patient', steps: createProgressSteps() },
  { name: 'chart-choice', login: 'sheila.brennan@bendwell.test', steps: createProgressSteps('Choose a chart') },
  { name: 'pain-history', login: 'patient', steps: createProgressSteps(/^Pain:/) },
  { name: 'empty', login: 'norma.whitfield@bendwell.test', steps: createProgressSteps() },
  { name: 'loading', login: 'patient', fault: STALLED_READINGS, steps: createProgressSteps() },
  { name: 'read-only', login: 'stanley.hughes@bendwell.test', steps: createProgressSteps() },
  { name: 'provider-flexion', login: 'provider', steps: createRomTabSteps('Margaret Ellison') },
  { name: 'provider-extension', login: 'provider', steps: createRomTabSteps('Sheila Brennan', 'Extension') },
  { name: 'provider-empty', login: 'provider', steps: createRomTabSteps('Norma Whitfield') },
];
