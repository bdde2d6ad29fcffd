import { createVisit } from '../../../test/helpers/recordFactories';
import { createSeason } from '../seasons';
import { buildMemoryRows, isMemory, listYearAgoDates } from './memories';

const seasons = [
  { startDate: '2025-10-15', endDate: '2026-10-14' },
  { startDate: '2026-10-15', endDate: '2027-09-30' },
].map((range) => ({ ...createSeason(range, []), updatedAt: 1 }));

test('buildMemoryRows groups by season and month, also where a season ends mid-month', () => {
  const dates = [
    '2027-01-05',
    '2027-01-04',
    '2027-01-03',
    '2026-10-20',
    '2026-10-02',
    '2026-10-01',
    '2020-03-01',
  ];
  const memories = dates.map((date) => createVisit({ date, photoId: date })).filter(isMemory);
  const rows = buildMemoryRows(memories, seasons);
  expect(rows).toMatchObject([
    { season: seasons[1], photoCount: 4 },
    { month: '2027-01' },
    { type: 'single', memories: [memories[0]] },
    { type: 'pair', memories: [memories[1], memories[2]] },
    { month: '2026-10' },
    { type: 'single', memories: [memories[3]] },
    { season: seasons[0], photoCount: 2 },
    { month: '2026-10' },
    { type: 'pair', memories: [memories[4], memories[5]] },
    { season: undefined, photoCount: 1 },
    { month: '2020-03' },
    { type: 'single', memories: [memories[6]] },
  ]);
  expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
});

test('listYearAgoDates starts at 28 February when today is a leap day', () => {
  expect(listYearAgoDates('2028-02-29').slice(0, 3)).toEqual([
    '2027-02-28',
    '2027-03-01',
    '2027-02-27',
  ]);
});
