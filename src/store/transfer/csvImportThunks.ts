import { lruMemoize } from '@reduxjs/toolkit';

import { PROFILE_COLORS } from '../../config/profileColors';
import { catalog } from '../../data/catalog';
import { matchCatalogSeason } from '../../domain/catalog';
import { resolveFares } from '../../domain/fares';
import { listProductOptions } from '../../domain/productOptions';
import type { RecordChange } from '../../domain/recordChanges';
import {
  planCsvImport,
  type CsvImportPlan,
  type CsvImportRequest,
} from '../../domain/transfer/csvImportPlan';
import { memoizeByText } from '../../domain/transfer/memoizeByText';
import { selectProUnlocked } from '../pro/proState';
import { commitChanges } from '../records/recordThunks';
import { selectDestinationsById } from '../selectors/destinationSelectors';
import { selectDayLedgers, selectLedger } from '../selectors/ledgerSelectors';
import { selectProfiles, selectSelectableProfiles } from '../selectors/profileSelectors';
import { selectSeasonPasses, selectSeasons } from '../selectors/seasonSelectors';
import type { AppThunk, RootState } from '../storeTypes';
import { yieldToEventLoop } from './progress';

export type CsvPlanSelector = (state: RootState) => CsvImportPlan;

export interface CsvImportResult {
  visitCount: number;
  savedAmountCents: number;
  undoChanges: RecordChange[];
}

function areImportTargetsEqual(left: RootState, right: RootState): boolean {
  return (
    left.records.tables === right.records.tables &&
    left.records.visitsByDate === right.records.visitsByDate &&
    selectProUnlocked(left) === selectProUnlocked(right) &&
    selectSelectableProfiles(left) === selectSelectableProfiles(right)
  );
}

/** The preview and the import share the selector, so the plan is recomputed only if the data changes. */
export function createCsvPlanSelector(request: CsvImportRequest): CsvPlanSelector {
  return lruMemoize(
    (state: RootState) =>
      planCsvImport(
        request,
        {
          profiles: selectProfiles(state),
          selectableProfiles: selectSelectableProfiles(state),
          profileColors: PROFILE_COLORS,
          proUnlocked: selectProUnlocked(state),
          destinationsById: selectDestinationsById(state),
          seasons: selectSeasons(state),
          visits: selectDayLedgers(state).flatMap((day) => day.visits),
          getLedger: memoizeByText((seasonId) => selectLedger(state, seasonId)),
          getSeasonPasses: memoizeByText((seasonId) => selectSeasonPasses(state, seasonId)),
          // `selectProductOptions` knows only stored seasons, and `season` can be a draft.
          getProductOptions: (season, destinationId) =>
            listProductOptions(
              resolveFares(
                matchCatalogSeason(catalog, season),
                state.records.tables.fare,
                season.id,
                destinationId,
              ),
            ),
        },
        Date.now(),
      ),
    areImportTargetsEqual,
  );
}

export function importCsv(selectPlan: CsvPlanSelector): AppThunk<Promise<CsvImportResult>> {
  return async (dispatch, getState) => {
    await yieldToEventLoop();
    let plan = selectPlan(getState());
    const undoChanges = await dispatch(
      commitChanges((state) => (plan = selectPlan(state)).changes),
    );
    const { visitCounts, savedAmountCents } = plan;
    return { visitCount: visitCounts.added + visitCounts.updated, savedAmountCents, undoChanges };
  };
}

export function undoCsvImport({ undoChanges }: CsvImportResult): AppThunk<Promise<unknown>> {
  return commitChanges(undoChanges, { allowLockedProfiles: true });
}
