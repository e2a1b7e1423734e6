import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { mediaPicker } from '@/adapters/media-picker';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({ stat: async () => ({ size: 777 }) }));

const ASSET = { uri: 'file:///tmp/a', type: 'image/jpeg', fileSize: 500, width: 640, height: 360 };

function pickFromLibrary(kind, response) {
  launchImageLibrary.mockResolvedValue(response);

  return mediaPicker.pickMedia({ source: 'library', kind });
}

it('returns a video with its duration in whole seconds', async () => {
  const file = await pickFromLibrary('video', { assets: [{ ...ASSET, type: 'video/quicktime', duration: 60.4 }] });

  expect(file).toEqual({
    uri: 'file:///tmp/a',
    contentType: 'video/quicktime',
    size: 500,
    durationSec: 60,
    width: 640,
    height: 360,
  });
});

it.each([
  ['image/jpg', 'image/jpeg'],
  ['image/heic', 'image/jpeg'],
  ['image/png', 'image/png'],
])('returns a photo labelled %s as %s', async (type, contentType) => {
  expect(await pickFromLibrary('photo', { assets: [{ ...ASSET, type }] })).toMatchObject({ contentType });
});

it('reads the size from the file when the picker omits it', async () => {
  expect(await pickFromLibrary('photo', { assets: [{ ...ASSET, fileSize: undefined }] })).toMatchObject({ size: 777 });
});

it('has the picker downscale and re-encode a photo', async () => {
  await pickFromLibrary('photo', { assets: [ASSET] });

  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ assetRepresentationMode: 'compatible', maxHeight: 2048, maxWidth: 2048, quality: 0.8 }),
  );
});

it('limits the duration of a camera recording', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });
  await mediaPicker.pickMedia({ source: 'camera', kind: 'video', maxDurationSec: 60 });

  expect(launchCamera).toHaveBeenLastCalledWith(expect.objectContaining({ durationLimit: 60, mediaType: 'video' }));
});

it('returns null when the user cancels', async () => {
  expect(await pickFromLibrary('photo', { didCancel: true })).toBeNull();
});

it.each([
  [{ errorCode: 'camera_unavailable' }, 'media.cameraUnavailable'],
  [{ errorCode: 'permission' }, 'media.permissionDenied'],
  [{ errorCode: 'others' }, 'media.pickerFailed'],
  [{ assets: [] }, 'media.pickerFailed'],
])('rejects the response %j with reason %s', async (response, reason) => {
  await expect(pickFromLibrary('photo', response)).rejects.toMatchObject({ details: { reason } });
});
