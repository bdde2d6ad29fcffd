import type { RecordTransition } from '../../domain/recordChanges';
import { isLiveRecord, isTombstone, type Season, type StoredRecord } from '../../domain/records';
import { RuleViolationError } from '../../domain/RuleViolationError';
import { findSeasonByDate } from '../../domain/seasons';
import { listAffectedClosedSeasons } from '../../domain/household/profileReferences';
import { selectProfileReferences } from '../profiles/profileReferenceSelectors';
import { selectSeasonByDate, selectSeasons } from '../selectors/seasonSelectors';
import type { RootState } from '../storeTypes';
import { listReassignedRecords } from './listReassignedRecords';

function findOwningSeason(
  seasons: readonly Season[],
  record: StoredRecord | undefined,
): Season | undefined {
  if (!isLiveRecord(record)) return undefined;
  switch (record.kind) {
    case 'visit':
    case 'bonusUse':
      return findSeasonByDate(seasons, record.date);
    case 'seasonPass':
    case 'fare':
    case 'partnerBonus':
      return seasons.find((season) => season.id === record.seasonId);
    case 'season':
      return seasons.find((season) => season.id === record.id);
    default:
      return undefined;
  }
}

function isReopening(season: Season, next: StoredRecord): boolean {
  return (
    isLiveRecord(next) &&
    next.kind === 'season' &&
    next.status === 'active' &&
    next.startDate === season.startDate &&
    next.endDate === season.endDate &&
    next.label === season.label
  );
}

function assertSeasonOpen(season: Season | undefined): void {
  if (season?.status === 'closed')
    throw new RuleViolationError('seasonClosed', { seasonLabel: season.label });
}

/** Throws a `RuleViolationError` if the transitions change a closed season other than by reopening it. */
export function assertClosedSeasonsUnchanged(
  state: RootState,
  nextState: RootState,
  transitions: readonly RecordTransition[],
): void {
  const seasons = selectSeasons(state);
  for (const { previous, next } of transitions) {
    for (const record of [previous, next]) {
      const season = findOwningSeason(seasons, record);
      if (season && !isReopening(season, next)) assertSeasonOpen(season);
    }
    if (next.kind === 'profile' && isTombstone(next))
      listAffectedClosedSeasons(seasons, [selectProfileReferences(state, next.id)]).forEach(
        assertSeasonOpen,
      );
  }
  // Where synced seasons overlap, changing the open one can reassign records to the closed one.
  for (const { date } of listReassignedRecords(state, nextState))
    assertSeasonOpen(selectSeasonByDate(nextState, date));
}
