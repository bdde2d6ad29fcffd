import { createDestinationRecord, type Destination } from '../destinations';
import { chooseProfileColor } from '../household/chooseProfileColor';
import { proposeSeason } from '../household/seasonProposal';
import type { IsoDate } from '../isoDate';
import { createDefaultChange, createSaveChange, type RecordChange } from '../recordChanges';
import type { Profile, Season, Unstamped } from '../records';
import { createSeason, findSeasonByDate, getPassYearRange } from '../seasons';
import type { CsvImportContext, ResolvedEntry } from './csvTypes';
import { categoryVocabulary } from './csvVocabulary';
import { memoizeByText } from './memoizeByText';

/** The records that an entry refers to. They exist already or are drafts. */
export interface EntryRecords {
  season: Season;
  destination: Destination;
  profile: Unstamped<Profile>;
}

function draftSeason(date: IsoDate, seasons: readonly Season[]): Season {
  return {
    ...createSeason(getPassYearRange(date), seasons),
    ...proposeSeason(seasons, date, date),
    updatedAt: 0,
  };
}

function draftDestination({
  destinationId,
  destinationName,
  categoryText,
}: ResolvedEntry): Destination {
  const [category = 'other'] = [categoryText, ...destinationName.split(' ')].flatMap(
    (text) => categoryVocabulary.findEntry(text)?.value ?? [],
  );
  return { id: destinationId, name: destinationName, category, custom: true };
}

/** Drafts missing seasons, destinations and profiles, and creates those that an imported entry uses. */
export function createRecordRegistry(
  context: CsvImportContext,
  defaultProfileName: string,
  nowMs: number,
) {
  const draftSeasons: Season[] = [];
  const seasonIds = new Set(context.seasons.map(({ id }) => id));
  const destinationsById = new Map(context.destinationsById);
  const profilesById = new Map<string, Unstamped<Profile>>(
    context.profiles.map((profile) => [profile.id, profile]),
  );
  const changes: RecordChange[] = [];

  const getSeason = memoizeByText((date) => {
    const seasons = [...context.seasons, ...draftSeasons];
    const season = findSeasonByDate(seasons, date) ?? draftSeason(date, seasons);
    if (!seasons.includes(season)) draftSeasons.push(season);
    return season;
  });

  function draftProfile({ profileId, profileName, ticketType }: ResolvedEntry): Unstamped<Profile> {
    return {
      kind: 'profile',
      id: profileId,
      name: profileName || defaultProfileName,
      ticketType: ticketType ?? 'adult',
      color: chooseProfileColor(context.profileColors, [...profilesById.values()]),
      createdAt: nowMs + profilesById.size,
    };
  }

  return {
    changes,
    draftSeasons,
    profilesById,
    getRecords: (entry: ResolvedEntry): EntryRecords => ({
      season: getSeason(entry.date),
      destination: destinationsById.get(entry.destinationId) ?? draftDestination(entry),
      profile: profilesById.get(entry.profileId) ?? draftProfile(entry),
    }),
    saveDrafts({ season, destination, profile }: EntryRecords): void {
      if (!seasonIds.has(season.id)) changes.push(createDefaultChange(season));
      if (!destinationsById.has(destination.id))
        changes.push(createSaveChange(createDestinationRecord(destination)));
      if (!profilesById.has(profile.id)) changes.push(createSaveChange(profile));
      seasonIds.add(season.id);
      destinationsById.set(destination.id, destination);
      profilesById.set(profile.id, profile);
    },
  };
}
