import { addDays } from '@bendwell/domain/time';

import { getLocalDate } from '@/utils/local-dates';

import { submitCallTime } from '../support/call-steps';
import { startDevice } from '../support/start-device';
import { createCareTeam } from '../support/study-fixtures';

async function openScheduleForm(provider, patientName) {
  await provider.pressControl('Schedule');
  await provider.pressControl('Choose a patient');
  await provider.pressControl(patientName);
}

test('a provider with a call from 10:00 to 10:30 is refused another at 10:15, and can move it to 10:30', async () => {
  const date = addDays(getLocalDate(Date.now()), 1);
  const team = await createCareTeam();

  await createCareTeam({ displayName: 'Dennis Hartley', provider: team.provider });

  const provider = await startDevice(team.provider);

  await provider.pressControl('Calls', 'tab');
  await openScheduleForm(provider, 'Margaret Ellison');
  await submitCallTime(provider, { date, time: '10:00' });
  await provider.findByText('Tomorrow, 10:00 to 10:30');
  await openScheduleForm(provider, 'Dennis Hartley');
  await submitCallTime(provider, { date, time: '10:15' });

  expect(
    await provider.findByText('You already have a call from 10:00 to 10:30. Choose another time.'),
  ).toBeOnTheScreen();

  await submitCallTime(provider, { date, time: '10:30' });

  expect(await provider.findByText('Tomorrow, 10:30 to 11:00')).toBeOnTheScreen();
});
