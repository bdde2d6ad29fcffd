import { ensureString } from 'ensure-string';

import { MAX_PHOTO_BYTES } from '../inputLimits';
import { listReferencedPhotoIds, type StoredRecord } from '../records';
import { parseBackupJson } from './backupJson';
import type { ByteSource } from './ByteSource';
import { parseCsvTable, type CsvTable } from './csvTable';
import { ImportError } from './ImportError';
import { assertImportSize, assertRecordCount } from './importLimits';
import { listZipEntries, readZipEntry } from './zipReader';

export interface Backup {
  records: StoredRecord[];
  /** By `photoId`; holds only photos that `records` refer to. */
  photoReaders: ReadonlyMap<string, () => Promise<Uint8Array<ArrayBuffer>>>;
}

export type ImportContent =
  { format: 'backup'; backup: Backup } | { format: 'csv'; table: CsvTable };

const SIGNATURE_BYTES = 8;
const ZIP_SIGNATURE = /^PK(\x03\x04|\x05\x06)/;
const LEGACY_WORKBOOK_SIGNATURE = /^\xd0\xcf\x11\xe0/;
/** JPEG, PNG, PDF, gzip, RTF, and formats that start with zero bytes, such as HEIC and MP4. */
const UNSUPPORTED_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|%PDF|\x1f\x8b|\{\\rtf|\0\0)/;
/** Markup or binary data. */
const UNSUPPORTED_TEXT = /^<[?!a-z]|\0/i;
const JSON_TEXT = /^(\{|\[\s*[[\]{"])|"schemaVersion" ?:/;
/** Excel, OpenDocument and Numbers. */
const WORKBOOK_ENTRY_NAME = /^(xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;

async function readBackupArchive(source: ByteSource): Promise<Backup> {
  const entries = await listZipEntries(source);
  if (entries.some(({ name }) => WORKBOOK_ENTRY_NAME.test(name))) throw new ImportError('workbook');

  // Directories and hidden files are ignored, so an archive that was unpacked and packed again works.
  const files = entries
    .map((entry) => ({ ...entry, name: entry.name.split(/[/\\]/).at(-1) ?? '' }))
    .filter(({ name }) => !name.startsWith('.'));
  const [jsonEntry, ...otherJsonEntries] = files.filter(({ name }) => /\.json$/i.test(name));
  if (!jsonEntry || otherJsonEntries.length > 0) throw new ImportError('archiveWithoutBackup');
  assertImportSize(jsonEntry.sizeBytes);
  const photoEntries = files.filter(({ name }) => name.endsWith('.jpg'));
  if (photoEntries.some(({ sizeBytes }) => sizeBytes > MAX_PHOTO_BYTES))
    throw new ImportError('photoTooLarge', { limit: MAX_PHOTO_BYTES / 1024 });

  const records = parseBackupJson(await readZipEntry(source, jsonEntry));
  // A photo is stored under the validated `photoId` of its record, never under an entry name.
  const entriesByName = new Map(photoEntries.map((entry) => [entry.name, entry]));
  const photoReaders = records.flatMap(listReferencedPhotoIds).flatMap((photoId) => {
    const entry = entriesByName.get(`${photoId}.jpg`);
    return entry ? [[photoId, () => readZipEntry(source, entry)] as const] : [];
  });
  return { records, photoReaders: new Map(photoReaders) };
}

/** Refuses a file with too many records at once, before the much slower parsing. */
function assertRawRecordCount(rawText: string): void {
  // A JSON record has one `updatedAt`, and a CSV row with a date has a digit.
  const recordPattern = rawText.includes('"updatedAt"') ? /"updatedAt"/g : /\d[^\r\n]*/g;
  let recordCount = 0;
  while (recordPattern.test(rawText)) assertRecordCount((recordCount += 1));
}

/** Detects the format from the content and parses it. Rejects with an `ImportError`. */
export async function readImportFile(source: ByteSource): Promise<ImportContent> {
  if (source.sizeBytes === 0) throw new ImportError('empty');
  const signature = String.fromCharCode(
    ...(await source.readBytes(0, Math.min(SIGNATURE_BYTES, source.sizeBytes))),
  );
  if (ZIP_SIGNATURE.test(signature))
    return { format: 'backup', backup: await readBackupArchive(source) };
  if (LEGACY_WORKBOOK_SIGNATURE.test(signature)) throw new ImportError('workbook');
  if (UNSUPPORTED_SIGNATURE.test(signature)) throw new ImportError('unsupportedFormat');
  assertImportSize(source.sizeBytes);

  const bytes = await source.readBytes(0, source.sizeBytes);
  const text = ensureString(bytes);
  const rawText = text.trim();
  if (rawText === '') throw new ImportError('empty');
  if (UNSUPPORTED_TEXT.test(rawText)) throw new ImportError('unsupportedFormat');
  assertRawRecordCount(rawText);
  return JSON_TEXT.test(rawText)
    ? { format: 'backup', backup: { records: parseBackupJson(bytes), photoReaders: new Map() } }
    : { format: 'csv', table: parseCsvTable(text) };
}
