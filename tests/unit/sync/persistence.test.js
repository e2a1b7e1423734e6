import { draftSaved } from '@/store/drafts-slice';
import { openStore } from '@/store/open-store';

import { createFakeKeyValueStorage } from '../../../dev/fakes/fake-key-value-storage';

const DRAFT = { ownerId: 'margaret', key: 'note', value: 'Swollen today' };
const STORED_DRAFTS = { margaret: { note: 'Swollen today' } };

async function createStorageWithDraft() {
  const keyValueStorage = createFakeKeyValueStorage();
  const { flushStore, store } = await openStore({ keyValueStorage });

  store.dispatch(draftSaved(DRAFT));
  await flushStore();

  return keyValueStorage;
}

const readDrafts = async (keyValueStorage) => (await openStore({ keyValueStorage })).store.getState().drafts.byOwnerId;

beforeEach(() => {
  jest.useFakeTimers();
  // redux-persist logs each failure that these tests cause.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'log').mockImplementation(() => {});
});

test('a failed read does not overwrite the stored data', async () => {
  const keyValueStorage = await createStorageWithDraft();

  keyValueStorage.setReadFailure(true);
  await (await openStore({ keyValueStorage })).flushStore();
  keyValueStorage.setReadFailure(false);

  expect(await readDrafts(keyValueStorage)).toEqual(STORED_DRAFTS);
});

test('corrupt JSON is left as it is', async () => {
  const keyValueStorage = createFakeKeyValueStorage();

  await keyValueStorage.setItem('bendwell:drafts', '{"byOwnerId":');
  await (await openStore({ keyValueStorage })).flushStore();

  expect(await keyValueStorage.getItem('bendwell:drafts')).toBe('{"byOwnerId":');
});

test('a read that takes 30 s still restores the data', async () => {
  const keyValueStorage = await createStorageWithDraft();
  const getItem = (key) => new Promise((resolve) => setTimeout(() => resolve(keyValueStorage.getItem(key)), 30_000));
  const drafts = readDrafts({ ...keyValueStorage, getItem });

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await drafts).toEqual(STORED_DRAFTS);
});

test('flushStore rejects when a write fails', async () => {
  const keyValueStorage = createFakeKeyValueStorage();
  const { flushStore, store } = await openStore({ keyValueStorage });

  keyValueStorage.setWriteFailure(true);
  store.dispatch(draftSaved(DRAFT));

  await expect(flushStore()).rejects.toMatchObject({ code: 'storage' });
});

test('the next flush stores what a failed write left out', async () => {
  const keyValueStorage = createFakeKeyValueStorage();
  const { flushStore, store } = await openStore({ keyValueStorage });

  keyValueStorage.setWriteFailure(true);
  store.dispatch(draftSaved(DRAFT));
  await flushStore().catch(() => {});
  keyValueStorage.setWriteFailure(false);
  await flushStore();

  expect(await readDrafts(keyValueStorage)).toEqual(STORED_DRAFTS);
});
