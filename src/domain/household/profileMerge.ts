import { groupByKey } from '../groupByKey';
import { resolveProfileReferences, type ProfileAliases } from '../profileAliases';
import {
  createDeleteChange,
  createSaveChange,
  markAsCascade,
  type RecordChange,
} from '../recordChanges';
import { getSeasonScopedId } from '../recordIds';
import type { Profile, Visit } from '../records';
import { normalizeText } from '../textSearch';
import type { ProfileReferences } from './profileReferences';

export interface ProfilePair {
  /** Its name, colour, passes and amounts apply wherever both profiles have one. */
  primary: Profile;
  secondary: Profile;
}

export function getPairKey({ primary, secondary }: ProfilePair): string {
  return [primary.id, secondary.id].sort().join(' ');
}

/** In each pair, `primary` is the profile that comes first in `profiles`. */
export function listSameNamePairs(profiles: readonly Profile[]): ProfilePair[] {
  return [...groupByKey(profiles, ({ name }) => normalizeText(name)).values()].flatMap((group) =>
    group.flatMap((primary, index) =>
      group.slice(index + 1).map((secondary) => ({ primary, secondary })),
    ),
  );
}

export function listSharedVisits(
  primaryReferences: ProfileReferences,
  aliases: ProfileAliases,
  secondaryId: string,
): Visit[] {
  return primaryReferences.visits.filter(({ attendees }) =>
    attendees.some(({ profileId }) => aliases[profileId] === secondaryId),
  );
}

/**
 * Keeps the lower id, so every device merges a pair in the same direction. Selectors follow
 * `mergedIntoId`, so only the records in which `primary` has to take precedence are rewritten.
 */
export function createMergeChanges(
  { primary, secondary }: ProfilePair,
  primaryReferences: ProfileReferences,
  aliases: ProfileAliases,
): RecordChange[] {
  const [retained, removed] =
    primary.id < secondary.id ? [primary, secondary] : [secondary, primary];
  const profileId = retained.id;
  const createdAt = Math.min(primary.createdAt, secondary.createdAt);
  const changes = [
    createSaveChange({ ...primary, id: profileId, createdAt }),
    createDeleteChange(removed, profileId),
  ];
  if (retained === primary) return changes;

  const passChanges = [...groupByKey(primaryReferences.passes, (pass) => pass.seasonId).values()]
    .flatMap((passes) => resolveProfileReferences(passes, aliases))
    .map((pass) =>
      createSaveChange({ ...pass, id: getSeasonScopedId(pass.seasonId, profileId), profileId }),
    );
  const visitChanges = listSharedVisits(primaryReferences, aliases, secondary.id).map((visit) =>
    createSaveChange({
      ...visit,
      attendees: visit.attendees.filter((attendee) => aliases[attendee.profileId] !== secondary.id),
    }),
  );
  return [...changes, ...passChanges, ...visitChanges.map(markAsCascade)];
}
