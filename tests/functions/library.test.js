import { randomUUID } from 'node:crypto';

import { saveExercise, setExerciseArchived } from '../../functions/src/library/exercises';
import { saveResource, setResourcePublished } from '../../functions/src/library/resources';
import { getObjectSize, putObject } from '../../functions/src/media/object-store';
import { importResources } from '../../scripts/content/import-resources';
import { createStudy } from '../support/create-study';
import { expectRefusal, readAuditEvents } from '../support/server-helpers';
import { writeCareTeam } from '../support/write-care-team';

const EXERCISE = {
  name: 'Bridges',
  instructions: 'Lift your hips.',
  defaultPrescription: { sets: 2, reps: 10, holdSec: 0, timesPerDay: 2 },
  videoKey: null,
  posterKey: null,
  durationSec: null,
};

const RESOURCE = {
  title: 'Using stairs',
  topic: 'Moving',
  kind: 'education',
  audience: 'patients',
  body: 'Hold the rail.',
  mediaKey: null,
  posterKey: null,
  durationSec: null,
};

const CREATED_AT = 1000;
const EDITED_AT = 2000;

const study = createStudy();
const { database, urlSigner } = study;
let team;
let id;

const getAdminContext = (now) => study.getContext(team.admin, { now });
const createItem = (saveItem, fields) => saveItem(getAdminContext(CREATED_AT), { ...fields, id, baseUpdatedAt: null });
const editItem = (saveItem, fields) =>
  saveItem(getAdminContext(EDITED_AT), { ...fields, id, baseUpdatedAt: CREATED_AT });
const readItem = (collection) => database.readDocument(`${collection}/${id}`);

async function storeFile(key) {
  await putObject(urlSigner, key, new Uint8Array(3));

  return key;
}

beforeAll(async () => {
  team = await writeCareTeam(database);
});
beforeEach(() => {
  id = randomUUID();
});
afterAll(study.close);

describe.each([
  ['saveExercise', saveExercise, { ...EXERCISE, baseUpdatedAt: null }],
  ['setExerciseArchived', setExerciseArchived, { isArchived: true }],
  ['saveResource', saveResource, { ...RESOURCE, baseUpdatedAt: null }],
  ['setResourcePublished', setResourcePublished, { isPublished: false }],
])('%s', (name, handler, input) => {
  test.each(['patient', 'family', 'provider'])('refuses a %s account', async (role) => {
    await expectRefusal(handler(study.getContext(team[role]), { ...input, id }), 'common.notAllowed');
  });
});

describe('exercises', () => {
  test('a repeated save is audited once', async () => {
    await createItem(saveExercise, EXERCISE);
    await createItem(saveExercise, EXERCISE);

    expect(await readAuditEvents(database, 'exerciseAdded', id)).toMatchObject([
      { actorId: team.admin.id, subjectName: 'Bridges' },
    ]);
  });

  test('an edit of an outdated revision is refused', async () => {
    await createItem(saveExercise, EXERCISE);
    await editItem(saveExercise, { ...EXERCISE, name: 'Hip bridges' });

    await expectRefusal(editItem(saveExercise, { ...EXERCISE, name: 'Hip lifts' }), 'library.editConflict', {
      updatedAt: EDITED_AT,
    });
  });

  test('an edit removes only the replaced file', async () => {
    const posterKey = await storeFile(`exercises/${id}/poster.jpg`);
    const videoKey = await storeFile(`exercises/${id}/first.mp4`);

    await createItem(saveExercise, { ...EXERCISE, posterKey, videoKey });
    await editItem(saveExercise, { ...EXERCISE, posterKey, videoKey: await storeFile(`exercises/${id}/second.mp4`) });

    expect(await getObjectSize(urlSigner, videoKey)).toBeNull();
    expect(await getObjectSize(urlSigner, posterKey)).toBe(3);
  });

  test("another document's file is refused", async () => {
    const videoKey = await storeFile(`exercises/${id}-other/video.mp4`);

    await expectRefusal(createItem(saveExercise, { ...EXERCISE, videoKey }), 'common.invalidInput');
  });

  test('a file that was never uploaded is refused', async () => {
    const videoKey = `exercises/${id}/video.mp4`;

    await expectRefusal(createItem(saveExercise, { ...EXERCISE, videoKey }), 'library.fileMissing');
  });

  test('an archived exercise stays archived after an edit', async () => {
    await createItem(saveExercise, EXERCISE);
    await setExerciseArchived(getAdminContext(CREATED_AT), { id, isArchived: true });
    await editItem(saveExercise, { ...EXERCISE, name: 'Hip bridges' });

    expect(await readItem('exercises')).toMatchObject({ isArchived: true, name: 'Hip bridges' });
  });
});

describe('resources', () => {
  beforeEach(() => createItem(saveResource, RESOURCE));

  test('a new resource is published with its author', async () => {
    expect(await readItem('resources')).toMatchObject({ authorName: 'Tom Okafor', isPublished: true });
  });

  test('an edit keeps publishedAt', async () => {
    await editItem(saveResource, { ...RESOURCE, body: 'Hold the handrail.' });

    expect(await readItem('resources')).toMatchObject({ body: 'Hold the handrail.', publishedAt: CREATED_AT });
  });

  test('a wider audience resets publishedAt', async () => {
    await editItem(saveResource, { ...RESOURCE, audience: 'both' });

    expect(await readItem('resources')).toMatchObject({ publishedAt: EDITED_AT });
  });

  test('unpublishing is audited', async () => {
    await setResourcePublished(getAdminContext(EDITED_AT), { id, isPublished: false });

    expect(await readItem('resources')).toMatchObject({ isPublished: false });
    expect(await readAuditEvents(database, 'resourceUnpublished', id)).toHaveLength(1);
  });

  test('publishing again resets publishedAt', async () => {
    await setResourcePublished(getAdminContext(CREATED_AT), { id, isPublished: false });
    await setResourcePublished(getAdminContext(EDITED_AT), { id, isPublished: true });

    expect(await readItem('resources')).toMatchObject({ isPublished: true, publishedAt: EDITED_AT });
  });
});

test('the import publishes each starter article once', async () => {
  expect(await importResources(study.getContext(), 'content')).toBe(9);
  expect(await importResources(study.getContext(), 'content')).toBe(0);
});
