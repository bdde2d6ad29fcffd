import type { CsvTable } from '../../domain/transfer/csvTable';
import { readImportFile, type Backup } from '../../domain/transfer/readImportFile';
import type { AppThunk } from '../storeTypes';
import { previewRestore, type RestorePreview } from './restoreThunks';

export interface CsvFile {
  format: 'csv';
  name: string;
  table: CsvTable;
}

export interface BackupFile {
  format: 'backup';
  name: string;
  backup: Backup;
  preview: RestorePreview;
}

export type ImportFile = CsvFile | BackupFile;

/** Opens the file chooser and parses the choice. Resolves with null when the user cancels. */
export function pickImportFile(): AppThunk<Promise<ImportFile | null>> {
  return async (dispatch, _getState, { services }) => {
    const file = await services.filePicker.pickFile();
    if (!file) return null;
    const content = { ...(await readImportFile(file)), name: file.name };
    if (content.format === 'csv') return content;
    return { ...content, preview: await dispatch(previewRestore(content.backup)) };
  };
}
