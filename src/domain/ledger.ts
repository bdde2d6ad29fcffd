import type { IsoDate, IsoMonth } from './isoDate';
import { resolveProfileReferences, type ProfileAliases } from './profileAliases';
import type { Visit } from './records';

export interface Totals {
  savedAmountCents: number;
  visitCount: number;
}

/** Totals of the household, in which a shared visit counts once, and of each profile. */
export interface HouseholdTotals extends Totals {
  byProfileId: Map<string, Totals>;
}

interface Summary extends HouseholdTotals {
  byDestinationId: Map<string, HouseholdTotals>;
}

export interface DayLedger extends Summary {
  date: IsoDate;
  /** In creation order, with attendees resolved to live profiles. */
  visits: Visit[];
  /** Visits whose profiles were all deleted on another device. No total includes them. */
  orphanedVisits: Visit[];
}

export interface MonthLedger extends Summary {
  month: IsoMonth;
  /** Days with visits, in chronological order. */
  days: DayLedger[];
}

/** Totals nest by day, month and season, so a save recomputes one node of each level. */
export interface Ledger extends Summary {
  /** Months with visits, in chronological order. */
  months: MonthLedger[];
  /** Days with visits, in chronological order. */
  days: DayLedger[];
}

const ZERO_TOTALS: Readonly<Totals> = { savedAmountCents: 0, visitCount: 0 };

function createSummary(): Summary {
  return { savedAmountCents: 0, visitCount: 0, byProfileId: new Map(), byDestinationId: new Map() };
}

function ensureDestinationTotals(summary: Summary, destinationId: string): HouseholdTotals {
  let totals = summary.byDestinationId.get(destinationId);
  if (!totals) {
    totals = { savedAmountCents: 0, visitCount: 0, byProfileId: new Map() };
    summary.byDestinationId.set(destinationId, totals);
  }
  return totals;
}

function addProfileTotals(
  target: HouseholdTotals,
  profileId: string,
  savedAmountCents: number,
  visitCount: number,
): void {
  target.savedAmountCents += savedAmountCents;
  const totals = target.byProfileId.get(profileId);
  if (totals) {
    totals.savedAmountCents += savedAmountCents;
    totals.visitCount += visitCount;
  } else {
    target.byProfileId.set(profileId, { savedAmountCents, visitCount });
  }
}

function addHouseholdTotals(target: HouseholdTotals, source: HouseholdTotals): void {
  target.visitCount += source.visitCount;
  source.byProfileId.forEach((totals, profileId) =>
    addProfileTotals(target, profileId, totals.savedAmountCents, totals.visitCount),
  );
}

export function buildDayLedger(
  date: IsoDate,
  storedVisits: readonly Visit[],
  aliases: ProfileAliases,
): DayLedger {
  const day: DayLedger = { ...createSummary(), date, visits: [], orphanedVisits: [] };
  for (const visit of storedVisits) {
    const attendees = resolveProfileReferences(visit.attendees, aliases);
    if (attendees.length === 0) {
      day.orphanedVisits.push(visit);
      continue;
    }
    day.visits.push(attendees === visit.attendees ? visit : { ...visit, attendees });
    const destinationTotals = ensureDestinationTotals(day, visit.destinationId);
    destinationTotals.visitCount += 1;
    for (const attendee of attendees)
      addProfileTotals(destinationTotals, attendee.profileId, attendee.savedAmountCents, 1);
  }
  day.byDestinationId.forEach((totals) => addHouseholdTotals(day, totals));
  return day;
}

function combineSummaries(parts: readonly Summary[]): Summary {
  const summary = createSummary();
  for (const part of parts) {
    addHouseholdTotals(summary, part);
    part.byDestinationId.forEach((totals, destinationId) =>
      addHouseholdTotals(ensureDestinationTotals(summary, destinationId), totals),
    );
  }
  return summary;
}

/** Variadic, so that a memoiser can key on the identity of each day. */
export function buildMonthLedger(month: IsoMonth, ...days: DayLedger[]): MonthLedger {
  return { ...combineSummaries(days), month, days };
}

/** Variadic, so that a memoiser can key on the identity of each month. */
export function buildLedger(...months: MonthLedger[]): Ledger {
  return { ...combineSummaries(months), months, days: months.flatMap((month) => month.days) };
}

/** Returns the totals of `profileId`, or of the household when it is omitted. */
export function getTotals(
  totals: HouseholdTotals | undefined,
  profileId?: string,
): Readonly<Totals> {
  return (profileId === undefined ? totals : totals?.byProfileId.get(profileId)) ?? ZERO_TOTALS;
}

export function sumVisitAmountCents({ attendees }: Pick<Visit, 'attendees'>): number {
  return attendees.reduce((sumCents, attendee) => sumCents + attendee.savedAmountCents, 0);
}

/** Returns the visits to one destination in chronological order. */
export function listDestinationVisits(ledger: Ledger, destinationId: string): Visit[] {
  return ledger.days
    .filter((day) => day.byDestinationId.has(destinationId))
    .flatMap((day) => day.visits.filter((visit) => visit.destinationId === destinationId));
}
