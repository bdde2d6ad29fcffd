import { getRecordKey, SCHEMA_VERSION } from '../../../src/domain/records';
import { CallableError } from '../../../src/domain/server/CallableError';
import type { CallableRequest, SyncResponse } from '../../../src/domain/server/protocol';
import type { AccountState, AccountStore } from '../account/AccountStore';
import { planPhotoRetention } from '../photos/photoRetention';
import { retryOnConflict } from '../retryOnConflict';
import { planPush } from './planPush';
import { type ValidatedRecords, validateRecords } from './validateRecords';

const MAX_PULL_PAGE_SIZE = 500;

function assertCompatibleRequest(
  { schemaVersion, cursor }: CallableRequest<'syncPull'>,
  state: AccountState,
): void {
  if (schemaVersion > SCHEMA_VERSION)
    throw new CallableError(
      'serverOutdated',
      `schemaVersion must be at most ${SCHEMA_VERSION}, received ${schemaVersion}`,
    );
  if (schemaVersion < state.schemaVersion)
    throw new CallableError(
      'appOutdated',
      `schemaVersion must be at least ${state.schemaVersion}, received ${schemaVersion}`,
    );
  if (cursor > state.sequence)
    throw new CallableError(
      'invalidCursor',
      `cursor must be at most ${state.sequence}, received ${cursor}`,
    );
}

async function commitPush(
  store: AccountStore,
  request: CallableRequest<'syncPull'>,
  pushed: ValidatedRecords,
) {
  const { state, commitChanges } = await store.readAccount();
  assertCompatibleRequest(request, state);
  const { acceptedRecords, replacedRecords, winningRecords, recordCount, rejections } =
    await planPush(store, state.recordCount, pushed);
  const sequence = state.sequence + acceptedRecords.length;
  const result = { previousSequence: state.sequence, sequence, winningRecords, rejections };
  if (acceptedRecords.length === 0) return { ...result, missingPhotoIds: state.missingPhotoIds };

  const { missingPhotoIds, photoExpiries } = await planPhotoRetention(
    store,
    state.missingPhotoIds,
    acceptedRecords,
    replacedRecords,
  );
  await commitChanges({
    state: { sequence, recordCount, missingPhotoIds, schemaVersion: request.schemaVersion },
    records: acceptedRecords.map((record, index) => ({
      record,
      sequence: state.sequence + index + 1,
    })),
    photoExpiries,
  });
  return { ...result, missingPhotoIds };
}

/** The query ends at `lastSequence`, because an unbounded one can skip records during a commit. */
async function readPage(
  store: AccountStore,
  request: CallableRequest<'syncPull'>,
  lastSequence: number,
) {
  const { cursor } = request;
  const pageSize = Math.min(request.pageSize ?? Infinity, MAX_PULL_PAGE_SIZE);
  const entries =
    cursor < lastSequence ? await store.listRecords(cursor, lastSequence, pageSize) : [];
  const endSequence = entries[pageSize - 1]?.sequence ?? lastSequence;
  return {
    records: entries.map(({ record }) => record),
    endSequence,
    hasMore: endSequence < lastSequence,
  };
}

/** Merges `request.records` into the account and returns the changes after `request.cursor`. */
export async function syncRecords(
  store: AccountStore,
  request: CallableRequest<'syncPush'>,
): Promise<SyncResponse> {
  const pushed = validateRecords(request.records);
  const [push, entitlement] = await Promise.all([
    retryOnConflict(() => commitPush(store, request, pushed)),
    store.readEntitlement(),
  ]);
  // The page excludes this push's own writes, which the client already has.
  const page = await readPage(store, request, push.previousSequence);
  const pageKeys = new Set(page.records.map(getRecordKey));
  return {
    records: [
      ...page.records,
      ...push.winningRecords.filter((record) => !pageKeys.has(getRecordKey(record))),
    ],
    cursor: page.hasMore ? page.endSequence : push.sequence,
    hasMore: page.hasMore,
    rejections: push.rejections,
    missingPhotoIds: push.missingPhotoIds,
    entitlement,
  };
}
