import type { Locator } from '@playwright/test';
import ICAL from 'ical.js';
import { readFile } from 'node:fs/promises';

import { expect, openApp, test } from './support/fixtures';
import { planTrip, saveTripForm, setTripDate } from './support/trips';
import { logVisit, saveVisitForm } from './support/visits';

async function downloadEvents(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  expect(download.suggestedFilename()).toMatch(/\.ics$/);
  const calendar = new ICAL.Component(ICAL.parse(await readFile(await download.path(), 'utf8')));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

test('acceptance check 7: a shared .ics holds one all-day event on the date of the trip', async ({
  page,
}) => {
  const note = 'Jause, Tee; Mütze\nBus 8:10';
  await openApp(page, '/trips', { scenario: 'single' });
  await planTrip(page, { destination: 'Axamer Lizum', date: '2027-03-28', note });
  await page.getByTestId('trip-row').click();
  const [event, ...otherEvents] = await downloadEvents(page.getByTestId('trip-share-ics'));

  expect(otherEvents).toEqual([]);
  expect([String(event.startDate), String(event.endDate)]).toEqual(['2027-03-28', '2027-03-29']);
  expect([event.summary, event.location]).toEqual(['Axamer Lizum', '47.19381,11.30284']);
  expect(event.description).toBe(note);
  await expect(page).toHaveURL(new RegExp(`/trips/${event.uid}$`));
});

test('all planned trips share as one file, and denied calendar access offers .ics', async ({
  page,
}) => {
  await openApp(page, '/trips', { scenario: 'demo', deniedPermissions: 'calendar' });
  expect(await downloadEvents(page.getByTestId('trip-share-all-ics'))).toHaveLength(3);
  await page.getByTestId('trip-row').first().click();
  await page.getByTestId('trip-export-calendar').click();
  const [event] = await downloadEvents(page.getByRole('button', { name: 'Share as .ics file' }));
  expect(String(event.startDate)).toBe('2027-01-10');
});

test('a trip becomes done only when its visit is saved', async ({ page }) => {
  await openApp(page, '/trips', { scenario: 'single' });
  await planTrip(page, { destination: 'Axamer Lizum', date: '2027-01-05' });
  await page.getByTestId('tab-Home').click();
  await page.getByRole('button', { name: 'Yes, log visit' }).click();
  await page.getByTestId('visit-form').getByTestId('header-back').click();
  await expect(page.getByTestId('visit-form')).toHaveCount(0);

  await page.getByRole('button', { name: 'Yes, log visit' }).click();
  await saveVisitForm(page);
  await expect(page.getByTestId('home-overdue-trip')).toHaveCount(0);
  await page.getByTestId('tab-Trips').click();
  await page.getByTestId('trip-view-past').click();
  await expect(page.getByTestId('trip-row')).toContainText('Done');
});

test('a trip whose visit is already logged is completed without a second visit', async ({
  page,
}) => {
  await openApp(page, '/trips', { scenario: 'single' });
  await planTrip(page, { destination: 'Axamer Lizum', date: '2027-01-05' });
  await page.getByTestId('tab-Home').click();
  await logVisit(page, { destination: 'Axamer Lizum', date: '2027-01-05', amounts: ['50'] });
  await page.getByRole('button', { name: 'Yes, log visit' }).click();
  await page.getByRole('button', { name: 'Use that visit' }).click();
  await expect(page.getByTestId('home-overdue-trip')).toHaveCount(0);
  await expect(page.getByTestId('home-saved-total')).toHaveText('€50');
});

test('the month view reflects an edit, a cancellation and a deletion, and marks visits', async ({
  page,
}) => {
  await openApp(page, '/trips', { scenario: 'demo' });
  await page.getByTestId('trip-view-month').click();
  await expect(page.getByTestId('trip-day-2027-01-05')).toHaveAccessibleName(/1 trip, 1 visit$/);
  await page.getByTestId('trip-day-2027-01-10').click();
  await page.getByTestId('trip-row').click();
  await page.getByTestId('trip-edit').click();
  await setTripDate(page, '2027-02-01');
  // A back action in the picker returns to the form with its input.
  await page.getByTestId('trip-destination').click();
  await expect(page.getByTestId('destination-search')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await saveTripForm(page);
  await page.getByRole('button', { name: 'Cancel trip' }).click();
  await page.getByTestId('header-back').click();

  await page.getByRole('button', { name: 'Next month' }).click();
  await expect(page.getByTestId('trip-row')).toContainText(/Kühtai.*1 Feb.*Cancelled/);
  await page.getByTestId('trip-row').click();
  await page.getByRole('button', { name: 'Delete trip' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No trips or visits on this day.')).toBeVisible();
});

test('on the free tier, the month view and the reminder open the Pro screen', async ({ page }) => {
  await openApp(page, '/trips', { scenario: 'single' });
  await page.getByTestId('trip-view-month').click();
  await expect(page.getByTestId('pro-screen')).toBeVisible();
  await page.goto('/trips/new?destinationId=bergeralm&date=2027-02-30');
  await expect(page.getByTestId('trip-date')).toContainText('8 Jan 2027');
  await page.getByRole('switch', { name: 'Reminder' }).click();
  await expect(page.getByTestId('pro-screen')).toBeVisible();
});

test('denied notifications leave the switch off, and an unknown trip shows an empty state', async ({
  page,
}) => {
  await openApp(page, '/settings', { scenario: 'family', deniedPermissions: 'notifications' });
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await page.getByRole('button', { name: 'Open settings' }).click();
  await expect(page.getByRole('switch', { name: 'Notifications' })).not.toBeChecked();
  await page.goto('/trips/constructor');
  await expect(page.getByText('Trip not found')).toBeVisible();
  await page.getByText('Back', { exact: true }).click();
  await expect(page.getByTestId('home-add-visit')).toBeVisible();
});
