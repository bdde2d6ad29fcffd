import { RECORD_KINDS } from '../../domain/enums';
import { isTombstone, SCHEMA_VERSION, type StoredRecord } from '../../domain/records';
import type { KeyValueStorage } from './KeyValueStorage';
import { NewerSchemaError } from './storageErrors';
import {
  getCommitKey,
  getPageKey,
  parseCommitKey,
  parsePageKey,
  SCHEMA_VERSION_KEY,
  type Commit,
} from './storageKeys';

export interface RecordEntry {
  record: StoredRecord;
  /** The server has not acknowledged this version. */
  isPending: boolean;
}

interface Page {
  index: number;
  generation: number;
  entries: RecordEntry[];
}

export interface PageSnapshot {
  commit: Commit;
  pages: Page[];
  nextPageIndex: number;
  hasSchemaVersion: boolean;
  /** Uncommitted and superseded keys. */
  obsoleteKeys: string[];
  unreadableKeys: string[];
}

/** Checks only what start-up dereferences; records are fully validated before they are written. */
function isReadableEntry({ record }: RecordEntry): boolean {
  if (typeof record.id !== 'string' || !RECORD_KINDS.includes(record.kind)) return false;
  return (
    isTombstone(record) ||
    record.kind !== 'visit' ||
    (typeof record.date === 'string' && Array.isArray(record.attendees))
  );
}

function parsePageEntries(text: string | null | undefined): RecordEntry[] | null {
  try {
    const entries = JSON.parse(text ?? '') as RecordEntry[];
    return entries.every(isReadableEntry) ? entries : null;
  } catch {
    return null;
  }
}

/** Reads the newest committed version of every page. Writes nothing. */
export async function readPages(
  storage: KeyValueStorage,
  allKeys: readonly string[],
): Promise<PageSnapshot> {
  const commits = allKeys
    .flatMap((key) => parseCommitKey(key) ?? [])
    .sort((left, right) => left.generation - right.generation);
  const commit = commits.pop() ?? { generation: 0, firstPageIndex: 0 };
  const obsoleteKeys = commits.map(getCommitKey);

  const generationsByPageIndex = new Map<number, number>();
  const pageVersions = allKeys
    .flatMap((key) => parsePageKey(key) ?? [])
    .sort((left, right) => left.pageIndex - right.pageIndex || right.generation - left.generation);
  for (const { pageIndex, generation } of pageVersions) {
    if (
      generation > commit.generation ||
      pageIndex < commit.firstPageIndex ||
      generationsByPageIndex.has(pageIndex)
    ) {
      obsoleteKeys.push(getPageKey(pageIndex, generation));
    } else {
      generationsByPageIndex.set(pageIndex, generation);
    }
  }

  const pageKeys = Array.from(generationsByPageIndex, ([index, generation]) =>
    getPageKey(index, generation),
  );
  const valuesByKey = new Map(await storage.multiGet([SCHEMA_VERSION_KEY, ...pageKeys]));
  const schemaVersion = Number(valuesByKey.get(SCHEMA_VERSION_KEY) ?? SCHEMA_VERSION);
  if (schemaVersion > SCHEMA_VERSION) throw new NewerSchemaError(schemaVersion);

  const pages: Page[] = [];
  const unreadableKeys = Number.isNaN(schemaVersion) ? [SCHEMA_VERSION_KEY] : [];
  let nextPageIndex = commit.firstPageIndex;
  for (const [index, generation] of generationsByPageIndex) {
    const key = getPageKey(index, generation);
    const entries = parsePageEntries(valuesByKey.get(key));
    if (entries) pages.push({ index, generation, entries });
    else unreadableKeys.push(key);
    nextPageIndex = index + 1;
  }
  return {
    commit,
    pages,
    nextPageIndex,
    hasSchemaVersion: allKeys.includes(SCHEMA_VERSION_KEY),
    obsoleteKeys,
    unreadableKeys,
  };
}
