import type { IsoDate } from '../isoDate';
import { compareNames } from '../ordering';
import { getSourceId } from '../recordIds';
import type { BonusUse } from '../records';
import { getValidity } from './bonusUsage';
import type { PartnerBonus } from './partnerBonuses';

export const BONUS_FILTERS = ['all', 'valid', 'used', 'custom'] as const;
export type BonusFilter = (typeof BONUS_FILTERS)[number];

/** Returns the matching bonuses in German alphabetical order, with used ones first and expired ones last. */
export function filterBonuses(
  bonuses: readonly PartnerBonus[],
  uses: readonly BonusUse[],
  filter: BonusFilter,
  today: IsoDate,
): PartnerBonus[] {
  const usedSourceIds = new Set(uses.map(({ bonusId }) => getSourceId(bonusId)));
  const predicates: Record<BonusFilter, (bonus: PartnerBonus) => boolean> = {
    all: () => true,
    valid: (bonus) => getValidity(bonus, today) === 'valid',
    used: ({ id }) => usedSourceIds.has(getSourceId(id)),
    custom: ({ sourceUrl }) => sourceUrl === undefined,
  };
  function getRank(bonus: PartnerBonus): number {
    if (getValidity(bonus, today) === 'expired') return 2;
    return predicates.used(bonus) ? 0 : 1;
  }
  return bonuses
    .filter(predicates[filter])
    .sort((left, right) => getRank(left) - getRank(right) || compareNames(left.title, right.title));
}
