import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';

import { createSchemaSelector, type RecordSchema } from '../createSchemaSelector';
import { SCHEMA_VERSION, type StoredRecord } from '../records';
import { ImportError } from './ImportError';
import { assertRecordCount } from './importLimits';
import { createTextChunks, type TextChunk } from './textChunks';

const FORMAT_NAME = 'gipfelplus-backup';

const headerSchema = z.looseObject({ format: z.literal(FORMAT_NAME) });

/** One record per line. Device values such as settings and Pro are not records, so none can leak. */
export function formatBackupJson(records: readonly StoredRecord[], exportedAt: Date): TextChunk[] {
  return [
    () =>
      `{"format":"${FORMAT_NAME}","schemaVersion":${SCHEMA_VERSION},"exportedAt":"${exportedAt.toISOString()}","records":[`,
    ...createTextChunks(
      records,
      (batch, batchIndex) =>
        (batchIndex > 0 ? ',' : '') + batch.map((record) => `\n${JSON.stringify(record)}`).join(),
    ),
    () => '\n]}\n',
  ];
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(
      new TextDecoder(getBOMEncoding(bytes) ?? undefined, { fatal: true }).decode(bytes),
    );
  } catch (error) {
    throw new ImportError(error instanceof SyntaxError ? 'malformedJson' : 'notUnicode');
  }
}

function parseRecord(value: unknown, index: number, schema: RecordSchema): StoredRecord {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const path = issue?.code === 'unrecognized_keys' ? [...issue.path, issue.keys[0]] : issue?.path;
  throw new ImportError('invalidRecord', {
    position: index + 1,
    field: path?.join('.').slice(0, 60) || 'kind',
  });
}

/** Returns the validated records, or throws an `ImportError` for the first defect. */
export function parseBackupJson(bytes: Uint8Array): StoredRecord[] {
  const header = headerSchema.safeParse(parseJson(bytes));
  if (!header.success) throw new ImportError('notBackup');
  const { schemaVersion, records } = header.data;
  if (schemaVersion !== SCHEMA_VERSION) {
    const isNewer = typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION;
    throw new ImportError(isNewer ? 'newerSchema' : 'unknownSchema');
  }
  if (!Array.isArray(records)) throw new ImportError('notBackup');
  assertRecordCount(records.length);
  if (records.length === 0) throw new ImportError('empty');
  const selectSchema = createSchemaSelector(records.length);
  return records.map((value, index) => parseRecord(value, index, selectSchema(value)));
}
