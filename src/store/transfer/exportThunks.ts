import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { listReferencedPhotoIds } from '../../domain/records';
import { formatBackupJson } from '../../domain/transfer/backupJson';
import { formatVisitsCsv } from '../../domain/transfer/csvExport';
import type { TextChunk } from '../../domain/transfer/textChunks';
import type { Formatters } from '../../i18n/formatters';
import { selectToday } from '../runtimeSlice';
import { selectDestinationsById } from '../selectors/destinationSelectors';
import { selectDayLedgers } from '../selectors/ledgerSelectors';
import { selectProfilesById } from '../selectors/profileSelectors';
import type { AppThunk } from '../storeTypes';
import { updateBackupStatus } from './backupStatus';
import { createStepCounter, type ProgressListener } from './progress';

async function writeText(
  chunks: readonly TextChunk[],
  writeChunk: (bytes: Uint8Array<ArrayBuffer>) => void,
  completeStep: () => Promise<void>,
): Promise<void> {
  for (const formatChunk of chunks) {
    writeChunk(strToU8(formatChunk()));
    await completeStep();
  }
}

function shareTextFile(
  chunks: readonly TextChunk[],
  extension: string,
  mimeType: string,
): AppThunk {
  return (_dispatch, getState, { services }) =>
    services.fileSharing.shareFile({
      fileName: `gipfelplus-${selectToday(getState())}.${extension}`,
      mimeType,
      writeContent: (writeChunk) => writeText(chunks, writeChunk, createStepCounter(chunks.length)),
    });
}

export function exportJson(): AppThunk {
  return (dispatch, _getState, { repository }) => {
    const chunks = formatBackupJson(repository.listRecords(), new Date());
    return dispatch(shareTextFile(chunks, 'json', 'application/json'));
  };
}

export function exportCsv({ language, formatAmountInput }: Formatters): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const chunks = formatVisitsCsv(
      selectDayLedgers(state).flatMap((day) => day.visits),
      {
        language,
        formatAmountInput,
        destinationsById: selectDestinationsById(state),
        profilesById: selectProfilesById(state),
      },
    );
    return dispatch(shareTextFile(chunks, 'csv', 'text/csv'));
  };
}

/**
 * Streams a ZIP of all records and their photos to the share sheet, holding one photo at a time.
 * Resolves with the number of referenced photos that are not on this device.
 */
export function exportBackup(
  onProgress?: ProgressListener,
): AppThunk<Promise<{ missingPhotoCount: number }>> {
  return async (dispatch, getState, { repository, services }) => {
    const today = selectToday(getState());
    const records = repository.listRecords();
    const chunks = formatBackupJson(records, new Date());
    const photoIds = new Set(records.flatMap(listReferencedPhotoIds));
    const completeStep = createStepCounter(chunks.length + photoIds.size, onProgress);
    let missingPhotoCount = 0;

    await services.fileSharing.shareFile({
      fileName: `gipfelplus-${today}.zip`,
      mimeType: 'application/zip',
      async writeContent(writeChunk) {
        const zip = new Zip((error, bytes) => {
          if (error) throw error;
          if (bytes.length > 0) writeChunk(bytes);
        });
        const jsonEntry = new ZipDeflate('backup.json', { level: 1 });
        zip.add(jsonEntry);
        await writeText(chunks, (bytes) => jsonEntry.push(bytes), completeStep);
        jsonEntry.push(new Uint8Array(), true);

        for (const photoId of photoIds) {
          const jpegBytes = await services.photoStorage.readPhoto(photoId);
          if (jpegBytes) {
            const photoEntry = new ZipPassThrough(`photos/${photoId}.jpg`);
            zip.add(photoEntry);
            photoEntry.push(jpegBytes, true);
          } else missingPhotoCount += 1;
          await completeStep();
        }
        zip.end();
      },
    });
    await dispatch(updateBackupStatus({ lastBackupDate: today }));
    return { missingPhotoCount };
  };
}
