import { BYTES_PER_MB } from '@bendwell/domain/media';

import { AppError } from '@/errors/app-error';

import { createObservableValue } from './observable-value';

const METADATA_BY_KIND = {
  photo: { contentType: 'image/jpeg', durationSec: null, width: 640, height: 360 },
  video: { contentType: 'video/mp4', durationSec: 6, width: 640, height: 360 },
};

// These change what the picker reports about the sample, which is all that the limits read.
const OVERRIDES_BY_RESULT = {
  sample: {},
  tooLarge: { size: 140 * BYTES_PER_MB },
  tooLong: { durationSec: 95 },
  unsupported: { contentType: 'video/x-matroska' },
};

/** Returns a real sample photo or clip, without showing a picker. */
export function createFakeMediaPicker({ fileBackend, permissions }) {
  // Loaded in advance, so that picking works with the network off.
  const samplesByKind = { photo: fileBackend.loadSample('photo.jpg'), video: fileBackend.loadSample('video.mp4') };
  const resultState = createObservableValue('sample');

  return {
    async pickMedia({ source, kind }) {
      const result = resultState.getValue();

      if (source === 'camera' && permissions.getStatus('camera') !== 'granted') {
        throw new AppError('refused', 'The camera permission is not granted', { reason: 'media.permissionDenied' });
      }

      if (result === 'failed') {
        throw new AppError('refused', 'The picker is set to fail', { reason: 'media.pickerFailed' });
      }

      if (result === 'cancelled') {
        return null;
      }

      return { ...METADATA_BY_KIND[kind], ...(await samplesByKind[kind]), ...OVERRIDES_BY_RESULT[result] };
    },

    getResult: resultState.getValue,
    /** The result is a key of OVERRIDES_BY_RESULT, "cancelled" or "failed", and applies until it is set again. */
    setResult: resultState.setValue,
    subscribeToResult: resultState.subscribe,
  };
}
