import {
  type DocumentData,
  type DocumentSnapshot,
  GrpcStatus,
  type WriteBatch,
} from 'firebase-admin/firestore';

import { ConflictError } from './retryOnConflict';

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/**
 * Atomically commits `batch` and writes `fields` to the document of `snapshot`. Rejects with a
 * `ConflictError` if that document changed since it was read. Unlike a transaction, it takes no lock.
 */
export async function commitIfUnchanged(
  batch: WriteBatch,
  snapshot: DocumentSnapshot,
  fields: DocumentData,
): Promise<void> {
  if (snapshot.exists) batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
  else batch.create(snapshot.ref, fields);
  await batch.commit().catch((error: Error & { code?: unknown }) => {
    throw CONFLICT_CODES.includes(error.code) ? new ConflictError() : error;
  });
}
