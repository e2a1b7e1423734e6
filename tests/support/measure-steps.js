import { act } from '@testing-library/react-native';

/** Emits durationMs of raw samples while the shin moves to angleDeg, at 100° a second, and stays there. */
export function moveKnee(app, angleDeg, durationMs) {
  app.services.motionSensor.setKneeAngle(angleDeg);
  act(() => app.services.motionSensor.emitSamples(durationMs));
}

/** Opens Measure from Home, and keeps the leg straight through the countdown and the zero. */
export async function zeroPhone(app, motionLabel = 'Bend') {
  app.services.motionSensor.pause();
  await app.pressControl('Measure');
  await app.pressControl(motionLabel, 'radio');
  await app.pressControl('Set to zero');
  moveKnee(app, 0, 6600);
}

/** Bends to angleDeg, holds it for 2 s and straightens. */
export async function measureBend(app, angleDeg) {
  await zeroPhone(app);
  moveKnee(app, angleDeg, angleDeg * 10 + 2000);
  moveKnee(app, 0, 2000);
}
