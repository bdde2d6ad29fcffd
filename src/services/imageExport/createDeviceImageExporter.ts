import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createOutgoingFile } from '../files/cacheDirectories';
import type { ImageExporter, ImageRequest } from './ImageExporter';

/** Resolves with a `file:` URI that ends in `fileName`. */
async function captureToFile({
  view,
  widthPixels,
  heightPixels,
  fileName,
}: ImageRequest): Promise<string> {
  // view-shot reads `width` and `height` as points on iOS and as pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const base64 = await captureRef(view, {
    format: 'png',
    result: 'base64',
    width: widthPixels / pixelsPerUnit,
    height: heightPixels / pixelsPerUnit,
  });
  const file = createOutgoingFile(fileName);
  file.write(base64, { encoding: 'base64' });
  return file.uri;
}

export function createDeviceImageExporter(): ImageExporter {
  return {
    getPixelRatio: () => PixelRatio.get(),
    async saveImage(request) {
      const isWriteOnly = true;
      const { granted } = await requestPermissionsAsync(isWriteOnly, []);
      if (!granted) return 'denied';
      await Asset.create(await captureToFile(request));
      return 'saved';
    },
    async shareImage(request) {
      await shareAsync(await captureToFile(request), { mimeType: 'image/png' });
    },
  };
}
