import { openMessagesTab, sendText } from '../support/message-steps';
import { startDevice } from '../support/start-device';
import { createCareTeam } from '../support/study-fixtures';

// The three attempts take 15 s.
const FAILURE_TIMEOUT_MS = 25_000;

test('a message fails after 3 attempts while the server is unreachable, and a tap delivers it', async () => {
  const team = await createCareTeam();
  const provider = await startDevice(team.provider);
  const patient = await startDevice(team.patient);
  const writeDocument = jest.spyOn(patient.services.firebase, 'writeDocument');

  await openMessagesTab(provider);
  await openMessagesTab(patient);
  patient.proxy.cutConnection();
  await sendText(patient, 'Much better since using the ice.');

  expect(patient.getByText('Sending')).toBeOnTheScreen();
  expect(await patient.findByText('Failed. Tap to retry', {}, { timeout: FAILURE_TIMEOUT_MS })).toBeOnTheScreen();
  expect(writeDocument).toHaveBeenCalledTimes(3);

  patient.proxy.restoreConnection();
  await patient.pressControl('Failed. Tap to retry');

  expect(await patient.findByText(/^Sent /)).toBeOnTheScreen();
  expect(
    await provider.findByLabelText(/^Margaret Ellison, 1 new, .*Much better since using the ice/),
  ).toBeOnTheScreen();
});
