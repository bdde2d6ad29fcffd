import { fromBase64 } from '@exodus/bytes/base64.js';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PIXELS } from '../../domain/inputLimits';

const JPEG_QUALITIES = [0.8, 0.65, 0.5, 0.35, 0.2, 0.05];

async function compressImage(image: ImageRef): Promise<Uint8Array<ArrayBuffer>> {
  for (const compress of JPEG_QUALITIES) {
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (!base64) throw new Error('saveAsync returned no base64 data');
    const jpegBytes = fromBase64(base64);
    if (jpegBytes.length <= MAX_PHOTO_BYTES) return jpegBytes;
  }
  throw new Error(`JPEG exceeds ${MAX_PHOTO_BYTES} bytes at the lowest quality`);
}

/** Re-encodes the pixels of the image at `uri`, which applies its orientation and drops all metadata. */
export async function encodeJpeg(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const context = ImageManipulator.manipulate(uri);
  const images: ImageRef[] = [];
  const renderImage = async () => {
    const image = await context.renderAsync();
    images.push(image);
    return image;
  };
  try {
    // The picker's own dimensions can be 0 or precede the rotation.
    const image = await renderImage();
    const longestEdge = image.width >= image.height ? 'width' : 'height';
    if (image[longestEdge] <= MAX_PHOTO_EDGE_PIXELS) return await compressImage(image);
    context.resize({ [longestEdge]: MAX_PHOTO_EDGE_PIXELS });
    return await compressImage(await renderImage());
  } finally {
    images.forEach((image) => image.release());
    context.release();
  }
}
