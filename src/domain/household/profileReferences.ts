import type { ProfileAliases } from '../profileAliases';
import {
  createDeleteChange,
  createSaveChange,
  markAsCascade,
  type RecordChange,
} from '../recordChanges';
import type { BonusUse, Season, SeasonPass, Trip, Visit } from '../records';
import { findSeasonByDate } from '../seasons';

/** Stored records that refer to a profile, directly or through a merged id. */
export interface ProfileReferences {
  visits: Visit[];
  passes: SeasonPass[];
  bonusUses: BonusUse[];
  trips: Trip[];
}

export function filterProfileReferences(
  { visits, passes, bonusUses, trips }: ProfileReferences,
  aliases: ProfileAliases,
  profileId: string,
): ProfileReferences {
  const isProfileId = (id: string) => aliases[id] === profileId;
  const hasProfileId = (item: { profileId: string }) => isProfileId(item.profileId);
  return {
    visits: visits.filter((visit) => visit.attendees.some(hasProfileId)),
    passes: passes.filter(hasProfileId),
    bonusUses: bonusUses.filter(hasProfileId),
    trips: trips.filter((trip) => trip.profileIds.some(isProfileId)),
  };
}

export function listAffectedClosedSeasons(
  seasons: readonly Season[],
  referenceSets: readonly ProfileReferences[],
): Season[] {
  const seasonIds = new Set(
    referenceSets.flatMap(({ visits, passes, bonusUses }) => [
      ...passes.map(({ seasonId }) => seasonId),
      ...[...visits, ...bonusUses].map(({ date }) => findSeasonByDate(seasons, date)?.id),
    ]),
  );
  return seasons.filter(({ id, status }) => status === 'closed' && seasonIds.has(id));
}

/** Removes `profileId` from its references, and deletes each visit and trip that has no other live profile. */
export function createDeletionCascade(
  { visits, passes, bonusUses, trips }: ProfileReferences,
  aliases: ProfileAliases,
  profileId: string,
): RecordChange[] {
  const isRetained = (id: string) => aliases[id] !== undefined && aliases[id] !== profileId;
  return [
    ...visits.map((visit) => {
      const attendees = visit.attendees.filter((attendee) => isRetained(attendee.profileId));
      return attendees.length > 0
        ? createSaveChange({ ...visit, attendees })
        : createDeleteChange(visit);
    }),
    ...trips.map((trip) => {
      const profileIds = trip.profileIds.filter(isRetained);
      return profileIds.length > 0
        ? createSaveChange({ ...trip, profileIds })
        : createDeleteChange(trip);
    }),
    ...[...passes, ...bonusUses].map((record) => createDeleteChange(record)),
  ].map(markAsCascade);
}
