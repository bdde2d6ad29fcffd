import { compareStrings } from './ordering';
import { isTombstone, type Profile, type RecordTable, type Visit } from './records';

/** Maps the id of every live or merged profile to a live profile id. Deleted profiles are absent. */
export type ProfileAliases = Readonly<Record<string, string>>;

export function resolveProfileAliases(table: RecordTable<Profile>): ProfileAliases {
  const aliases: Record<string, string> = {};
  for (const profileId of Object.keys(table)) {
    const visitedIds = new Set<string>();
    let record = table[profileId];
    while (record && isTombstone(record) && record.mergedIntoId && !visitedIds.has(record.id)) {
      visitedIds.add(record.id);
      record = table[record.mergedIntoId];
    }
    if (record && !isTombstone(record)) aliases[profileId] = record.id;
  }
  return aliases;
}

/**
 * Redirects `profileId` of each item to its live profile and omits items of deleted profiles. Where
 * several items resolve to one profile, the live profile's own item wins, then the lowest original
 * `profileId`. Returns `items` itself when nothing changes.
 */
export function resolveProfileReferences<Item extends { profileId: string }>(
  items: Item[],
  aliases: ProfileAliases,
): Item[] {
  const isOwnItem = (item: Item) => aliases[item.profileId] === item.profileId;
  if (items.every(isOwnItem)) return items;

  const itemsByProfileId = new Map(items.filter(isOwnItem).map((item) => [item.profileId, item]));
  for (const item of [...items].sort((left, right) =>
    compareStrings(left.profileId, right.profileId),
  )) {
    const profileId = aliases[item.profileId];
    if (profileId && !itemsByProfileId.has(profileId))
      itemsByProfileId.set(profileId, { ...item, profileId });
  }
  return [...itemsByProfileId.values()];
}

/**
 * Screens omit attendees whose profile has not reached this device yet. Adds those of `previous`
 * to `next`, so that editing the visit meanwhile does not remove them.
 */
export function retainUnknownAttendees(
  next: Visit,
  previous: Visit,
  table: RecordTable<Profile>,
): Visit {
  const unknownAttendees = previous.attendees.filter(
    ({ profileId }) =>
      !table[profileId] && !next.attendees.some((attendee) => attendee.profileId === profileId),
  );
  return { ...next, attendees: [...next.attendees, ...unknownAttendees] };
}
