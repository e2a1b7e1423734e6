import { startDevice } from '../support/start-device';
import { createCareTeam } from '../support/study-fixtures';

test('a family member who opens the diary gets an explanation and no form', async () => {
  const team = await createCareTeam();
  const family = await startDevice(team.family);

  await family.pressControl('Diary');

  expect(await family.findByText('Only the patient can record this')).toBeOnTheScreen();
  expect(family.queryByLabelText('Minutes walked')).not.toBeOnTheScreen();
});
