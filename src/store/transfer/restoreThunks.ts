import { weakMapMemoize } from '@reduxjs/toolkit';

import { MAX_PROFILE_COUNT } from '../../domain/inputLimits';
import { createSaveChange, stampChange } from '../../domain/recordChanges';
import {
  getRecordKey,
  isLiveRecord,
  isTombstone,
  listReferencedPhotoIds,
  type StoredRecord,
} from '../../domain/records';
import { RuleViolationError } from '../../domain/RuleViolationError';
import type { Backup } from '../../domain/transfer/readImportFile';
import { planRestore, type RestoreCounts } from '../../domain/transfer/restorePlan';
import type { PhotoStorage } from '../../services/photos/PhotoStorage';
import type { RecordRepository } from '../../services/storage/recordRepository';
import { StorageWriteError } from '../../services/storage/storageErrors';
import { writeEntries } from '../records/recordThunks';
import type { RecordsState } from '../records/recordsReducer';
import { selectProfiles } from '../selectors/profileSelectors';
import type { AppThunk, RootState } from '../storeTypes';
import { createStepCounter, type ProgressListener } from './progress';

export interface RestorePreview {
  counts: RestoreCounts;
  /** Photos that the file adds to this device. */
  photoCount: number;
  /** Photos that are neither in the file nor on this device. */
  missingPhotoCount: number;
}

export interface RestoreResult {
  recordCount: number;
  photoCount: number;
}

interface RestoreOptions {
  /** Revives records that were deleted after the backup was made. */
  includeDeletedLater?: boolean;
  onProgress?: ProgressListener;
}

/** Every write replaces `_records`, so the preview's plan is reused until the repository changes. */
const getRestorePlan = weakMapMemoize(
  (backup: Backup, repository: RecordRepository, _records: RecordsState) =>
    planRestore(repository.getRecord, backup.records),
);

function assertProfileLimit(state: RootState, records: readonly StoredRecord[]): void {
  const profileIds = new Set(selectProfiles(state).map(({ id }) => id));
  const maxCount = Math.max(MAX_PROFILE_COUNT, profileIds.size);
  for (const record of records.filter(({ kind }) => kind === 'profile')) {
    if (isTombstone(record)) profileIds.delete(record.id);
    else profileIds.add(record.id);
  }
  if (profileIds.size > maxCount)
    throw new RuleViolationError('profileLimit', { count: MAX_PROFILE_COUNT });
}

/** Returns the ids of the photos that `records` refer to and this device lacks. */
async function listAbsentPhotoIds(
  photoStorage: PhotoStorage,
  records: readonly StoredRecord[],
): Promise<string[]> {
  const storedIds = new Set(await photoStorage.listPhotoIds());
  const photoIds = new Set(records.flatMap(listReferencedPhotoIds));
  return [...photoIds].filter((photoId) => !storedIds.has(photoId));
}

export function previewRestore(backup: Backup): AppThunk<Promise<RestorePreview>> {
  return async (_dispatch, getState, { repository, services }) => {
    const plan = getRestorePlan(backup, repository, getState().records);
    assertProfileLimit(getState(), plan.acceptedRecords);
    const photoIds = await listAbsentPhotoIds(services.photoStorage, [
      ...plan.acceptedRecords,
      ...plan.retainedRecords,
    ]);
    const photoCount = photoIds.filter((photoId) => backup.photoReaders.has(photoId)).length;
    return { counts: plan.counts, photoCount, missingPhotoCount: photoIds.length - photoCount };
  };
}

/** Merges a backup completely or not at all, and queues its records for sync. */
export function restoreBackup(
  backup: Backup,
  { includeDeletedLater, onProgress }: RestoreOptions = {},
): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, getState, { repository, services: { photoStorage } }) => {
    const planMerge = () => getRestorePlan(backup, repository, getState().records);
    const plan = planMerge();
    const photoIds = await listAbsentPhotoIds(photoStorage, [
      ...plan.acceptedRecords,
      ...plan.retainedRecords,
      ...(includeDeletedLater ? plan.deletedLaterRecords : []),
    ]);
    const completeStep = createStepCounter(photoIds.length, onProgress);
    const writtenPhotoIds: string[] = [];
    try {
      // Photos go first, so that an interruption leaves no record without its photo.
      for (const photoId of photoIds) {
        const jpegBytes = await backup.photoReaders.get(photoId)?.();
        if (jpegBytes) {
          writtenPhotoIds.push(photoId);
          await photoStorage.writePhoto(photoId, jpegBytes).catch((error: unknown) => {
            throw new StorageWriteError(error);
          });
        }
        await completeStep();
      }

      const transitions = await dispatch(
        writeEntries((state) => {
          const { acceptedRecords, deletedLaterRecords } = planMerge();
          const revivedRecords = (includeDeletedLater ? deletedLaterRecords : []).flatMap(
            (record) =>
              stampChange(
                createSaveChange(record),
                repository.getRecord(getRecordKey(record)),
                Date.now(),
              ) ?? [],
          );
          const records = [...acceptedRecords, ...revivedRecords];
          assertProfileLimit(state, records);
          return records.map((record) => ({ record, isPending: true }));
        }),
      );
      const recordCount = transitions.filter(
        ({ previous, next }) => isLiveRecord(next) || isLiveRecord(previous),
      ).length;
      return { recordCount, photoCount: writtenPhotoIds.length };
    } catch (error) {
      await Promise.allSettled(writtenPhotoIds.map((photoId) => photoStorage.removePhoto(photoId)));
      throw error;
    }
  };
}
