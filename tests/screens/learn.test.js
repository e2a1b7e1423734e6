import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openApp, setAppState } from '../support/open-app';
import { renderApp } from '../support/render-app';
import { buildResource } from '../support/sample-resources';
import { NOW } from '../support/sample-study';

const VIEW_PATH = 'resourceViews/margaret';

const DOCUMENTS = {
  ...buildResource('Using stairs'),
  ...buildResource('Using ice', { publishedAt: NOW - 1, topic: 'Swelling' }),
  ...buildResource('Your diary', { audience: 'patients', publishedAt: NOW - 2 }),
  [VIEW_PATH]: { lastSeenAt: NOW - 2 },
};

async function openLearn(role = 'patient', documents = DOCUMENTS) {
  const app = await openApp(role, documents);

  await app.pressControl('Learn', 'tab');

  return app;
}

const waitUntilSeen = (app) =>
  waitFor(() => expect(app.services.firebase.getDocument(VIEW_PATH)).toEqual({ lastSeenAt: NOW }));

afterEach(() => setAppState('active'));

test('the tab and the Home tile count the new resources', async () => {
  const app = await openApp('patient', DOCUMENTS);

  expect(await app.findAllByLabelText('Learn, 2 new')).toHaveLength(2);
});

test('opening an article clears only its own badge', async () => {
  const app = await openLearn();

  await app.pressControl('Using stairs');
  await app.pressControl('Back');

  expect(await app.findByLabelText(/^Using stairs/)).toBeOnTheScreen();
  expect(app.getByLabelText(/^New, Using ice/)).toBeOnTheScreen();
});

test('leaving Learn offline clears the count, and is sent on reconnection', async () => {
  const app = await openLearn();

  app.services.networkMonitor.setOnline(false);
  await app.pressControl('Home', 'tab');
  expect(await app.findAllByLabelText('Learn')).toHaveLength(2);

  app.services.networkMonitor.setOnline(true);
  await waitUntilSeen(app);
});

test('leaving the app ends the visit', async () => {
  const app = await openLearn();

  setAppState('background');

  await waitUntilSeen(app);
});

test('opening Settings ends the visit', async () => {
  const app = await openLearn();

  await app.pressControl('Settings');

  await waitUntilSeen(app);
});

test('a topic hides the other topics', async () => {
  const app = await openLearn();

  await app.pressControl('Swelling', 'tab');

  expect(app.getByText('Using ice')).toBeOnTheScreen();
  expect(app.queryByText('Using stairs')).toBeNull();
});

test('family does not see a resource for patients', async () => {
  const app = await openLearn('family');

  expect(await app.findByText('Using stairs')).toBeOnTheScreen();
  expect(app.queryByText('Your diary')).toBeNull();
});

test('an unopened article can be read after an offline restart', async () => {
  const { closeApp, services, waitUntilStored } = await openApp('patient', DOCUMENTS);

  await waitUntilStored('resources', 'Hold the rail.');
  closeApp();
  services.firebase.setStalled(true);
  services.networkMonitor.setOnline(false);

  const app = renderApp(services);

  await app.pressControl('Learn', 'tab');
  await app.pressControl('Using stairs');

  expect(await app.findByText('Hold the rail.')).toBeOnTheScreen();
});

test('a link in an article opens', async () => {
  const body = '# Advice\n\n1. Rest\n\n> - [Read more](https://example.test/stairs)';
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const app = await openLearn('patient', buildResource('Using stairs', { body }));

  await app.pressControl('Using stairs');
  await app.pressControl('Read more', 'link');

  expect(openUrl).toHaveBeenCalledWith('https://example.test/stairs');
});

test('an open article disappears when it is unpublished', async () => {
  const app = await openLearn('patient', buildResource('Using stairs'));

  await app.pressControl('Using stairs');
  app.services.firebase.setDocuments(buildResource('Using stairs', { isPublished: false }));
  await app.pressControl('Back to Learn');

  expect(await app.findByText('Nothing to read yet')).toBeOnTheScreen();
});
