import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { createFirebaseClient } from '@/api/firebase-client';

import { connectEmulators } from '../../dev/connect-emulators';
import { ENVIRONMENTS } from '../../dev/environments';
import { createFakeServices } from '../../dev/fakes/fake-services';
import { createNodeFileBackend } from '../../dev/fakes/node-file-backend';
import { createCareTeam } from '../support/study-fixtures';

const apps = [];
let careTeam;
let key;
let recipient;
let sender;
let video;

async function createSignedInServices({ email, password }) {
  const { ports } = ENVIRONMENTS.test;
  const instances = connectEmulators({ appName: randomUUID(), authPersistence: inMemoryPersistence, ports });
  const firebase = createFirebaseClient(instances);

  apps.push(instances.app);
  await firebase.signIn(email, password);

  return createFakeServices({ fileBackend: createNodeFileBackend(), firebase });
}

const downloadVideo = async ({ fileSystem, mediaStore }, options) =>
  fileSystem.downloadFile(await mediaStore.getUrl(key), 'video.mp4', options);

async function readBase64({ fileSystem }, { uri }) {
  const blob = await fileSystem.readBlob(uri);

  return Buffer.from(await blob.arrayBuffer()).toString('base64');
}

beforeAll(async () => {
  careTeam = await createCareTeam();
});

beforeEach(async () => {
  [sender, recipient] = await Promise.all([careTeam.patient, careTeam.provider].map(createSignedInServices));
  key = `patients/${careTeam.patientId}/${careTeam.patient.id}/${randomUUID()}.mp4`;
  video = await sender.mediaPicker.pickMedia({ source: 'library', kind: 'video' });
});

afterAll(() => Promise.all(apps.map(deleteApp)));

it('delivers the bytes that a patient uploads to their provider', async () => {
  await sender.mediaStore.put(video, key);
  const downloadedVideo = await downloadVideo(recipient);

  expect(await readBase64(recipient, downloadedVideo)).toBe(await readBase64(sender, video));
});

it.each([
  ['fail', 'unavailable'],
  ['refuse', 'refused'],
])('rejects an upload in mode %s with code %s', async (mode, code) => {
  sender.mediaStore.setMode(mode);

  await expect(sender.mediaStore.put(video, key)).rejects.toMatchObject({ code });
});

it('applies a mode to one device alone', async () => {
  await sender.mediaStore.put(video, key);
  sender.mediaStore.setMode('refuse');

  expect(await downloadVideo(recipient)).toMatchObject({ size: video.size });
});

it('cancels a slow upload that is in progress', async () => {
  const controller = new AbortController();

  sender.mediaStore.setMode('slow');
  const upload = sender.mediaStore.put(video, key, { onProgress: () => controller.abort(), signal: controller.signal });

  await expect(upload).rejects.toMatchObject({ code: 'cancelled' });
});

it('fails a slow download when the connection drops', async () => {
  await sender.mediaStore.put(video, key);
  recipient.mediaStore.setMode('slow');
  const download = downloadVideo(recipient, { onProgress: () => recipient.networkMonitor.setOnline(false) });

  await expect(download).rejects.toMatchObject({ code: 'network' });
});

it('reports a removed file as not found', async () => {
  await sender.mediaStore.put(video, key);
  await sender.mediaStore.remove(key);

  await expect(downloadVideo(recipient)).rejects.toMatchObject({ details: { reason: 'media.notFound' } });
});
