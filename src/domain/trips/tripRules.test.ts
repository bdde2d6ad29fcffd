import { createTrip } from '../../../test/helpers/createTrip';
import { getAdjacentMonthDate, listSuggestedDates, resolveTripProfileIds } from './tripRules';

test('resolveTripProfileIds follows merges, omits deleted profiles and lists each profile once', () => {
  const trip = createTrip({ profileIds: ['merged', 'deleted', 'live'] });
  expect(resolveTripProfileIds(trip, { merged: 'live', live: 'live' })).toEqual(['live']);
});

test.each([
  ['2027-01-07', ['2027-01-07', '2027-01-08', '2027-01-09', '2027-01-10']],
  ['2027-01-08', ['2027-01-08', '2027-01-09', '2027-01-10', '2027-01-16']],
  ['2027-03-27', ['2027-03-27', '2027-03-28', '2027-04-03', '2027-04-04']],
])('listSuggestedDates on %s adds the next two weekend days', (today, expectedDates) => {
  expect(listSuggestedDates(today)).toEqual(expectedDates);
});

test('getAdjacentMonthDate skips no short month and returns to today', () => {
  expect(getAdjacentMonthDate('2027-01-31', 1, '2027-01-07')).toBe('2027-02-01');
  expect(getAdjacentMonthDate('2027-02-01', -1, '2027-01-07')).toBe('2027-01-07');
  expect(getAdjacentMonthDate('2027-01-07', -1, '2027-01-07')).toBe('2026-12-01');
});
