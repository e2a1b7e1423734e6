import { addDays } from '@bendwell/domain/time';
import { waitFor } from '@testing-library/react-native';

import { getLocalDate } from '@/utils/local-dates';

import { sendCallRequest, submitCallTime } from '../support/call-steps';
import { setAppState } from '../support/open-app';
import { toInstant } from '../support/sample-study';
import { startDevice } from '../support/start-device';
import { createCareTeam } from '../support/study-fixtures';

test('a request scheduled for tomorrow at 10:00 shows with a reminder, and Join opens at 09:50', async () => {
  const tomorrow = addDays(getLocalDate(Date.now()), 1);
  const joinTime = toInstant(`${tomorrow}T09:50`);
  const team = await createCareTeam();
  const provider = await startDevice(team.provider);
  const patient = await startDevice(team.patient);

  await patient.pressControl('Turn on reminders');
  await patient.pressControl('Calls');
  await sendCallRequest(patient, { date: tomorrow, reason: 'My knee is stiff' });
  await patient.findByText('Waiting for a reply');
  await provider.pressControl('Calls, 1 new', 'tab');
  await provider.pressControl('Approve and set time');
  await submitCallTime(provider, { date: tomorrow, time: '10:00' });

  expect(await patient.findByText('Tomorrow, 10:00 to 10:30')).toBeOnTheScreen();
  expect(patient.getByText('We’ll remind you. Join opens at 9:50.')).toBeOnTheScreen();
  await waitFor(() =>
    expect(patient.services.localNotifications.getScheduledNotifications()).toContainEqual(
      expect.objectContaining({ triggerAt: joinTime }),
    ),
  );
  expect(patient.queryByRole('button', { name: 'Join call' })).not.toBeOnTheScreen();

  patient.services.clock.setTime(joinTime - 500);
  setAppState('active');
  await patient.pressControl('Join call');

  expect(await patient.findByText(/^Connected/)).toBeOnTheScreen();
});
