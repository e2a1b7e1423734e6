import { DAY_MS } from '@bendwell/domain/time';
import { waitFor } from '@testing-library/react-native';

import { getLocalDate } from '@/utils/local-dates';

import { saveDiary } from '../support/diary-steps';
import { startDevice } from '../support/start-device';
import { createCareTeam, database } from '../support/study-fixtures';

test('an entry saved offline reaches the provider when the connection returns', async () => {
  const team = await createCareTeam();
  const provider = await startDevice(team.provider);
  const patient = await startDevice(team.patient);

  await provider.pressControl('Margaret Ellison');
  await provider.pressControl('Diary', 'tab');
  await patient.findByLabelText('Diary, Due');
  patient.setOnline(false);
  await saveDiary(patient, { pain: 6 });

  expect(patient.getByText('Saved on this phone')).toBeOnTheScreen();
  expect(await provider.findByText('No diary entries yet')).toBeOnTheScreen();

  patient.setOnline(true);

  expect(await patient.findByText('Sent')).toBeOnTheScreen();
  expect(await provider.findByLabelText(/^Today: pain 6, walked 25 minutes/)).toBeOnTheScreen();
});

test('an entry saved offline survives a restart and syncs five days later', async () => {
  const team = await createCareTeam();
  const patient = await startDevice(team.patient);

  await patient.findByLabelText('Diary, Due');
  patient.setOnline(false);
  patient.services.clock.setOffset(-5 * DAY_MS);
  await saveDiary(patient, { pain: 6 });

  const entryPath = `patients/${team.patientId}/diaryEntries/${getLocalDate(patient.services.clock.getTime())}`;

  patient.services.clock.setOffset(0);

  const restartedPatient = patient.restartApp();

  await restartedPatient.findByText('Hello, Margaret');
  restartedPatient.setOnline(true);

  await waitFor(async () => expect(await database.readDocument(entryPath)).toMatchObject({ pain: 6 }));
});
