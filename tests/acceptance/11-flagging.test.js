import { waitFor } from '@testing-library/react-native';

import { answerDiary, saveDiary } from '../support/diary-steps';
import { startDevice } from '../support/start-device';
import { createCareTeam } from '../support/study-fixtures';

test('pain of 8 flags the patient on the provider list', async () => {
  const team = await createCareTeam();
  const provider = await startDevice(team.provider);
  const patient = await startDevice(team.patient);

  await saveDiary(patient, { pain: 8 });
  await provider.pressControl('Flagged (1)', 'tab');

  expect(provider.getByText('Margaret Ellison')).toBeOnTheScreen();
  expect(provider.getByText('Flagged: pain 8 today')).toBeOnTheScreen();
});

test('pain of 8 for an earlier day that syncs after a review flags again', async () => {
  const team = await createCareTeam();
  const provider = await startDevice(team.provider);
  const patient = await startDevice(team.patient);

  await saveDiary(patient, { pain: 9 });
  await provider.findByText('Flagged: pain 9 today');
  patient.setOnline(false);
  await patient.pressControl('Fill in yesterday’s diary');
  await answerDiary(patient, { pain: 8 });
  await patient.pressControl('Save diary');
  await patient.findByText('Saved on this phone');
  await provider.pressControl('Mark as reviewed');
  await waitFor(() => expect(provider.queryByText(/^Flagged: /)).not.toBeOnTheScreen());
  patient.setOnline(true);

  expect(await provider.findByText('Flagged: pain 8 yesterday')).toBeOnTheScreen();
});
