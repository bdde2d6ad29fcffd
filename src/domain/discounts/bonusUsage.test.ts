import {
  countRemainingUses,
  findOverLimitUseIds,
  getValidity,
  sumUseAmountCents,
} from './bonusUsage';

const uses = [
  { id: 'c', profileId: 'anna', date: '2026-12-01', createdAt: 3, amountCents: 260 },
  { id: 'a', profileId: 'anna', date: '2027-01-02', createdAt: 1 },
  { id: 'b', profileId: 'anna', date: '2027-01-03', createdAt: 2, amountCents: 700 },
  { id: 'd', profileId: 'ben', date: '2027-01-03', createdAt: 4 },
];

test.each([
  ['2026-12-03', 'upcoming'],
  ['2026-12-04', 'valid'],
  ['2026-12-13', 'valid'],
  ['2026-12-14', 'expired'],
])('getValidity on %s is %s', (date, expectedValidity) => {
  expect(getValidity({ validFrom: '2026-12-04', validTo: '2026-12-13' }, date)).toBe(
    expectedValidity,
  );
});

test('findOverLimitUseIds counts per profile in creation order', () => {
  expect(findOverLimitUseIds(uses, 2)).toEqual(new Set(['c']));
  expect(findOverLimitUseIds(uses, undefined)).toEqual(new Set());
});

test('countRemainingUses counts per profile and is never negative', () => {
  expect(
    ['anna', 'ben', 'clara'].map((profileId) => countRemainingUses(uses, profileId, 2)),
  ).toEqual([0, 1, 2]);
});

test('sumUseAmountCents ignores uses without an amount', () => {
  expect(sumUseAmountCents(uses)).toBe(960);
});
