import { groupByKey } from '../groupByKey';
import type { IsoDate } from '../isoDate';
import { compareByCreation } from '../ordering';
import type { BonusUse } from '../records';
import type { PartnerBonus } from './partnerBonuses';

type Validity = 'upcoming' | 'valid' | 'expired';

/** Both ends of the validity range are inclusive. */
export function getValidity(
  { validFrom, validTo }: Pick<PartnerBonus, 'validFrom' | 'validTo'>,
  date: IsoDate,
): Validity {
  if (validTo && date > validTo) return 'expired';
  return validFrom && date < validFrom ? 'upcoming' : 'valid';
}

/** `uses` belong to one bonus and season. Returns `Infinity` without a limit. */
export function countRemainingUses(
  uses: readonly BonusUse[],
  profileId: string,
  limit = Infinity,
): number {
  return Math.max(0, limit - uses.filter((use) => use.profileId === profileId).length);
}

/** Returns the ids of the uses that exceed `limit`, counted per profile in creation order. */
export function findOverLimitUseIds(uses: readonly BonusUse[], limit = Infinity): Set<string> {
  const usesByProfileId = groupByKey(uses, (use) => use.profileId);
  return new Set(
    [...usesByProfileId.values()].flatMap((profileUses) =>
      profileUses
        .sort(compareByCreation)
        .slice(limit)
        .map(({ id }) => id),
    ),
  );
}

export function sumUseAmountCents(uses: readonly BonusUse[]): number {
  return uses.reduce((sumCents, use) => sumCents + (use.amountCents ?? 0), 0);
}
