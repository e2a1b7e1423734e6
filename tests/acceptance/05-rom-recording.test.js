import { measureBend } from '../support/measure-steps';
import { startDevice } from '../support/start-device';
import { createCareTeam } from '../support/study-fixtures';

test('a 90° bend held for 2 s is saved and plotted', async () => {
  const team = await createCareTeam();
  const patient = await startDevice(team.patient);

  await measureBend(patient, 90);

  expect(await patient.findByText('Sent')).toBeOnTheScreen();

  await patient.pressControl('See my progress');

  expect(await patient.findByLabelText('Right knee bend chart. One value: 90° today.')).toBeOnTheScreen();
});

test('the provider receives a reading made offline, and then its discard', async () => {
  const team = await createCareTeam();
  const provider = await startDevice(team.provider);
  const patient = await startDevice(team.patient);

  await provider.pressControl('Margaret Ellison');
  await provider.pressControl('ROM', 'tab');
  patient.setOnline(false);
  await measureBend(patient, 90);
  await patient.findByText('Saved on this phone');
  patient.setOnline(true);

  expect(await provider.findByLabelText(/^Right knee bend chart. One value: 90°/)).toBeOnTheScreen();

  await patient.pressControl('Discard');
  await patient.pressControl('Discard reading');

  expect(await provider.findByText('No readings yet')).toBeOnTheScreen();
});
