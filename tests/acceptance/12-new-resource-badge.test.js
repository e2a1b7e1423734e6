import { waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { startDevice } from '../support/start-device';
import { createCareTeam, database } from '../support/study-fixtures';

test('a published resource is marked "New" until the patient has viewed it', async () => {
  const team = await createCareTeam();
  // Every test run shares the resources collection, so the title is unique.
  const title = `Walking outdoors ${randomUUID().slice(0, 8)}`;
  const admin = await startDevice(team.admin);

  await admin.pressControl('Library', 'tab');
  await admin.pressControl('Resources', 'tab');
  await admin.pressControl('Add');
  await admin.enterText('Title', title);
  await admin.enterText('Topic', 'Moving');
  await admin.enterText('Text', 'Start on **level** ground.');
  await admin.pressControl('Choose picture');
  await admin.findByText('Remove picture');
  await admin.pressControl('Publish');
  await admin.findByText('Published in Learn');
  admin.closeApp();

  const patient = await startDevice(team.patient);
  const findCard = () => patient.findByLabelText(new RegExp(title));

  await patient.pressControl('Learn', 'tab');
  expect(await within(await findCard()).findByText('New')).toBeOnTheScreen();

  await patient.pressControl(title);
  expect(await patient.findByText('Start on level ground.')).toBeOnTheScreen();

  await patient.pressControl('Back');
  expect(within(await findCard()).queryByText('New')).toBeNull();

  await patient.pressControl('Home', 'tab');
  await waitFor(async () => expect(await database.readDocument(`resourceViews/${team.patient.id}`)).not.toBeNull());
});
