import type { View } from 'react-native';

export interface ImageRequest {
  /** A laid-out view with `collapsable={false}` and a background, whose images have loaded. */
  view: View;
  widthPixels: number;
  heightPixels: number;
  /** Ends in `.png`. */
  fileName: string;
}

/** Captures a view as a PNG of an exact pixel size. */
export interface ImageExporter {
  /** Captured pixels per layout point. A view of `widthPixels` divided by this is not upscaled. */
  getPixelRatio(): number;
  /** Adds the image to the photo library, asking for write access only. */
  saveImage(request: ImageRequest): Promise<'saved' | 'denied'>;
  /** Resolves when the share sheet closes, which does not imply that the user shared the image. */
  shareImage(request: ImageRequest): Promise<void>;
}
