import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { shallowEqual } from 'react-redux';

import { listReferencedPhotoIds } from '../../domain/records';
import { getErrorReason } from '../../domain/server/CallableError';
import { StorageWriteError } from '../../services/storage/storageErrors';
import { selectAccountState } from '../account/accountState';
import type { AppThunk } from '../storeTypes';
import { assertSessionActive, type SyncSession, updateSessionState } from './syncSession';
import { type PhotoRejectionReason, serverReportReceived, taskStatusChanged } from './syncSlice';

/** Replaces the upload queue with those of `missingPhotoIds` that this device has. */
export function enqueueMissingPhotos(session: SyncSession, missingPhotoIds: string[]): AppThunk {
  return async (dispatch, getState, { services: { photoStorage } }) => {
    const storedIds = new Set(missingPhotoIds.length > 0 ? await photoStorage.listPhotoIds() : []);
    assertSessionActive(getState(), session);
    const pendingPhotoIds = missingPhotoIds.filter((photoId) => storedIds.has(photoId));
    const unavailablePhotoIds = missingPhotoIds.filter((photoId) => !storedIds.has(photoId));
    dispatch(serverReportReceived({ unavailablePhotoIds }));
    if (!shallowEqual(pendingPhotoIds, selectAccountState(getState()).pendingPhotoIds))
      await dispatch(updateSessionState(session, () => ({ pendingPhotoIds })));
  };
}

function uploadPhoto(session: SyncSession, photoId: string): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { photoRejections } = getState().sync;
    function rejectPhoto(reason: PhotoRejectionReason): void {
      assertSessionActive(getState(), session);
      dispatch(
        serverReportReceived({ photoRejections: { ...photoRejections, [photoId]: reason } }),
      );
    }
    if (Object.values(photoRejections).includes('photoLimitReached'))
      return rejectPhoto('photoLimitReached');

    const jpegBytes = await services.photoStorage.readPhoto(photoId);
    try {
      if (jpegBytes)
        await session.callServer('uploadPhoto', { photoId, jpegBase64: toBase64(jpegBytes) });
    } catch (error) {
      const reason = getErrorReason(error);
      if (reason === 'photoLimitReached') return rejectPhoto(reason);
      if (reason === 'invalidPhoto' || reason === 'photoTooLarge')
        return rejectPhoto('invalidPhoto');
      throw error;
    }
    await dispatch(
      updateSessionState(session, ({ pendingPhotoIds }) => ({
        pendingPhotoIds: pendingPhotoIds.filter((pendingId) => pendingId !== photoId),
      })),
    );
  };
}

function downloadPhoto(session: SyncSession, photoId: string): AppThunk {
  return async (dispatch, getState, { services, enqueueRecordWrite }) => {
    try {
      const { jpegBase64 } = await session.callServer('downloadPhoto', { photoId });
      const jpegBytes = new Uint8Array(fromBase64(jpegBase64));
      // The lock orders this write before a removal of all local data.
      await enqueueRecordWrite(async () => {
        assertSessionActive(getState(), session);
        await services.photoStorage.writePhoto(photoId, jpegBytes).catch((error: unknown) => {
          throw new StorageWriteError(error);
        });
      });
    } catch (error) {
      if (getErrorReason(error) !== 'photoNotFound') throw error;
      assertSessionActive(getState(), session);
      const unavailablePhotoIds = [...getState().sync.unavailablePhotoIds, photoId];
      dispatch(serverReportReceived({ unavailablePhotoIds }));
    }
  };
}

function listTransfers(
  attemptedIds: ReadonlySet<string>,
): AppThunk<Promise<{ photoId: string; isUpload: boolean }[]>> {
  return async (_dispatch, getState, { services, repository }) => {
    const storedIds = await services.photoStorage.listPhotoIds();
    const { unavailablePhotoIds, photoRejections } = getState().sync;
    const downloadIds = new Set(repository.listRecords().flatMap(listReferencedPhotoIds).reverse());
    for (const photoId of [...storedIds, ...unavailablePhotoIds]) downloadIds.delete(photoId);
    const { pendingPhotoIds } = selectAccountState(getState());
    return [
      ...pendingPhotoIds.map((photoId) => ({ photoId, isUpload: true })),
      ...Array.from(downloadIds, (photoId) => ({ photoId, isUpload: false })),
    ].filter(({ photoId }) => !attemptedIds.has(photoId) && !(photoId in photoRejections));
  };
}

/** Uploads, then downloads, one photo at a time, including those that are queued meanwhile. */
export function transferPhotos(
  session: SyncSession,
  onDownload?: (photoId: string) => void,
): AppThunk {
  return async (dispatch, getState) => {
    const attemptedIds = new Set<string>();
    let transfers = await dispatch(listTransfers(attemptedIds));
    while (transfers.length > 0) {
      const totalCount = attemptedIds.size + transfers.length;
      for (const { photoId, isUpload } of transfers) {
        assertSessionActive(getState(), session);
        dispatch(
          taskStatusChanged({ name: 'photos', completedCount: attemptedIds.size, totalCount }),
        );
        await dispatch((isUpload ? uploadPhoto : downloadPhoto)(session, photoId));
        attemptedIds.add(photoId);
        if (!isUpload) onDownload?.(photoId);
      }
      transfers = await dispatch(listTransfers(attemptedIds));
    }
  };
}
