const ZERO_POSE = [0, 6600];

/** Each pose is [kneeAngleDeg, durationMs]. The sensor is paused, so the screen stays as the last pose leaves it. */
async function measureKnee({ page, pressControl, waitForText }, motionLabel, poses) {
  await pressControl(/^Measure$/);
  await pressControl(motionLabel, 'radio');
  await page.evaluate(() => window.bendwell.services.motionSensor.pause());
  await pressControl('Set to zero');
  await waitForText('Get ready');

  for (const pose of poses) {
    await page.evaluate(([kneeAngleDeg, durationMs]) => {
      window.bendwell.services.motionSensor.setKneeAngle(kneeAngleDeg);
      window.bendwell.services.motionSensor.emitSamples(durationMs);
    }, pose);
  }
}

const createAttemptScene = (name, motionLabel, poses, { login = 'patient', finalControl } = {}) => ({
  name,
  login,
  async steps(preview) {
    await preview.setFault({ kind: 'stall', pattern: 'romReadings/' });
    await measureKnee(preview, motionLabel, poses);

    if (finalControl) {
      await preview.pressControl(finalControl);
    }
  },
});

const openMeasure = ({ pressControl }) => pressControl(/^Measure$/);

export const scenes = [
  { name: 'setup', login: 'patient', steps: openMeasure },
  {
    name: 'setup-extension',
    login: 'raymond.pike@bendwell.test',
    async steps(preview) {
      await openMeasure(preview);
      await preview.pressControl('Straighten', 'radio');
    },
  },
  createAttemptScene('live-countdown', 'Bend', [[0, 2200]], { login: 'raymond.pike@bendwell.test' }),
  createAttemptScene('live-hold', 'Bend', [ZERO_POSE, [96, 2100]]),
  createAttemptScene('live-held', 'Bend', [ZERO_POSE, [96, 3500]]),
  createAttemptScene('live-extension', 'Straighten', [ZERO_POSE, [8, 1600]]),
  createAttemptScene('question', 'Straighten', [ZERO_POSE, [8, 3000]]),
  createAttemptScene('result', 'Bend', [ZERO_POSE, [99, 8000]]),
  createAttemptScene('result-discard', 'Bend', [ZERO_POSE, [40, 8000]], { finalControl: 'Discard' }),
  createAttemptScene('result-both-knees', 'Straighten', [ZERO_POSE, [8, 3000]], {
    finalControl: 'Yes, save it',
    login: 'sheila.brennan@bendwell.test',
  }),
  createAttemptScene('out-of-range', 'Bend', [ZERO_POSE, [170, 9000]]),
  createAttemptScene('no-hold', 'Bend', [[0, 66_000]]),
  {
    name: 'interrupted',
    login: 'patient',
    async steps(preview) {
      await measureKnee(preview, 'Bend', [ZERO_POSE]);
      await preview.page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
      });
      await preview.waitForText('Measuring stopped');
    },
  },
  {
    name: 'no-sensor',
    login: 'patient',
    async steps(preview) {
      await preview.page.evaluate(() => window.bendwell.services.motionSensor.setAvailable(false));
      await openMeasure(preview);
    },
  },
  { name: 'family', login: 'family', steps: openMeasure },
  { name: 'read-only', login: 'stanley.hughes@bendwell.test', steps: openMeasure },
];
