import { formatIsoDate } from '../isoDate';
import { getCacheFreshness, isInForecastRange } from './forecastRules';

const HOUR_MS = 3_600_000;

test('fault case 7: at 23:30 before the DST change, 3 April has a forecast and 4 April has none', () => {
  const today = formatIsoDate(new Date(2027, 2, 27, 23, 30));
  const dates = ['2027-03-26', '2027-03-27', '2027-04-03', '2027-04-04'];
  expect(dates.map((date) => isInForecastRange(date, today))).toEqual([false, true, true, false]);
});

test.each([
  [0, 'fresh'],
  [HOUR_MS, 'stale'],
  [6 * HOUR_MS, 'stale'],
  [6 * HOUR_MS + 1, 'expired'],
  [-7 * HOUR_MS, 'expired'],
])('an entry with an age of %d ms is %s', (ageMs, expectedFreshness) => {
  expect(getCacheFreshness({ fetchedAt: 0 }, ageMs)).toBe(expectedFreshness);
});
