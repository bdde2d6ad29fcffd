import { z } from 'zod';

import { liveRecordSchema, tombstoneSchema } from './recordSchemas';

/** Compiling takes about as long as it saves on this many records. */
export const MIN_COMPILED_RECORD_COUNT = 1_000;

export type RecordSchema = typeof liveRecordSchema | typeof tombstoneSchema;

/** Returns a function that selects the schema for each value in a batch of `recordCount` values. */
export function createSchemaSelector(recordCount: number): (value: unknown) => RecordSchema {
  const liveSchema =
    recordCount < MIN_COMPILED_RECORD_COUNT ? liveRecordSchema : z.compile(liveRecordSchema);
  return (value) =>
    typeof value === 'object' && value !== null && 'isDeleted' in value
      ? tombstoneSchema
      : liveSchema;
}
