import type { Locator } from '@playwright/test';

import { expect, openApp, test } from './support/fixtures';
import { listBrokenWords } from './support/textLayout';

test.use({ viewport: { width: 320, height: 568 } });

/** A browser has no system text size, so this enlarges one text as a phone would. */
function scaleText(text: Locator, fontScale: number) {
  return text.evaluate((element, scale) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }, fontScale);
}

async function isBelow(element: Locator, other: Locator) {
  const [box, otherBox] = [(await element.boundingBox())!, (await other.boundingBox())!];
  return box.y >= otherBox.y + otherBox.height;
}

test('with large text, Home truncates neither the season label nor the projection', async ({
  page,
}) => {
  await openApp(page, '/', { scenario: 'single' });
  const seasonLabel = page.getByTestId('home-season').getByText('Season 2026/27');
  for (const text of [seasonLabel, page.getByTestId('home-projection')]) {
    await scaleText(text, 1.3);
    const isTruncated = await text.evaluate(
      ({ scrollWidth, clientWidth, scrollHeight, clientHeight }) =>
        scrollWidth > clientWidth || scrollHeight > clientHeight,
    );
    expect(isTruncated).toBe(false);
  }
});

test('with large text, a section wraps a wide action and keeps an icon button beside its title', async ({
  page,
}) => {
  await openApp(page, '/', { scenario: 'single', language: 'de' });
  const suggestionTitle = page.getByRole('heading', { name: 'Wohin?' });
  const dayControl = page.getByTestId('suggestions').getByRole('radiogroup');
  expect(await isBelow(dayControl, suggestionTitle)).toBe(false);
  await scaleText(suggestionTitle, 2);
  expect(await isBelow(dayControl, suggestionTitle)).toBe(true);

  await page.goto('/destinations/ischgl');
  const limitTitle = page.getByRole('heading', { name: 'Eintritte' });
  await scaleText(limitTitle, 2);
  expect(await isBelow(page.getByRole('button', { name: 'Hilfe' }).first(), limitTitle)).toBe(
    false,
  );
});

test('long German words wrap with a hyphen beside a Pro lock and below an amount field', async ({
  page,
}) => {
  await openApp(page, '/season/season-2026/review', {
    scenario: 'single',
    visitCount: 1,
    language: 'de',
  });
  await expect(page.getByTestId('season-review')).toContainText('1Besuch1Ziel−');
  await expect(page.getByTestId('pro-lock').first()).toBeAttached();
  expect(await listBrokenWords(page)).toEqual([]);

  await page.goto('/visits/new?destinationId=ischgl');
  await page.getByTestId('attendee-amount').fill('12,345');
  await page.getByTestId('visit-save').click();
  await expect(page.getByText('Verwende höchstens zwei')).toBeAttached();
  expect(await listBrokenWords(page)).toEqual([]);
});
