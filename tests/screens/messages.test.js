import { fireEvent, waitFor } from '@testing-library/react-native';

import * as dateFormats from '@/utils/format-dates';

import { openMessagesTab, sendText } from '../support/message-steps';
import { openApp, setAppState } from '../support/open-app';
import { renderApp } from '../support/render-app';
import { buildNumberedThread, buildReadCursor, buildThread } from '../support/sample-messages';
import { buildPatient, NOW, PATIENT_PATH, toInstant } from '../support/sample-study';
import { createError } from '../support/stub-firebase';

const QUESTION = { body: 'How is the swelling?' };

afterEach(() => setAppState('active'));

async function openThread(documents, role = 'patient') {
  const app = await openApp(role, documents);

  await openMessagesTab(app);

  return app;
}

async function openThreadWithRefusedMessage() {
  const app = await openThread();

  app.services.firebase.writeDocument.mockRejectedValue(createError('permission-denied'));
  await sendText(app, 'Much better');
  await app.findByText('Failed. Tap to retry');

  return app;
}

describe('the thread', () => {
  test('names its readers, and the day, sender and role of each message', async () => {
    const app = await openThread(buildThread([{ ...QUESTION, sentAt: toInstant('2027-03-15T09:05') }]));

    expect(await app.findByText('Priya Nair · Physiotherapist · Sent 9:05')).toBeOnTheScreen();
    expect(app.getByText(/^Monday 15 March/)).toBeOnTheScreen();
    expect(app.getByText('With your care team and Helen (family)')).toBeOnTheScreen();
  });

  test('says who has seen a message', async () => {
    const app = await openThread({
      ...buildThread([{ senderId: 'margaret', body: 'Much better', sentAt: NOW }]),
      ...buildReadCursor('priya', NOW),
      ...buildReadCursor('tom', NOW - 1),
    });

    expect(await app.findByText('Seen by Priya')).toBeOnTheScreen();
  });

  test('keeps a draft across a restart', async () => {
    const app = await openThread();

    await app.enterText('Write a message', 'Is it normal to');
    await app.waitUntilStored('drafts', 'Is it normal to');
    app.closeApp();

    const restartedApp = renderApp(app.services);

    await openMessagesTab(restartedApp);
    expect(await restartedApp.findByDisplayValue('Is it normal to')).toBeOnTheScreen();
  });

  test('keeps no draft of spaces alone', async () => {
    const app = await openThread();

    await app.enterText('Write a message', '  ');
    fireEvent(app.getByLabelText('Write a message'), 'blur');

    expect(app.getByLabelText('Write a message')).toHaveProp('value', '');
  });

  test('refuses 4,001 characters', async () => {
    const app = await openThread();

    await app.enterText('Write a message', 'a'.repeat(4001));

    expect(app.getByText('This is too long. Use 4,000 characters or fewer.')).toBeOnTheScreen();
    expect(app.getByLabelText('Send')).toBeDisabled();
  });

  test("explains a withdrawn patient's account in place of the composer", async () => {
    const app = await openThread(buildPatient({ status: 'withdrawn' }), 'family');

    await app.findByText('No messages yet');

    expect(app.getByText('Margaret has left the study')).toBeOnTheScreen();
    expect(app.queryByLabelText('Write a message')).toBeNull();
  });

  test('lets a draft be deleted after it has become read-only', async () => {
    const app = await openThread();

    await app.enterText('Write a message', 'Is it normal to');
    app.services.firebase.setDocuments(buildPatient({ status: 'completed' }));
    await app.findByText('Your draft was not sent');
    await app.pressControl('Delete message');
    await app.pressControl('Delete');

    await waitFor(() => expect(app.queryByText('Is it normal to')).toBeNull());
  });
});

describe('a failed message', () => {
  test('is reported on Home', async () => {
    const app = await openThreadWithRefusedMessage();

    await app.pressControl('Home', 'tab');

    expect(await app.findByText('1 message not sent')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    const app = await openThreadWithRefusedMessage();

    await app.pressControl('Delete message');
    await app.pressControl('Delete');

    expect(await app.findByText('No messages yet')).toBeOnTheScreen();
  });
});

describe('unread messages', () => {
  test('show on Home and on the tab', async () => {
    const app = await openApp('patient', buildThread([QUESTION, { senderId: 'tom', body: 'Keep it raised.' }]));

    expect(await app.findByLabelText('Messages, 2 unread. From Priya and Tom')).toBeOnTheScreen();
    expect(app.getByRole('tab', { name: 'Messages, 2 new' })).toBeOnTheScreen();
  });

  test('stay unread while another tab is showing', async () => {
    const app = await openThread();

    await app.pressControl('Home', 'tab');
    app.services.firebase.setDocuments(buildThread([QUESTION]));
    await app.findByText('How is the swelling?', { includeHiddenElements: true });

    expect(app.getByRole('tab', { name: 'Messages, 1 new' })).toBeOnTheScreen();
  });

  test('are read only when the app returns to the foreground', async () => {
    const app = await openThread();
    const getCursor = () => app.services.firebase.getDocument(`${PATIENT_PATH}/readCursors/margaret`);

    setAppState('background');
    app.services.firebase.setDocuments(buildThread([{ ...QUESTION, sentAt: NOW }]));
    await app.findByText('How is the swelling?');
    expect(getCursor()).toBeNull();

    setAppState('active');
    await waitFor(() => expect(getCursor()).toMatchObject({ lastReadAt: NOW }));
  });

  test('show in the patient list, and clear when the provider opens the thread', async () => {
    const app = await openApp('provider', buildThread([{ senderId: 'helen', body: 'Mum slept well.' }]));

    expect(await app.findByText('1 new')).toBeOnTheScreen();

    await openMessagesTab(app);
    await app.pressControl('Margaret Ellison, 1 new, 9:00, Helen: Mum slept well.');
    await app.findByText('Mum slept well.');
    expect(await app.findByLabelText('Messages')).toBeSelected();
  });
});

describe('a long thread', () => {
  test('of 10,000 messages opens by reading one page', async () => {
    const app = await openThread(buildNumberedThread(10_000));
    const { firebase } = app.services;

    await app.findByText('Message 10000');

    const queries = [...firebase.getListeners().map(({ query }) => query), ...firebase.readDocuments.mock.calls.flat()];

    expect(queries.filter((query) => query.collection === `${PATIENT_PATH}/messages`)).toMatchObject([{ limit: 50 }]);
  });

  test('loads by page, and keeps queued and new messages', async () => {
    const app = await openThread(buildNumberedThread(120));
    // The list is virtualised, so most of its rows are not rendered.
    const listBodies = () => app.getByTestId('message-list').props.data.map((row) => row.message.body);

    app.services.firebase.writeDocument.mockRejectedValue(createError('unknown'));
    await sendText(app, 'Queued');
    fireEvent(app.getByTestId('message-list'), 'endReached');
    await waitFor(() => expect(listBodies()).toHaveLength(101));
    app.services.firebase.setDocuments(buildThread([{ id: 'new', body: 'New', sentAt: NOW }]));
    await app.findByText('New');

    expect(listBodies()).toEqual([
      'Queued',
      'New',
      ...Array.from({ length: 100 }, (_, index) => `Message ${120 - index}`),
    ]);
  });

  test('renders no row while the user types', async () => {
    // Every render of a sent row formats its time.
    const formatTime = jest.spyOn(dateFormats, 'formatTime');
    const app = await openThread({ ...buildNumberedThread(10), ...buildReadCursor('margaret', NOW) });

    await app.findByText('Message 1');
    expect(formatTime).toHaveBeenCalledTimes(10);

    await app.enterText('Write a message', 'M');
    await app.enterText('Write a message', 'Much better');
    expect(formatTime).toHaveBeenCalledTimes(10);
  });
});
