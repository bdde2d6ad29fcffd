import type { IsoDate } from '../isoDate';
import { getTotals, type HouseholdTotals, type Ledger, type Totals } from '../ledger';

/** Sums the share of `profileId` in `parts`, or the household's when it is omitted. */
export function sumTotals(parts: readonly HouseholdTotals[], profileId?: string): Totals {
  const sum = { savedAmountCents: 0, visitCount: 0 };
  for (const part of parts) {
    const { savedAmountCents, visitCount } = getTotals(part, profileId);
    sum.savedAmountCents += savedAmountCents;
    sum.visitCount += visitCount;
  }
  return sum;
}

/** Sums the visits up to and including `lastDate`. */
export function sumTotalsUntil(ledger: Ledger, lastDate: IsoDate, profileId?: string): Totals {
  return sumTotals(
    ledger.days.filter((day) => day.date <= lastDate),
    profileId,
  );
}
