import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';

/** Allows for JPEG compression. */
const CHANNEL_TOLERANCE = 8;

export function createSolidImage(color: number[]): Buffer {
  const image = new PNG({ width: 400, height: 300 });
  image.data.fill(Buffer.from([...color, 255]));
  return PNG.sync.write(image);
}

export async function downloadCardImage(
  page: Page,
  buttonTestId = 'season-card-save',
): Promise<PNG> {
  const download = page.waitForEvent('download');
  await page.getByTestId(buttonTestId).click();
  return PNG.sync.read(await readFile(await (await download).path()));
}

/** Returns the share of the pixels of `image` that have `color`, from 0 to 1. */
export function measureColorShare({ data, width, height }: PNG, color: number[]): number {
  let matchCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (
      color.every((channel, index) => Math.abs(data[offset + index] - channel) <= CHANNEL_TOLERANCE)
    )
      matchCount += 1;
  }
  return matchCount / (width * height);
}
