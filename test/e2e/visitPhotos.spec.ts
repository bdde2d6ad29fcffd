import type { Page } from '@playwright/test';
import exifr from 'exifr';

import { MAX_PHOTO_BYTES } from '../../src/domain/inputLimits';
import { expect, openApp, test } from './support/fixtures';
import { fillVisitForm, pickVisitPhoto, saveVisitForm } from './support/visits';

/** An APP1 segment with orientation 6 (rotate by 90°) and the position 47° N, 11° E. */
const EXIF_SEGMENT = [
  'ffe1 0094 457869660000 4d4d002a 00000008',
  '0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000',
  '0004 0001 0002 00000002 4e000000 0002 0005 00000003 0000005c',
  '0003 0002 00000002 45000000 0004 0005 00000003 00000074 00000000',
  '0000002f 00000001 00000000 00000001 00000000 00000001',
  '0000000b 00000001 00000000 00000001 00000000 00000001',
]
  .join('')
  .replaceAll(' ', '');

async function createTaggedJpeg(page: Page) {
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 2000, height: 1000 }).toDataURL(
      'image/jpeg',
    ),
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from(EXIF_SEGMENT, 'hex'), jpeg.subarray(2)]);
}

test('a photo with GPS tags is stored upright, resized and without them', async ({ page }) => {
  await openApp(page, '/', { scenario: 'single' });
  const taggedJpeg = await createTaggedJpeg(page);
  expect(await exifr.gps(taggedJpeg)).toEqual({ latitude: 47, longitude: 11 });
  await fillVisitForm(page, { destination: 'Kühtai' });
  await pickVisitPhoto(page, Buffer.from('not an image'));
  await expect(page.getByTestId('visit-photo-warning')).toContainText('could not be added');
  await pickVisitPhoto(page, taggedJpeg);
  await saveVisitForm(page);

  await openApp(page, '/visits');
  await page.getByTestId('visit-row').click();
  await page.getByTestId('photo-preview').click();
  const image = page.getByTestId('photo-viewer').locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 800);
  await expect(image).toHaveJSProperty('naturalHeight', 1600);
  const storedBytes = await image.evaluate(async ({ src }: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  expect(storedBytes.length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  expect(await exifr.gps(Buffer.from(storedBytes))).toBeUndefined();

  await page.getByTestId('photo-viewer').getByRole('button', { name: 'Close' }).click();
  await page.getByTestId('visit-photo-remove').click();
  await saveVisitForm(page);
  await expect(page.getByTestId('visit-row').locator('img')).toHaveCount(0);
});

test('with photo permission denied, the form says so and saves the visit', async ({ page }) => {
  await openApp(page, '/', { scenario: 'single', deniedPermissions: 'photos' });
  await fillVisitForm(page, { destination: 'Kühtai' });
  await page.getByTestId('visit-photo-camera').click();
  await expect(page.getByTestId('visit-photo-warning')).toContainText('saved without a photo');
  await saveVisitForm(page);
  await expect(page.getByTestId('home-saved-total')).toHaveText('€63');
});
