import { listLiveRecords, type BonusUse, type Visit } from '../../domain/records';
import { selectSeasonByDate } from '../selectors/seasonSelectors';
import type { RootState } from '../storeTypes';

/** Returns the visits and bonus uses of `nextState` whose date has another season than in `state`. */
export function listReassignedRecords(
  state: RootState,
  nextState: RootState,
): (Visit | BonusUse)[] {
  const { tables, visitsByDate } = nextState.records;
  if (tables.season === state.records.tables.season) return [];
  const isDateReassigned = (date: string) =>
    selectSeasonByDate(state, date)?.id !== selectSeasonByDate(nextState, date)?.id;
  return [
    ...Object.entries(visitsByDate).flatMap(([date, visits]) =>
      isDateReassigned(date) ? visits : [],
    ),
    ...listLiveRecords(tables.bonusUse).filter(({ date }) => isDateReassigned(date)),
  ];
}
