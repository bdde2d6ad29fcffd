type ImportErrorCode =
  | 'empty'
  | 'tooLarge'
  | 'tooManyRecords'
  | 'tooManyColumns'
  | 'unsupportedFormat'
  | 'workbook'
  | 'malformedJson'
  | 'notUnicode'
  | 'notBackup'
  | 'newerSchema'
  | 'unknownSchema'
  | 'invalidRecord'
  | 'corruptArchive'
  | 'encryptedArchive'
  | 'archiveWithoutBackup'
  | 'photoTooLarge'
  | 'malformedQuotes'
  | 'noTable'
  | 'noRows';

/** An unusable file. `code` selects the message for the user, and `details` fills its placeholders. */
export class ImportError extends Error {
  override readonly name = 'ImportError';

  constructor(
    readonly code: ImportErrorCode,
    readonly details: { limit?: number; position?: number; field?: string } = {},
  ) {
    super(`file is not importable: ${code}`);
  }
}
