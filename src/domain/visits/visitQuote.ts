import { calculateAttendeePrice, type AttendeePrice } from '../attendeePricing';
import { getPeriod, isPeriodActive, type Destination } from '../destinations';
import type { IsoDate } from '../isoDate';
import { listDestinationVisits, type DayLedger, type Ledger } from '../ledger';
import { parseAmountCents, type AmountErrorCode } from '../money';
import { compareByCreation } from '../ordering';
import { findDefaultProduct, type ProductOption } from '../productOptions';
import type { Profile, Season, SeasonPass, Visit } from '../records';
import { containsDate } from '../seasons';
import { hasAttendee, listDuplicateVisits } from './duplicateVisits';
import { createAttendeeInput, type AttendeeInput, type VisitDraft } from './visitDraft';
import { findPreviousVisit, listLatestVisits } from './visitHistory';

export interface QuoteContext {
  date: IsoDate;
  destination: Destination;
  /** The stored visit that the draft edits. */
  original: Visit | undefined;
  /** The season of `date`, to which `seasonPasses`, `productOptions` and `ledger` belong. */
  season: Season | undefined;
  seasonPasses: readonly SeasonPass[];
  productOptions: readonly ProductOption[];
  ledger: Ledger;
  /** The days of all seasons. */
  days: readonly DayLedger[];
  profiles: readonly Profile[];
  selectableProfiles: readonly Profile[];
  destinationsById: ReadonlyMap<string, Destination>;
}

export interface AttendeeQuote extends AttendeePrice {
  profile: Profile;
  input: AttendeeInput;
  fareId: string | undefined;
  /** Why `amountCents` is null. */
  errorCode?: AmountErrorCode;
}

/** A draft with every default, price and warning resolved. */
export interface VisitQuote extends Pick<QuoteContext, 'date' | 'destination' | 'season'> {
  /** The products that are valid on `date`. */
  productOptions: ProductOption[];
  productOption: ProductOption | undefined;
  /** Differs from `productOption.key` when an edited visit has no product or a removed one. */
  productKey: string | undefined;
  attendees: AttendeeQuote[];
  duplicates: Visit[];
  totalCents: number;
}

/**
 * Returns the usual party among `selectableProfiles`: the attendees of `preferredVisit`, else those
 * of the latest visit other than `excludedVisitId`, else the pass holders, else all of them.
 */
export function listUsualProfiles(
  context: Pick<QuoteContext, 'days' | 'seasonPasses' | 'selectableProfiles'>,
  excludedVisitId?: string,
  preferredVisit?: Visit,
): readonly Profile[] {
  const latestVisit = listLatestVisits(context.days, 2).find(({ id }) => id !== excludedVisitId);
  return (
    [preferredVisit?.attendees, latestVisit?.attendees, context.seasonPasses]
      .map((attendees = []) =>
        context.selectableProfiles.filter(({ id }) => hasAttendee({ attendees }, id)),
      )
      .find((profiles) => profiles.length > 0) ?? context.selectableProfiles
  );
}

/** True when the draft has the destination, season, product and fare period of the stored visit. */
function isPricingUnchanged(draft: VisitDraft, context: QuoteContext): boolean {
  const { original, destination, season, date, productOptions } = context;
  return (
    original?.destinationId === destination.id &&
    (original.productKey ?? null) === draft.productKey &&
    (!season || containsDate(season, original.date)) &&
    (getPeriod(original.date, destination) === getPeriod(date, destination) ||
      !productOptions.some(({ key, period }) => key === draft.productKey && period !== 'all_year'))
  );
}

function createLimitCheck(visitId: string, context: QuoteContext): (profileId: string) => boolean {
  const { destination, ledger, original, date } = context;
  const entryLimit = destination.entryLimitPerSeason;
  if (entryLimit === undefined) return () => false;
  const precedingVisits = listDestinationVisits(ledger, destination.id).filter(
    (visit) =>
      visit.id !== visitId && (!original || compareByCreation(visit, { ...original, date }) < 0),
  );
  return (profileId) =>
    precedingVisits.filter((visit) => hasAttendee(visit, profileId)).length >= entryLimit;
}

/** An attendee without a fare follows the amount typed for a preceding one of the same ticket type. */
function applyTypedAmount(
  attendee: AttendeeQuote,
  index: number,
  attendees: AttendeeQuote[],
): AttendeeQuote {
  if (attendee.input.amountText === null && attendee.amountCents !== null) return attendee;
  const source = attendees
    .slice(0, index + 1)
    .findLast(
      ({ input, ticketType }) => input.amountText !== null && ticketType === attendee.ticketType,
    );
  const result = parseAmountCents(source?.input.amountText ?? '');
  if (result.success) return { ...attendee, amountCents: result.amountCents };
  return {
    ...attendee,
    amountCents: null,
    errorCode: source === attendee ? result.errorCode : 'empty',
  };
}

export function quoteVisit(draft: VisitDraft, context: QuoteContext): VisitQuote {
  const { date, destination, season, seasonPasses, days, original } = context;
  const previousVisit = findPreviousVisit(days, destination, date, draft.visitId);
  const productOptions = context.productOptions.filter(({ period }) =>
    isPeriodActive(period, date, destination),
  );
  const productOption =
    productOptions.find(({ key }) => key === draft.productKey) ??
    productOptions.find(({ key }) => key === previousVisit?.productKey) ??
    findDefaultProduct(productOptions, destination, date);
  const inputs =
    draft.attendees ??
    listUsualProfiles(context, draft.visitId, previousVisit).map(({ id }) =>
      createAttendeeInput(id),
    );
  const keepsAmounts = isPricingUnchanged(draft, context);
  const isOverLimit = createLimitCheck(draft.visitId, context);

  const attendees = context.profiles
    .flatMap((profile): AttendeeQuote[] => {
      const input = inputs.find(({ profileId }) => profileId === profile.id);
      const stored = original?.attendees.find(({ profileId }) => profileId === profile.id);
      if (!input || !(stored || context.selectableProfiles.includes(profile))) return [];
      const price = calculateAttendeePrice({
        profile,
        seasonPasses,
        productOption,
        isOverLimit: isOverLimit(profile.id),
        ticketType: input.ticketType ?? stored?.ticketType,
      });
      const attendee = { ...price, profile, input, fareId: price.fare?.id };
      const hasNoOtherFare =
        price.amountCents === null && original?.destinationId === destination.id;
      return stored?.ticketType === price.ticketType && (keepsAmounts || hasNoOtherFare)
        ? [{ ...attendee, amountCents: stored.savedAmountCents, fareId: stored.fareId }]
        : [attendee];
    })
    .map(applyTypedAmount);

  return {
    date,
    destination,
    season,
    productOptions,
    productOption,
    productKey: keepsAmounts ? original?.productKey : productOption?.key,
    attendees,
    duplicates: listDuplicateVisits(
      {
        id: draft.visitId,
        destinationId: destination.id,
        attendees: attendees.map(({ input }) => input),
      },
      days.findLast((day) => day.date === date)?.visits ?? [],
      context.destinationsById,
    ),
    totalCents: attendees.reduce((sumCents, { amountCents }) => sumCents + (amountCents ?? 0), 0),
  };
}
