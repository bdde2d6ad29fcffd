import type { z } from 'zod';

import type { RecordKind } from './enums';
import type { attendeeSchema, liveRecordSchema, tombstoneSchema } from './recordSchemas';

/** Version of the record format in storage, exported files and sync requests. */
export const SCHEMA_VERSION = 1;

export type LiveRecord = z.infer<typeof liveRecordSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type StoredRecord = LiveRecord | Tombstone;
export type RecordOfKind<Kind extends RecordKind> = Extract<LiveRecord, { kind: Kind }>;

export type Profile = RecordOfKind<'profile'>;
export type Season = RecordOfKind<'season'>;
export type SeasonPass = RecordOfKind<'seasonPass'>;
export type DestinationRecord = RecordOfKind<'destination'>;
export type FareRecord = RecordOfKind<'fare'>;
export type Visit = RecordOfKind<'visit'>;
export type Attendee = z.infer<typeof attendeeSchema>;
export type PartnerBonusRecord = RecordOfKind<'partnerBonus'>;
export type BonusUse = RecordOfKind<'bonusUse'>;
export type Trip = RecordOfKind<'trip'>;
export type SeasonCard = RecordOfKind<'seasonCard'>;

/** A record before the store assigns its `updatedAt`. */
export type Unstamped<Value extends StoredRecord = LiveRecord> = Value extends unknown
  ? Omit<Value, 'updatedAt'>
  : never;

/** Records of one kind by id, tombstones included. */
export type RecordTable<Value extends LiveRecord> = Readonly<Record<string, Value | Tombstone>>;

export function isTombstone(record: StoredRecord): record is Tombstone {
  return 'isDeleted' in record;
}

export function isLiveRecord<Value extends LiveRecord>(
  record: Value | Tombstone | undefined,
): record is Value {
  return record !== undefined && !isTombstone(record);
}

export function listLiveRecords<Value extends LiveRecord>(table: RecordTable<Value>): Value[] {
  return Object.values(table).filter(isLiveRecord<Value>);
}

/** Returns a key that is unique across record kinds. */
export function getRecordKey({ kind, id }: Pick<StoredRecord, 'kind' | 'id'>): string {
  return `${kind}:${id}`;
}

export function listReferencedPhotoIds(record: StoredRecord): string[] {
  if (isTombstone(record)) return [];
  if (record.kind === 'seasonCard') return record.photoIds;
  return record.kind === 'visit' && record.photoId ? [record.photoId] : [];
}

export function isLiveVisit(record: StoredRecord | undefined): record is Visit {
  return isLiveRecord(record) && record.kind === 'visit';
}
