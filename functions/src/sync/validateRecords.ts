import { MAX_PUSH_RECORD_COUNT, MAX_RECORD_BYTES } from '../../../src/domain/inputLimits';
import type { StoredRecord } from '../../../src/domain/records';
import { storedRecordSchema } from '../../../src/domain/recordSchemas';
import { CallableError } from '../../../src/domain/server/CallableError';
import type { RecordRejection } from '../../../src/domain/server/protocol';

export interface ValidatedRecords {
  /** Each valid record with its index in the request. */
  indexByRecord: Map<StoredRecord, number>;
  rejections: RecordRejection[];
}

export function validateRecords(values: unknown[]): ValidatedRecords {
  if (values.length > MAX_PUSH_RECORD_COUNT)
    throw new CallableError(
      'tooManyRecords',
      `records.length must be at most ${MAX_PUSH_RECORD_COUNT}, received ${values.length}`,
    );

  const indexByRecord = new Map<StoredRecord, number>();
  const rejections: RecordRejection[] = [];
  for (const [index, value] of values.entries()) {
    if (Buffer.byteLength(JSON.stringify(value)) > MAX_RECORD_BYTES) {
      rejections.push({ index, reason: 'recordTooLarge' });
      continue;
    }
    const result = storedRecordSchema.safeParse(value);
    if (result.success) indexByRecord.set(result.data, index);
    else rejections.push({ index, reason: 'invalidRecord' });
  }
  return { indexByRecord, rejections };
}
