import { getPassYearRange } from './seasons';

test.each([
  ['0000-01-01', '0000-01-01', '0000-09-30'],
  ['0999-12-31', '0999-10-01', '1000-09-30'],
  ['2027-09-30', '2026-10-01', '2027-09-30'],
  ['9999-12-31', '9999-10-01', '9999-12-31'],
])('the pass year of %s is %s to %s', (date, startDate, endDate) => {
  expect(getPassYearRange(date)).toEqual({ startDate, endDate });
});
