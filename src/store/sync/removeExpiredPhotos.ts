import { addDays } from 'date-fns/addDays';
import { shallowEqual } from 'react-redux';

import { listReferencedPhotoIds } from '../../domain/records';
import { PHOTO_RETENTION_DAYS } from '../../domain/server/photoRetention';
import { defineDeviceValue } from '../device/defineDeviceValue';
import { selectUnreadableKeys } from '../runtimeSlice';
import type { AppThunk } from '../storeTypes';

const photoRetention = defineDeviceValue<{ expiryByPhotoId: Record<string, number> }>(
  'photoRetention',
  { expiryByPhotoId: {} },
);

/** Removes each photo file that no record has referenced for `PHOTO_RETENTION_DAYS`. */
export function removeExpiredPhotos(): AppThunk {
  return (dispatch, getState, { services: { photoStorage }, repository, enqueueRecordWrite }) =>
    enqueueRecordWrite(async () => {
      // An unreadable page may reference any photo.
      if (selectUnreadableKeys(getState()).length > 0) return;
      const storedIds = await photoStorage.listPhotoIds();
      const referencedIds = new Set(repository.listRecords().flatMap(listReferencedPhotoIds));
      const previousExpiries = photoRetention.selectValue(getState()).expiryByPhotoId;
      const expiryByPhotoId: Record<string, number> = {};
      const nowMs = Date.now();
      for (const photoId of storedIds.filter((storedId) => !referencedIds.has(storedId))) {
        const expiryMs =
          previousExpiries[photoId] ?? addDays(nowMs, PHOTO_RETENTION_DAYS).getTime();
        if (expiryMs <= nowMs) await photoStorage.removePhoto(photoId);
        else expiryByPhotoId[photoId] = expiryMs;
      }
      if (!shallowEqual(expiryByPhotoId, previousExpiries))
        await dispatch(photoRetention.updateValue({ expiryByPhotoId }));
    });
}
