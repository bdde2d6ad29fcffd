import { captureRef } from 'react-native-view-shot';

import type { ImageExporter, ImageRequest } from '../../../src/services/imageExport/ImageExporter';
import type { Permission } from '../../fakes/permissions';
import { downloadFile } from './downloadFile';

/** html2canvas otherwise clones the whole page and copies every computed style of each SVG element. */
function excludeOtherElements(target: Node): void {
  for (const element of document.body.querySelectorAll('*'))
    element.toggleAttribute(
      'data-html2canvas-ignore',
      !element.contains(target) && !target.contains(element),
    );
}

async function downloadImage({
  view,
  widthPixels,
  heightPixels,
  fileName,
}: ImageRequest): Promise<void> {
  if (view instanceof Node) excludeOtherElements(view);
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
