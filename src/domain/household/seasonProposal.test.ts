import * as fc from 'fast-check';

import { createScenarioSeason } from '../../../dev/scenarios/household';
import { addCalendarDays } from '../isoDate';
import { proposeSeason } from './seasonProposal';

const season = createScenarioSeason('2027-01-07');

test.each([
  { endDate: '2027-09-30', today: '2027-01-07', expected: '2027/28 2027-10-01 2028-09-30' },
  { endDate: '2027-04-30', today: '2027-06-01', expected: '2027/28 2027-10-01 2028-09-30' },
  { endDate: '2027-10-31', today: '2027-10-05', expected: '2027/28 2027-11-01 2028-09-30' },
  { endDate: '2027-09-30', today: '2029-12-01', expected: '2029/30 2029-10-01 2030-09-30' },
])(
  'proposeSeason follows a season ending $endDate with $expected on $today',
  ({ endDate, today, expected }) => {
    const proposal = proposeSeason([{ ...season, endDate }], today);
    expect(`${proposal.label} ${proposal.startDate} ${proposal.endDate}`).toBe(expected);
  },
);

test('proposeSeason overlaps no season, and contains a requestedDate that has none', () => {
  const dateArbitrary = fc.nat(1_500).map((dayCount) => addCalendarDays('2025-01-01', dayCount));
  const seasonArbitrary = fc.tuple(dateArbitrary, fc.nat(400)).map(([startDate, dayCount]) => ({
    ...season,
    startDate,
    endDate: addCalendarDays(startDate, dayCount),
  }));
  fc.assert(
    fc.property(fc.array(seasonArbitrary, { maxLength: 4 }), dateArbitrary, (seasons, date) => {
      const proposal = proposeSeason(seasons, '2027-01-07', date);
      const overlappingSeasons = seasons.filter(
        ({ startDate, endDate }) => startDate <= proposal.endDate && endDate >= proposal.startDate,
      );
      expect(overlappingSeasons).toEqual([]);
      expect(
        [proposal, ...seasons].some(
          ({ startDate, endDate }) => startDate <= date && date <= endDate,
        ),
      ).toBe(true);
    }),
  );
});
