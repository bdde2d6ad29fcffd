import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import { deleteCacheDirectory } from '../files/cacheDirectories';
import { encodeJpeg } from './encodeJpeg';
import type { PhotoPicker, PhotoPickResult } from './PhotoPicker';

/** Full quality, so that `encodeJpeg` is the only lossy step. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

async function encodeResult(result: ImagePickerResult | null): Promise<PhotoPickResult> {
  const asset = result?.assets?.[0];
  if (!asset) return { status: 'cancelled' };
  try {
    return { status: 'picked', jpegBytes: await encodeJpeg(asset.uri) };
  } finally {
    // The picker's copy has the original size and can contain GPS tags.
    deleteCacheDirectory('ImagePicker');
    deleteCacheDirectory('ImageManipulator');
  }
}

export function createDevicePhotoPicker(): PhotoPicker {
  return {
    async pickPhoto(source) {
      // The system's library picker needs no permission.
      if (source === 'library') return encodeResult(await launchImageLibraryAsync(PICKER_OPTIONS));
      const { granted } = await requestCameraPermissionsAsync();
      return granted ? encodeResult(await launchCameraAsync(PICKER_OPTIONS)) : { status: 'denied' };
    },
    async getPendingPhoto() {
      const result = await getPendingResultAsync();
      if (result && 'code' in result)
        throw new Error(`pending image pick failed with code ${result.code}`);
      return encodeResult(result);
    },
  };
}
