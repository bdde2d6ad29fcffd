import type { IsoDate } from './isoDate';
import { getTotals, type Ledger, type Totals } from './ledger';
import type { SeasonPass } from './records';

export interface Savings extends Totals {
  hasPass: boolean;
  passPriceCents: number;
  /** 0 once the pass has paid off. */
  remainingCents: number;
  /** Share of the pass price recovered, from 0 to 1. */
  progressRatio: number;
  /** Null when `passPriceCents` is 0. */
  roiPercent: number | null;
  breakEvenDate: IsoDate | null;
}

function calculateRoiPercent(savedAmountCents: number, passPriceCents: number): number | null {
  return passPriceCents === 0 ? null : ((savedAmountCents - passPriceCents) * 100) / passPriceCents;
}

/** Returns the first visit date on which the cumulative amount reaches `passPriceCents`. */
function calculateBreakEvenDate(
  ledger: Ledger,
  passPriceCents: number,
  profileId?: string,
): IsoDate | null {
  let cumulativeCents = 0;
  for (const day of ledger.days) {
    const { savedAmountCents, visitCount } = getTotals(day, profileId);
    cumulativeCents += savedAmountCents;
    if (visitCount > 0 && cumulativeCents >= passPriceCents) return day.date;
  }
  return null;
}

/** Returns the savings of `profileId` in one season, or of the household when it is omitted. */
export function calculateSavings(
  ledger: Ledger,
  seasonPasses: readonly SeasonPass[],
  profileId?: string,
): Savings {
  const passes = seasonPasses.filter(
    (pass) => profileId === undefined || pass.profileId === profileId,
  );
  const hasPass = passes.length > 0;
  const passPriceCents = passes.reduce((sumCents, pass) => sumCents + pass.priceCents, 0);
  const { savedAmountCents, visitCount } = getTotals(ledger, profileId);
  return {
    savedAmountCents,
    visitCount,
    hasPass,
    passPriceCents,
    remainingCents: Math.max(0, passPriceCents - savedAmountCents),
    progressRatio:
      passPriceCents === 0 ? Number(hasPass) : Math.min(1, savedAmountCents / passPriceCents),
    roiPercent: calculateRoiPercent(savedAmountCents, passPriceCents),
    breakEvenDate: hasPass ? calculateBreakEvenDate(ledger, passPriceCents, profileId) : null,
  };
}
