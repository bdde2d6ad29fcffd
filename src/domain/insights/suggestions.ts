import type { Coordinates, Destination } from '../destinations';
import { countRemainingEntries } from '../entryLimits';
import { calculateDistanceMeters } from '../explore/distance';
import { addCalendarDays, getMonthNumber, parseIsoDate, type IsoDate } from '../isoDate';
import { containsDate } from '../seasons';
import { isAvailableOn, listDefaultAmountsCents, type PartyContext } from './partyContext';

const SUGGESTION_COUNT = 3;
const SATURDAY = 6;
/** Many outdoor destinations are closed between their winter and summer operation. */
const SHOULDER_MONTHS = [4, 5, 10, 11];
const FULL_SCORE_FARE_CENTS = 6_000;
const ZERO_SCORE_DISTANCE_METERS = 60_000;
const WEIGHTS = {
  saving: 3,
  proximity: 3,
  unusedEntries: 1,
  novelty: 1,
  dryOutdoor: 1,
  shoulderMonth: -4,
  repeatedCategory: -1.5,
  /** Exceeds the span of all other terms, so that wet weather always ranks indoor destinations first. */
  wetOutdoor: -20,
};

export interface SuggestionInput extends PartyContext {
  date: IsoDate;
  /** The user's position or the region's centre. */
  origin: Coordinates;
  /** Undefined without a forecast. */
  isWet: boolean | undefined;
}

export interface Suggestion {
  destination: Destination;
  reason: 'indoor' | 'unusedEntries' | 'novelty' | 'dry' | 'revisit';
  /** Of the whole party; 0 when no fare is known. */
  savingCents: number;
  distanceMeters: number | undefined;
  /** The lowest count in the party, or null without a limit. */
  remainingEntryCount: number | null;
  score: number;
}

/** Returns the next Saturday; on a Saturday, the following day. */
export function getWeekendDate(today: IsoDate): IsoDate {
  return addCalendarDays(today, Math.max(1, SATURDAY - parseIsoDate(today).getDay()));
}

function scoreDestination(input: SuggestionInput, destination: Destination): Suggestion {
  const { ledger, profiles, date, isWet } = input;
  const { category, catalog } = destination;
  const savingCents = listDefaultAmountsCents(input, destination, date).reduce(
    (sum, amountCents) => sum + amountCents,
    0,
  );
  const distanceMeters = calculateDistanceMeters(input.origin, destination);
  const remainingCounts = profiles.flatMap(
    ({ id }) => countRemainingEntries(ledger, destination, id) ?? [],
  );
  const isOutdoor = catalog
    ? catalog.venueType === 'outdoor'
    : category !== 'museum' && category !== 'sauna';
  const isLimited = remainingCounts.length > 0;
  const isNew = !ledger.byDestinationId.has(destination.id);
  const isDryOutdoor = isOutdoor && isWet === false;
  const isShoulderMonth =
    isOutdoor && !catalog?.isGlacier && SHOULDER_MONTHS.includes(getMonthNumber(date));

  const reasons = [
    ['indoor', isWet && !isOutdoor],
    ['unusedEntries', isLimited],
    ['novelty', isNew],
    ['dry', isDryOutdoor],
  ] as const;
  return {
    destination,
    savingCents,
    distanceMeters,
    remainingEntryCount: isLimited ? Math.min(...remainingCounts) : null,
    reason: reasons.find(([, applies]) => applies)?.[0] ?? 'revisit',
    score:
      WEIGHTS.saving * Math.min(1, savingCents / profiles.length / FULL_SCORE_FARE_CENTS) +
      WEIGHTS.proximity *
        Math.max(0, 1 - (distanceMeters ?? Infinity) / ZERO_SCORE_DISTANCE_METERS) +
      WEIGHTS.unusedEntries * Number(isLimited) +
      WEIGHTS.novelty * Number(isNew) +
      WEIGHTS.dryOutdoor * Number(isDryOutdoor) +
      WEIGHTS.shoulderMonth * Number(isShoulderMonth) +
      WEIGHTS.wetOutdoor * Number(isOutdoor && isWet === true),
  };
}

/** Destinations that share one entry per day have the same key. */
function getDailyEntryKey(destination: Destination): string {
  return destination.catalog?.dailyLimitGroup ?? destination.id;
}

/**
 * Ranks the destinations for `input.profiles` on `input.date`. Excludes those that are hidden, out of
 * season, at their limit for any of the profiles, or already visited on that date.
 */
export function suggestDestinations(input: SuggestionInput): Suggestion[] {
  const { destinations, date } = input;
  if (input.profiles.length === 0 || !containsDate(input.season, date)) return [];
  const day = input.ledger.days.findLast((candidate) => candidate.date === date);
  const usedEntryKeys = new Set(
    destinations.filter(({ id }) => day?.byDestinationId.has(id)).map(getDailyEntryKey),
  );
  const candidates = destinations
    .filter(
      (destination) =>
        isAvailableOn(destination, date) && !usedEntryKeys.has(getDailyEntryKey(destination)),
    )
    .map((destination) => scoreDestination(input, destination))
    .filter(({ remainingEntryCount }) => remainingEntryCount !== 0);

  const suggestions: Suggestion[] = [];
  const getAdjustedScore = ({ score, destination }: Suggestion) =>
    score +
    WEIGHTS.repeatedCategory *
      suggestions.filter((other) => other.destination.category === destination.category).length;
  while (suggestions.length < SUGGESTION_COUNT && candidates.length > 0) {
    candidates.sort((left, right) => getAdjustedScore(right) - getAdjustedScore(left));
    suggestions.push(...candidates.splice(0, 1));
  }
  return suggestions;
}
