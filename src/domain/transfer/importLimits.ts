import { MAX_IMPORT_BYTES, MAX_IMPORT_RECORD_COUNT } from '../inputLimits';
import { ImportError } from './ImportError';

export const MAX_COLUMN_COUNT = 100;

export function assertColumnCount(columnCount: number): void {
  if (columnCount > MAX_COLUMN_COUNT)
    throw new ImportError('tooManyColumns', { limit: MAX_COLUMN_COUNT });
}

export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_BYTES)
    throw new ImportError('tooLarge', { limit: MAX_IMPORT_BYTES / 1024 ** 2 });
}

export function assertRecordCount(recordCount: number): void {
  if (recordCount > MAX_IMPORT_RECORD_COUNT)
    throw new ImportError('tooManyRecords', { limit: MAX_IMPORT_RECORD_COUNT });
}
