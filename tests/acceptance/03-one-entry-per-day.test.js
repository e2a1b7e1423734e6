import { saveDiary } from '../support/diary-steps';
import { startDevice } from '../support/start-device';
import { createCareTeam } from '../support/study-fixtures';

test('opening the diary again opens the existing entry', async () => {
  const team = await createCareTeam();
  const patient = await startDevice(team.patient);

  await saveDiary(patient, { walkMinutes: '42' });
  await patient.findByText('Sent');
  await patient.pressControl('Done');
  await patient.pressControl('Diary');

  expect(await patient.findByLabelText('Minutes walked')).toHaveDisplayValue('42');
  expect(patient.getByRole('button', { name: 'Save changes' })).toBeOnTheScreen();
});
