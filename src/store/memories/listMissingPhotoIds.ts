import { listReferencedPhotoIds } from '../../domain/records';
import { selectSeasonCards } from '../cards/seasonCards';
import type { AppThunk } from '../storeTypes';
import { selectMemories } from './memorySelectors';

/** Resolves with the ids that memories and cards refer to and that have no file on this device. */
export function listMissingPhotoIds(): AppThunk<Promise<string[]>> {
  return async (_dispatch, getState, { services }) => {
    const records = [...selectMemories(getState()), ...selectSeasonCards(getState())];
    const storedPhotoIds = new Set(await services.photoStorage.listPhotoIds());
    return records
      .flatMap(listReferencedPhotoIds)
      .filter((photoId) => !storedPhotoIds.has(photoId));
  };
}
