import { expect, type Page } from '@playwright/test';

import { enterDate } from './fixtures';

interface TripInput {
  /** Part of the destination's name. */
  destination: string;
  /** Defaults to tomorrow. */
  date?: string;
  note?: string;
}

/** Starts and ends on the Trips tab. */
export async function planTrip(page: Page, { destination, date, note }: TripInput) {
  await page.getByTestId('trip-add').click();
  await page.getByTestId('destination-search').last().fill(destination);
  await page.getByTestId('destination-row').filter({ hasText: destination }).first().click();
  if (date) await setTripDate(page, date);
  if (note) await page.getByTestId('trip-note').fill(note);
  await saveTripForm(page);
}

export async function setTripDate(page: Page, date: string) {
  await page.getByTestId('trip-date').click();
  await enterDate(page, date);
}

export async function saveTripForm(page: Page) {
  await page.getByTestId('trip-save').click();
  await expect(page.getByTestId('trip-form')).toHaveCount(0);
}
