import { createSelector } from '@reduxjs/toolkit';

import { areDraftsEqual, normalizeDraft, type CardDraft } from '../../domain/cards/cardDraft';
import { compareByCreation } from '../../domain/ordering';
import { createSaveChange, type RecordChange } from '../../domain/recordChanges';
import { createRandomId } from '../../domain/recordIds';
import { listLiveRecords } from '../../domain/records';
import { commitChanges } from '../records/recordThunks';
import type { AppThunk, RootState } from '../storeTypes';

/** Of all seasons, newest first. */
export const selectSeasonCards = createSelector(
  [(state: RootState) => state.records.tables.seasonCard],
  (table) => listLiveRecords(table).sort(compareByCreation).reverse(),
);

/** Adds `draft` to the season's cards unless an equal card exists. No earlier card is overwritten. */
export function saveSeasonCard(
  seasonId: string,
  draft: CardDraft,
): AppThunk<Promise<RecordChange[]>> {
  return commitChanges((state) =>
    selectSeasonCards(state).some(
      (card) => card.seasonId === seasonId && areDraftsEqual(card, draft),
    )
      ? []
      : [
          createSaveChange({
            kind: 'seasonCard',
            id: createRandomId(),
            seasonId,
            createdAt: Date.now(),
            ...normalizeDraft(draft),
          }),
        ],
  );
}
