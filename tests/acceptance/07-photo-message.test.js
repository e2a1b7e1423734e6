import { readFileSync } from 'node:fs';

import { attachFile, openMessagesTab } from '../support/message-steps';
import { startDevice } from '../support/start-device';
import { createCareTeam, database } from '../support/study-fixtures';

test("a patient's photo is in the provider's thread within 5 s, as sent", async () => {
  const team = await createCareTeam();
  const provider = await startDevice(team.provider);
  const patient = await startDevice(team.patient);

  await provider.pressControl('Margaret Ellison');
  await openMessagesTab(provider);
  await provider.findByText('No messages yet');
  await openMessagesTab(patient);
  await attachFile(patient, 'Take a photo');
  await patient.pressControl('Send');

  expect(await provider.findByLabelText('Open photo', {}, { timeout: 5000 })).toBeOnTheScreen();
  expect(provider.getByText(/^Margaret Ellison · Patient · Sent /)).toBeOnTheScreen();
  expect(await patient.findByText(/^Sent /)).toBeOnTheScreen();

  const [{ mediaKey }] = await database.readDocuments({ collection: `patients/${team.patientId}/messages` });
  const response = await fetch(await provider.services.mediaStore.getUrl(mediaKey));

  expect((await response.blob()).size).toBe(readFileSync('dev/preview/public/samples/photo.jpg').length);
});
