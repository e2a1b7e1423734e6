import { waitFor } from '@testing-library/react-native';

import { expectCall, pressTexts } from '../support/admin-steps';
import { openApp } from '../support/open-app';
import { renderApp } from '../support/render-app';
import { buildDiaryEntry, NOW, PATIENT_PATH, TODAY } from '../support/sample-study';
import { createError } from '../support/stub-firebase';
import { createStubServices } from '../support/stub-services';

async function openAdmin(texts, documents) {
  const app = await openApp('admin', documents);

  await pressTexts(app, 'Admin', ...texts);

  return app;
}

describe('staff', () => {
  test.each([
    ['Give admin access', 'setAdmin', 'Make Priya an admin', { isAdmin: true }],
    ['Deactivate', 'setProviderActive', 'Deactivate Priya', { isActive: false }],
    ['Correct details', 'updateProvider', 'Save changes', { jobTitle: 'Physiotherapist' }],
  ])('"%s" calls %s with the reason', async (actionText, functionName, submitLabel, expectedInput) => {
    const app = await openAdmin(['Staff', 'Priya Nair', actionText]);

    await app.enterText('Reason', 'New role');
    await pressTexts(app, submitLabel);

    await expectCall(
      app,
      functionName,
      expect.objectContaining({ ...expectedInput, reason: 'New role', userId: 'priya' }),
    );
  });

  test('a refused deactivation names the patients who would have no provider', async () => {
    const app = await openAdmin(['Staff', 'Priya Nair', 'Deactivate']);

    app.services.firebase.callFunction.mockRejectedValueOnce(
      createError('functions/failed-precondition', { reason: 'admin.lastProvider', patientNames: 'Pauline Webb' }),
    );
    await app.enterText('Reason', 'Left the hospital');
    await pressTexts(app, 'Deactivate Priya');

    expect(await app.findByText(/First assign another one to: Pauline Webb/)).toBeOnTheScreen();
  });
});

describe('study settings', () => {
  test('a study without them asks for them, and sends the answers', async () => {
    const app = await openAdmin(['Fill in study settings', 'Choose a time zone'], { 'settings/study': null });

    await app.enterText('Search by city', 'dublin');
    await pressTexts(app, 'Dublin, Europe');
    await app.enterText('Study name', 'Knee Study');
    await app.enterText('Care team phone number', '01 496 0123');
    await app.enterText('Emergency phone number', '112');
    await app.enterText('Reply hours', 'Weekdays');
    await pressTexts(app, 'Save settings');
    await app.findByText('The study settings are saved');

    expect(app.services.firebase.callFunction).toHaveBeenCalledWith('saveStudySettings', {
      name: 'Knee Study',
      defaultTimeZone: 'Europe/Dublin',
      careTeamPhone: '01 496 0123',
      emergencyPhone: '112',
      replyHours: 'Weekdays',
    });
  });
});

describe('audit trail', () => {
  const buildEvent = (id, fields) => ({
    [`auditEvents/${id}`]: {
      action: 'providersAssigned',
      actorName: 'Tom Okafor',
      subjectName: 'Margaret Ellison',
      patientId: null,
      recordId: null,
      reason: null,
      previousValues: {},
      newValues: {},
      createdAt: NOW,
      ...fields,
    },
  });

  test('an event shows who, what, when, why and both values', async () => {
    const event = buildEvent('event', {
      previousValues: { providerUserIds: ['priya'] },
      newValues: { providerUserIds: ['priya', 'tom'] },
      reason: 'Holiday cover',
    });
    const app = await openAdmin(['Audit trail'], event);

    expect(await app.findByText('Tom Okafor changed Margaret Ellison’s providers')).toBeOnTheScreen();
    expect(app.getByText('18 March 2027 at 10:00')).toBeOnTheScreen();
    expect(app.getByText('Reason: “Holiday cover”')).toBeOnTheScreen();
    expect(
      app.getByLabelText('Assigned providers changed from Priya Nair to Priya Nair, Tom Okafor'),
    ).toBeOnTheScreen();
  });

  test('the last page has no button for earlier events', async () => {
    const events = Array.from({ length: 26 }, (_, index) => buildEvent(`event-${index}`));
    const app = await openAdmin(['Audit trail', 'Show earlier events'], Object.assign({}, ...events));

    await waitFor(() => expect(app.queryAllByText('Show earlier events')).toHaveLength(0));
  });

  test('a failed first page loads on Retry', async () => {
    const app = await openAdmin([], buildEvent('event', { action: 'studyExported' }));

    app.services.firebase.readDocuments.mockRejectedValueOnce(createError('unknown'));
    await pressTexts(app, 'Audit trail', 'Retry');

    expect(await app.findByText('Tom Okafor exported the study data')).toBeOnTheScreen();
  });
});

test('a provider sees the previous and new answers of an edited diary entry', async () => {
  const app = await openApp('provider', {
    ...buildDiaryEntry(TODAY, { pain: 4, updatedAt: NOW }),
    [`${PATIENT_PATH}/recordRevisions/revision`]: {
      recordId: TODAY,
      editedAt: NOW,
      previousValues: { pain: 8 },
      newValues: { pain: 4 },
    },
  });

  await pressTexts(app, 'Margaret Ellison', 'Diary');
  await app.pressControl(/: pain 4, walked/);

  expect(await app.findByLabelText('Pain changed from 8 out of 10 to 4 out of 10')).toBeOnTheScreen();
});

describe('export', () => {
  const KEY = 'exports/tom/export.zip';
  const ZIP_URL = 'data:application/zip;base64,UEsFBg==';

  const expectNoLocalFile = (services) =>
    waitFor(async () => expect(await services.fileSystem.listFileNames()).toEqual([]));

  async function openExport() {
    const app = await openAdmin(['Export study data']);

    app.services.firebase.callFunction.mockResolvedValue({ key: KEY, patientCount: 1 });
    jest.spyOn(app.services.mediaStore, 'getUrl').mockResolvedValue(ZIP_URL);
    jest.spyOn(app.services.mediaStore, 'remove');

    return app;
  }

  test('the request waits for up to 540 seconds', async () => {
    const app = await openExport();

    await pressTexts(app, 'Create export');
    await app.findByText('Your export is ready');

    expect(app.services.firebase.callFunction).toHaveBeenCalledWith('exportStudy', {}, { timeoutMs: 540_000 });
  });

  test('finishing leaves no file in the store or on the phone', async () => {
    const app = await openExport();

    await pressTexts(app, 'Create export', 'Finish and delete the file');

    expect(app.services.mediaStore.remove).toHaveBeenCalledWith(KEY);
    await expectNoLocalFile(app.services);
  });

  test('a failed download shows its reason, and removes the file from the store', async () => {
    const app = await openExport();

    app.services.mediaStore.getUrl.mockRejectedValue(createError('unavailable', { reason: 'media.storeUnavailable' }));
    await pressTexts(app, 'Create export');

    expect(await app.findByText(/file storage is not responding/)).toBeOnTheScreen();
    expect(app.services.mediaStore.remove).toHaveBeenCalledWith(KEY);
  });

  test('a timeout is explained', async () => {
    const app = await openExport();

    app.services.firebase.callFunction.mockRejectedValue(createError('functions/deadline-exceeded'));
    await pressTexts(app, 'Create export');

    expect(await app.findByText(/The server took too long/)).toBeOnTheScreen();
  });

  test('an export that is stopped is removed from the store, and not shared', async () => {
    const app = await openExport();
    let resolveExport;

    app.services.firebase.callFunction.mockReturnValueOnce(new Promise((resolve) => (resolveExport = resolve)));
    await pressTexts(app, 'Create export');
    await app.pressControl('Back');
    await pressTexts(app, 'Stop the export');
    await waitFor(() =>
      expect(app.queryAllByText('Gathering the data', { includeHiddenElements: true })).toHaveLength(0),
    );
    resolveExport({ key: KEY, patientCount: 1 });

    await waitFor(() => expect(app.services.mediaStore.remove).toHaveBeenCalledWith(KEY));
    expect(app.services.shareSheet.getSharedFiles()).toEqual([]);
  });

  test('a file left by a closed app is deleted at the next launch', async () => {
    const services = createStubServices(null);

    await services.fileSystem.downloadFile(ZIP_URL, 'exports/bendwell-export.zip');
    renderApp(services);

    await expectNoLocalFile(services);
  });
});
