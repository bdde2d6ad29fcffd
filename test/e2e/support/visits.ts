import { expect, type Page } from '@playwright/test';

import { enterDate } from './fixtures';

interface VisitInput {
  /** Part of the destination's name. */
  destination: string;
  /** Defaults to today. */
  date?: string;
  /** Text for the amount fields, in the order of the attendees. */
  amounts?: string[];
}

/** Starting on Home, opens the visit form and fills it in. */
export async function fillVisitForm(page: Page, { destination, date, amounts = [] }: VisitInput) {
  await page.getByTestId('home-add-visit').click();
  await page.getByTestId('destination-search').last().fill(destination);
  await page
    .getByTestId('destination-row')
    .filter({ hasText: destination, visible: true })
    .first()
    .click();
  if (date) {
    await page.getByTestId('visit-date').click();
    await enterDate(page, date);
  }
  for (const [index, amount] of amounts.entries())
    await page.getByTestId('attendee-amount').nth(index).fill(amount);
}

/** Saves the open visit form and waits until it has closed. */
export async function saveVisitForm(page: Page) {
  await page.getByTestId('visit-save').click();
  await expect(page.getByTestId('visit-form')).toHaveCount(0);
}

/** Starts and ends on Home. */
export async function logVisit(page: Page, input: VisitInput) {
  await fillVisitForm(page, input);
  await saveVisitForm(page);
}

/** Picks `buffer` from the photo library of the open visit form. */
export async function pickVisitPhoto(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByTestId('visit-photo-library').click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
