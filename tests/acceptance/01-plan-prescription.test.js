import { randomUUID } from 'node:crypto';

import { startDevice } from '../support/start-device';
import { createCareTeam, createExercise } from '../support/study-fixtures';

test('the patient sees both exercises of a new plan with their prescriptions', async () => {
  const team = await createCareTeam();
  // Every test file shares the library, so these two are found by a unique suffix.
  const suffix = randomUUID().slice(0, 8);
  const bridges = await createExercise({ name: `Bridges ${suffix}` });
  const lunges = await createExercise({
    name: `Lunges ${suffix}`,
    defaultPrescription: { sets: 2, reps: 8, holdSec: 0, timesPerDay: 1 },
  });
  const provider = await startDevice(team.provider);

  await provider.pressControl('Margaret Ellison');
  await provider.pressControl('Create a plan');
  await provider.pressControl('Add from library');
  await provider.enterText('Search exercises', suffix);
  await provider.pressControl(bridges.name, 'checkbox');
  await provider.pressControl(lunges.name, 'checkbox');
  await provider.pressControl('Add 2 exercises');
  await provider.pressControl(lunges.name);
  await provider.pressControl('Increase Reps');
  await provider.pressControl('Save as version 1');
  await provider.findByText('Version 1 is active');

  const patient = await startDevice(team.patient);

  await patient.pressControl('Exercises', 'tab');

  expect(
    await patient.findByLabelText(new RegExp(`^${bridges.name}, 3 sets of 10, Hold 5 sec · 2 times a day`)),
  ).toBeOnTheScreen();
  expect(patient.getByLabelText(new RegExp(`^${lunges.name}, 2 sets of 9, No hold · Once a day`))).toBeOnTheScreen();
});
