import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { getFileSize } from '@/adapters/file-system';
import { AppError } from '@/errors/app-error';

// Re-encoding a photo converts HEIC and drops its location data.
const PHOTO_OPTIONS = { mediaType: 'photo', maxHeight: 2048, maxWidth: 2048, quality: 0.8 };

// A minute at iOS's "high" exceeds the size limit. Android's only other quality, "low", is too coarse to show a knee.
const VIDEO_OPTIONS = { mediaType: 'video', videoQuality: Platform.select({ android: 'high', ios: 'medium' }) };

const REASONS_BY_ERROR_CODE = {
  camera_unavailable: 'media.cameraUnavailable',
  others: 'media.pickerFailed',
  permission: 'media.permissionDenied',
};

// The picker writes every other photo format as JPEG, and labels it image/jpg on iOS or as its source on Android.
const getPhotoContentType = (type) => (['image/gif', 'image/png'].includes(type) ? type : 'image/jpeg');

const convertAsset = async (asset, kind) => ({
  uri: asset.uri,
  contentType: kind === 'photo' ? getPhotoContentType(asset.type) : asset.type,
  size: asset.fileSize ?? (await getFileSize(asset.uri)),
  durationSec: kind === 'video' ? Math.max(1, Math.floor(asset.duration)) : null,
  width: asset.width,
  height: asset.height,
});

export const mediaPicker = {
  /**
   * source is "camera" or "library", and kind is "photo" or "video". maxDurationSec limits the camera only.
   * Returns a temporary file, or null when the user cancels.
   */
  async pickMedia({ source, kind, maxDurationSec = 0 }) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launchPicker({
      ...(kind === 'photo' ? PHOTO_OPTIONS : VIDEO_OPTIONS),
      assetRepresentationMode: 'compatible',
      durationLimit: maxDurationSec,
    });
    const { assets, didCancel, errorCode = 'others' } = response;

    if (didCancel) {
      return null;
    }

    if (!assets?.[0]?.uri) {
      throw new AppError('refused', `The picker failed with errorCode "${errorCode}"`, {
        reason: REASONS_BY_ERROR_CODE[errorCode],
      });
    }

    return convertAsset(assets[0], kind);
  },
};
