import {
  filterProfileReferences,
  type ProfileReferences,
} from '../../domain/household/profileReferences';
import { listLiveRecords } from '../../domain/records';
import { selectProfileAliases } from '../selectors/profileSelectors';
import type { RootState } from '../storeTypes';

/** Scans every visit and is not memoised: call it from an event handler, not during rendering. */
export function selectProfileReferences(state: RootState, profileId: string): ProfileReferences {
  const { tables, visitsByDate } = state.records;
  return filterProfileReferences(
    {
      visits: Object.values(visitsByDate).flat(),
      passes: listLiveRecords(tables.seasonPass),
      bonusUses: listLiveRecords(tables.bonusUse),
      trips: listLiveRecords(tables.trip),
    },
    selectProfileAliases(state),
    profileId,
  );
}
