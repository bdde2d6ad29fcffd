import { execFileSync } from 'node:child_process';

import { addCalendarDays } from './isoDate';

// Jest cannot change the zone of its own process, so each zone runs in a child process.
const SCRIPT = `
  const { addCalendarDays, countDaysBetween, formatIsoDate, parseIsoDate } = require('./src/domain/isoDate');
  const { formattersByLanguage } = require('./src/i18n/formatters');
  const dates = Array.from({ length: 730 }, (_, index) => addCalendarDays('2026-10-01', index));
  console.log(JSON.stringify({
    dates,
    roundTripDates: dates.map((date) => formatIsoDate(parseIsoDate(date))),
    dayCounts: dates.map((date) => countDaysBetween('2026-10-01', date)),
    localDates: ['2027-03-28T22:30Z', '2027-03-29T02:00Z'].map((instant) => formatIsoDate(new Date(instant))),
    dateText: formattersByLanguage.de.formatDate('2027-01-01', 'full'),
    monthText: formattersByLanguage.en.formatMonth('2027-01'),
  }));`;

const expectedDates = Array.from({ length: 730 }, (_, index) =>
  new Date(Date.UTC(2026, 9, 1 + index)).toISOString().slice(0, 10),
);

test.each([
  ['Europe/Vienna', ['2027-03-29', '2027-03-29']],
  ['Pacific/Kiritimati', ['2027-03-29', '2027-03-29']],
  ['UTC', ['2027-03-28', '2027-03-29']],
  ['America/Los_Angeles', ['2027-03-28', '2027-03-28']],
  // Daylight saving time skips midnight in this zone.
  ['America/Santiago', ['2027-03-28', '2027-03-28']],
])('calendar arithmetic and formatting are exact in %s', (timeZone, expectedLocalDates) => {
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', SCRIPT], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
  expect(JSON.parse(output)).toEqual({
    dates: expectedDates,
    roundTripDates: expectedDates,
    dayCounts: expectedDates.map((_, index) => index),
    localDates: expectedLocalDates,
    dateText: 'Freitag, 1. Jänner 2027',
    monthText: 'January 2027',
  });
});

test.each([
  ['0000-01-01', -1, '0000-01-01'],
  ['0099-12-31', 1, '0100-01-01'],
  ['9999-12-30', 7, '9999-12-31'],
])('addCalendarDays(%s, %i) returns %s', (date, dayCount, expectedDate) => {
  expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
});
