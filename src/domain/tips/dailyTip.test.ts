import { tipCatalog } from '../../data/tips';
import { addCalendarDays } from '../isoDate';
import { getDailyTip, type Tip } from './dailyTip';

const allTips: Tip[] = Object.values(tipCatalog).flat();

function listDailyTips(startDate: string, dayCount: number) {
  return Array.from({ length: dayCount }, (_, dayIndex) =>
    getDailyTip(tipCatalog, addCalendarDays(startDate, dayIndex)),
  );
}

test.each(['id', 'de', 'en'] as const)(
  'at least 60 tips have a distinct, non-empty %s',
  (field) => {
    expect(allTips.length).toBeGreaterThanOrEqual(60);
    expect(new Set(allTips.map((tip) => tip[field]).filter(Boolean)).size).toBe(allTips.length);
  },
);

test('every tip appears within a year and none twice within three weeks', () => {
  const tips = listDailyTips('2026-10-01', 365);
  expect(new Set(tips)).toEqual(new Set(allTips));
  expect(tips.filter((tip, index) => tips.slice(index + 1, index + 21).includes(tip))).toEqual([]);
});

test.each([
  ['2027-01-02', 'winter'],
  ['2027-04-01', 'spring'],
  ['2027-07-01', 'summer'],
  ['2027-10-01', 'autumn'],
] as const)('the 30 days from %s have only %s and all-year tips', (startDate, timeOfYear) => {
  expect([...tipCatalog[timeOfYear], ...tipCatalog.allYear]).toEqual(
    expect.arrayContaining(listDailyTips(startDate, 30)),
  );
});
