import { captureRef } from 'react-native-view-shot';

import type { ImageExporter, ImageRequest } from '../../../src/services/imageExport/ImageExporter';
import type { Permission } from '../../fakes/permissions';
import { downloadFile } from './downloadFile';

async function downloadImage({
  view,
  widthPixels,
  heightPixels,
  fileName,
}: ImageRequest): Promise<void> {
  const dataUri = await captureRef(view, {
    format: 'png',
    result: 'data-uri',
    width: widthPixels,
    height: heightPixels,
  });
  downloadFile(fileName, dataUri);
}

export function createBrowserImageExporter(
  deniedPermissions: ReadonlySet<Permission>,
): ImageExporter {
  return {
    // html2canvas rasterises photos at one pixel per point, whatever the screen's density.
    getPixelRatio: () => 1,
    async saveImage(request) {
      if (deniedPermissions.has('photos')) return 'denied';
      await downloadImage(request);
      return 'saved';
    },
    shareImage: downloadImage,
  };
}
