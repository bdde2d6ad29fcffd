import { getPeriod } from '../destinations';
import type { Period } from '../enums';
import type { IsoDate } from '../isoDate';
import type { Ledger, Totals } from '../ledger';
import { sumTotals } from '../statistics/sumTotals';

const MIN_SAMPLE_VISIT_COUNT = 3;

interface RemainingVisits {
  visitCount: number;
  averageCents: number;
  /** The period that `averageCents` is taken from. */
  period: Period;
}

export function isSufficientSample({ visitCount, savedAmountCents }: Totals): boolean {
  return visitCount >= MIN_SAMPLE_VISIT_COUNT && savedAmountCents > 0;
}

/**
 * Divides `remainingCents` by the average visit of today's period, or of the whole season when that
 * period has too few visits. Returns undefined when the season has too few as well.
 */
export function estimateRemainingVisits(
  ledger: Ledger,
  remainingCents: number,
  today: IsoDate,
): RemainingVisits | undefined {
  const currentPeriod = getPeriod(today);
  const periodTotals = sumTotals(
    ledger.months.filter(({ month }) => getPeriod(`${month}-01`) === currentPeriod),
  );
  const sample = isSufficientSample(periodTotals) ? periodTotals : ledger;
  if (!isSufficientSample(sample)) return undefined;
  return {
    visitCount: Math.ceil((remainingCents * sample.visitCount) / sample.savedAmountCents),
    averageCents: Math.round(sample.savedAmountCents / sample.visitCount),
    period: sample === ledger ? 'all_year' : currentPeriod,
  };
}
