import { getPeriod } from '../destinations';
import { createFareId } from '../explore/fareChanges';
import { getProductKey } from '../productOptions';
import type { Attendee, FareRecord, Unstamped, Visit } from '../records';
import { RuleViolationError } from '../RuleViolationError';
import type { VisitDraft } from './visitDraft';
import type { AttendeeQuote, VisitQuote } from './visitQuote';

/** Returns what the user has to complete before `quote` can be saved. */
export function findMissingInput({ attendees }: VisitQuote): 'attendee' | 'amount' | undefined {
  if (attendees.length === 0) return 'attendee';
  return attendees.some(({ amountCents }) => amountCents === null) ? 'amount' : undefined;
}

/** Returns, per ticket type, the first attendee whose typed amount differs from the fare. */
export function listFareCandidates({ attendees }: VisitQuote): AttendeeQuote[] {
  return attendees
    .filter(
      ({ input, amountCents, fare, exclusion }) =>
        input.amountText !== null &&
        amountCents !== null &&
        amountCents !== fare?.amountCents &&
        !exclusion,
    )
    .filter(
      (attendee, _index, candidates) =>
        candidates.find(({ ticketType }) => ticketType === attendee.ticketType) === attendee,
    );
}

function getFareProduct({
  productOption,
  destination,
  date,
}: VisitQuote): Pick<FareRecord, 'product' | 'period' | 'label'> {
  if (productOption) {
    const { product, period, label } = productOption;
    return { product, period, label };
  }
  if (destination.category !== 'lift')
    return { product: destination.catalog?.coveredProduct ?? 'single_entry', period: 'all_year' };
  const period = getPeriod(date, destination);
  return { product: period === 'winter' ? 'day_ticket' : 'round_trip', period };
}

function requireAmountCents({ amountCents, profile }: AttendeeQuote): number {
  if (amountCents === null)
    throw new Error(`amountCents of profile ${profile.id} must not be null`);
  return amountCents;
}

function createFareRecord(
  quote: VisitQuote,
  seasonId: string,
  attendee: AttendeeQuote,
): Unstamped<FareRecord> {
  const fields = {
    ...getFareProduct(quote),
    seasonId,
    destinationId: quote.destination.id,
    ticketType: attendee.ticketType,
    amountCents: requireAmountCents(attendee),
  };
  const existingFare = quote.productOption?.faresByTicketType[attendee.ticketType];
  return { ...fields, kind: 'fare', id: existingFare?.id ?? createFareId(fields) };
}

/** Returns the visit and the fares that the user chose to keep. `quote` must have no missing input. */
export function createVisitRecords(
  draft: VisitDraft,
  quote: VisitQuote,
  createdAt: number,
): [Unstamped<Visit>, ...Unstamped<FareRecord>[]] {
  if (!quote.season) throw new RuleViolationError('dateInNoSeason');
  const seasonId = quote.season.id;
  const fares = (draft.shouldKeepFares ? listFareCandidates(quote) : []).map((attendee) =>
    createFareRecord(quote, seasonId, attendee),
  );
  const attendees = quote.attendees.map((attendee): Attendee => ({
    profileId: attendee.profile.id,
    ticketType: attendee.ticketType,
    fareId: fares.find((fare) => fare.ticketType === attendee.ticketType)?.id ?? attendee.fareId,
    savedAmountCents: requireAmountCents(attendee),
  }));
  const visit: Unstamped<Visit> = {
    kind: 'visit',
    id: draft.visitId,
    seasonId,
    destinationId: quote.destination.id,
    date: quote.date,
    productKey: fares[0] ? getProductKey(fares[0]) : quote.productKey,
    attendees,
    companion: draft.companion.trim() || undefined,
    photoId: draft.photoId ?? undefined,
    createdAt,
  };
  return [visit, ...fares];
}
