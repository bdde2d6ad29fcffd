import type { SeasonFormValues } from '../../domain/household/householdFormSchemas';
import { createPassChanges } from '../../domain/household/passChanges';
import {
  areSeasonSettingsEqual,
  proposeSeason,
  type SeasonSettings,
} from '../../domain/household/seasonProposal';
import {
  createDefaultChange,
  createSaveChange,
  markAsCascade,
  type RecordChange,
} from '../../domain/recordChanges';
import type { Season, Unstamped } from '../../domain/records';
import { createSeason } from '../../domain/seasons';
import { selectToday } from '../runtimeSlice';
import { selectProfileAliases, selectProfilesById } from '../selectors/profileSelectors';
import { selectSeasonById, selectSeasonPasses, selectSeasons } from '../selectors/seasonSelectors';
import type { RootState } from '../storeTypes';

function createSettingsChanges(
  state: RootState,
  season: Unstamped<Season>,
  storedSeason?: Season,
): RecordChange[] {
  if (storedSeason)
    return areSeasonSettingsEqual(season, storedSeason) ? [] : [createSaveChange(season)];
  const proposal = proposeSeason(selectSeasons(state), selectToday(state), season.startDate);
  return [
    areSeasonSettingsEqual(season, proposal)
      ? createDefaultChange(season)
      : createSaveChange(season),
  ];
}

/** A profile's own ticket type follows its pass in the latest season. */
function createTicketTypeChanges(
  state: RootState,
  season: Unstamped<Season>,
  passes: SeasonFormValues['passes'],
): RecordChange[] {
  if (
    selectSeasons(state).some(
      ({ id, startDate }) => id !== season.id && startDate > season.startDate,
    )
  )
    return [];
  return passes.flatMap(({ targetId, terms }) => {
    const profile = selectProfilesById(state).get(targetId);
    return profile && terms && profile.ticketType !== terms.ticketType
      ? [markAsCascade(createSaveChange({ ...profile, ticketType: terms.ticketType }))]
      : [];
  });
}

/**
 * Returns the changes that save a season form. Without `seasonId`, they create the season.
 * `sourceSeasonId` names the season whose passes prefilled the form.
 */
export function createSeasonFormChanges(
  state: RootState,
  { label, startDate, endDate, passes }: SeasonFormValues,
  { seasonId, sourceSeasonId }: { seasonId?: string; sourceSeasonId?: string },
): { season: Unstamped<Season>; changes: RecordChange[] } {
  const settings: SeasonSettings = { label, startDate, endDate };
  const storedSeason = selectSeasonById(state, seasonId);
  // Tombstones count, because the id of a deleted season would bring its fares and bonuses back.
  const seasonRecords = Object.values(state.records.tables.season);
  const season = { ...(storedSeason ?? createSeason(settings, seasonRecords)), ...settings };
  const passChanges = passes.flatMap(({ targetId: profileId, terms }) =>
    createPassChanges(state.records.tables.seasonPass, selectProfileAliases(state), {
      seasonId: season.id,
      profileId,
      terms,
      defaultTerms: selectSeasonPasses(state, sourceSeasonId).find(
        (pass) => pass.profileId === profileId,
      ),
    }),
  );
  return {
    season,
    changes: [
      ...createSettingsChanges(state, season, storedSeason),
      ...passChanges,
      ...createTicketTypeChanges(state, season, passes),
    ],
  };
}
