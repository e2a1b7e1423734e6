import { measureBend } from '../support/measure-steps';
import { startDevice } from '../support/start-device';
import { createCareTeam } from '../support/study-fixtures';

test('a flexion of 170° is rejected with the retry message', async () => {
  const team = await createCareTeam();
  const patient = await startDevice(team.patient);

  await measureBend(patient, 170);

  expect(await patient.findByText('Reading out of range, please retry')).toBeOnTheScreen();

  await patient.pressControl('Back to Home');

  expect(await patient.findByText('No reading yet')).toBeOnTheScreen();
});
