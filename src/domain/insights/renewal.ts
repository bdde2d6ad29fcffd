import type { Destination } from '../destinations';
import type { TicketType } from '../enums';
import type { PassTerms } from '../household/passChanges';
import { getMonthNumber, getYear, type IsoDate } from '../isoDate';
import { findDefaultProduct, findFare } from '../productOptions';
import type { Attendee, Profile, Season, SeasonPass, Visit } from '../records';
import { sumTotals } from '../statistics/sumTotals';
import type { PartyContext } from './partyContext';

const PRESALE_MONTH = 10;

/** The user's assumptions about the next season. */
export interface RenewalAssumptions {
  passesByProfileId: Record<string, PassTerms>;
  excludedDestinationIds: string[];
}

interface RenewalInput extends PartyContext, RenewalAssumptions {
  nextSeasonPasses: readonly SeasonPass[];
  getDestination: (destinationId: string) => Destination;
}

export interface RenewalResult {
  /** What the visits would cost as single tickets. */
  valueCents: number;
  priceCents: number;
}

export interface ProfileRenewal extends RenewalResult, PassTerms {
  profile: Profile;
  /** The ticket type changes, so `valueCents` uses the fares of the new one. */
  isRepriced: boolean;
}

/** Scales by the ratio of the two fares, so that an edited amount and an uncovered entry carry over. */
function repriceAttendee(
  input: RenewalInput,
  visit: Visit,
  attendee: Attendee,
  ticketType: TicketType,
): number {
  const options = input.getProductOptions(visit.destinationId);
  const option =
    options.find(({ key }) => key === visit.productKey) ??
    findDefaultProduct(options, input.getDestination(visit.destinationId), visit.date);
  const oldFareCents = findFare(option, attendee.ticketType)?.amountCents;
  const newFareCents = findFare(option, ticketType)?.amountCents;
  if (newFareCents === undefined) return attendee.savedAmountCents;
  return oldFareCents
    ? Math.round((attendee.savedAmountCents * newFareCents) / oldFareCents)
    : newFareCents;
}

function checkProfileRenewal(input: RenewalInput, profile: Profile): ProfileRenewal {
  const isOwnPass = (pass: SeasonPass) => pass.profileId === profile.id;
  const currentPass = input.seasonPasses.find(isOwnPass) ?? { ...profile, priceCents: 0 };
  const { ticketType, priceCents } =
    input.passesByProfileId[profile.id] ?? input.nextSeasonPasses.find(isOwnPass) ?? currentPass;
  const excludedIds = new Set(input.excludedDestinationIds);
  const renewal = {
    profile,
    ticketType,
    priceCents,
    isRepriced: ticketType !== currentPass.ticketType,
  };

  if (!renewal.isRepriced) {
    const includedTotals = [...input.ledger.byDestinationId].flatMap(([id, totals]) =>
      excludedIds.has(id) ? [] : [totals],
    );
    return { ...renewal, valueCents: sumTotals(includedTotals, profile.id).savedAmountCents };
  }
  let valueCents = 0;
  for (const visit of input.ledger.days.flatMap((day) => day.visits)) {
    const attendee = visit.attendees.find(({ profileId }) => profileId === profile.id);
    if (attendee && !excludedIds.has(visit.destinationId))
      valueCents += repriceAttendee(input, visit, attendee, ticketType);
  }
  return { ...renewal, valueCents };
}

/**
 * Sets each profile's visits against its next pass: the assumed one, else the one recorded for the
 * next season, else this season's.
 */
export function checkRenewal(input: RenewalInput): {
  profiles: ProfileRenewal[];
  household: RenewalResult;
} {
  const profiles = input.profiles.map((profile) => checkProfileRenewal(input, profile));
  return {
    profiles,
    household: {
      valueCents: profiles.reduce((sum, { valueCents }) => sum + valueCents, 0),
      priceCents: profiles.reduce((sum, { priceCents }) => sum + priceCents, 0),
    },
  };
}

/** During October's presale, returns the season that ended this year. `seasons` is chronological. */
export function findPresaleReviewSeason(
  seasons: readonly Season[],
  today: IsoDate,
): Season | undefined {
  return getMonthNumber(today) === PRESALE_MONTH
    ? seasons.findLast(({ endDate }) => endDate < today && getYear(endDate) === getYear(today))
    : undefined;
}
