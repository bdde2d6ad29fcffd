import { catalog } from '../../data/catalog';
import { createBonusCopyChanges } from '../../domain/discounts/createBonusCopyChanges';
import { createFareCopyChanges } from '../../domain/household/createFareCopyChanges';
import type {
  SeasonCreateFormValues,
  SeasonFormValues,
} from '../../domain/household/householdFormSchemas';
import { createDeleteChange, createSaveChange } from '../../domain/recordChanges';
import { listLiveRecords, type Season } from '../../domain/records';
import { commitChanges } from '../records/recordThunks';
import { selectDestinationsById } from '../selectors/destinationSelectors';
import { selectSeasonByDate, selectSeasonById } from '../selectors/seasonSelectors';
import { createSeasonFormChanges } from './seasonChanges';

/** Creates a season with its passes, and the fares and bonuses of `sourceSeasonId`, in one commit. */
export function startSeason(values: SeasonCreateFormValues, sourceSeasonId: string | undefined) {
  return commitChanges((state) => {
    const { season, changes } = createSeasonFormChanges(state, values, { sourceSeasonId });
    const sourceSeason = selectSeasonById(state, sourceSeasonId);
    if (!sourceSeason) return changes;
    const { tables } = state.records;
    const fareChanges = values.shouldCopyFares
      ? createFareCopyChanges({
          catalog,
          table: tables.fare,
          destinationIds: [...selectDestinationsById(state).keys()],
          sourceSeason,
          targetSeason: season,
          increaseBasisPoints: values.fareIncrease ?? 0,
        })
      : [];
    const bonusChanges = values.shouldCopyBonuses
      ? createBonusCopyChanges(catalog, tables.partnerBonus, sourceSeason, season.id)
      : [];
    return [...changes, ...fareChanges, ...bonusChanges];
  });
}

export function updateSeason(seasonId: string, values: SeasonFormValues) {
  return commitChanges((state) => createSeasonFormChanges(state, values, { seasonId }).changes);
}

export function setSeasonStatus(seasonId: string, status: Season['status']) {
  return commitChanges((state) => {
    const season = selectSeasonById(state, seasonId);
    if (!season || season.status === status) return [];
    return [
      createSaveChange({
        ...season,
        status,
        closedAt: status === 'closed' ? Date.now() : undefined,
      }),
    ];
  });
}

/**
 * Refused when it would strand visits. Fares and bonuses stay stored, because their tombstones would
 * hide the catalog's entries from an imported season with the same id.
 */
export function deleteSeason(seasonId: string) {
  return commitChanges((state) => {
    const { seasonPass, seasonCard, bonusUse } = state.records.tables;
    return [
      { kind: 'season', id: seasonId } as const,
      ...[...listLiveRecords(seasonPass), ...listLiveRecords(seasonCard)].filter(
        (record) => record.seasonId === seasonId,
      ),
      ...listLiveRecords(bonusUse).filter(
        ({ date }) => selectSeasonByDate(state, date)?.id === seasonId,
      ),
    ].map((record) => createDeleteChange(record));
  });
}
