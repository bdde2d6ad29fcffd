import { getRecordKey, type StoredRecord } from '../../domain/records';
import type { KeyValueStorage } from './KeyValueStorage';
import { createPageWriter } from './pageWriter';
import { readPages, type RecordEntry } from './recordPages';

/** A page stops accepting records at this JSON length, which leaves room for edits to grow it. */
const PAGE_FILL_LENGTH = 10_000;
/** Bounds the growth of a page of tombstones whose records are restored later. */
const MAX_PAGE_ENTRY_COUNT = 16;

/** Durable record storage with an in-memory index. Callers must not overlap `write` and `clear` calls. */
export interface RecordRepository {
  /** Keys that could not be parsed at start-up. They stay untouched in storage. */
  readonly unreadableKeys: readonly string[];
  getEntry: (recordKey: string) => RecordEntry | undefined;
  getRecord: (recordKey: string) => StoredRecord | undefined;
  /** Returns every record, tombstones included. */
  listRecords: () => StoredRecord[];
  /** Record keys of the sync queue. */
  getPendingKeys: () => ReadonlySet<string>;
  /** Resolves once all entries are durable; on rejection, none is applied. */
  write: (entries: readonly RecordEntry[]) => Promise<void>;
  clear: () => Promise<void>;
}

interface EntryLocation {
  pageIndex: number;
  entryIndex: number;
}

export async function openRecordRepository(
  storage: KeyValueStorage,
  allKeys: readonly string[],
): Promise<RecordRepository> {
  const snapshot = await readPages(storage, allKeys);
  const pageWriter = createPageWriter(storage, snapshot);
  const pages = new Map<number, RecordEntry[]>();
  const locations = new Map<string, EntryLocation>();
  const pendingKeys = new Set<string>();
  let { nextPageIndex } = snapshot;

  function indexPage(entries: RecordEntry[], pageIndex: number): void {
    pages.set(pageIndex, entries);
    nextPageIndex = Math.max(nextPageIndex, pageIndex + 1);
    entries.forEach((entry, entryIndex) => {
      const recordKey = getRecordKey(entry.record);
      locations.set(recordKey, { pageIndex, entryIndex });
      if (entry.isPending) pendingKeys.add(recordKey);
      else pendingKeys.delete(recordKey);
    });
  }

  /** A known record stays in its page; a new one is appended to the last page while that has room. */
  function assignToPages(entries: readonly RecordEntry[]): Map<number, RecordEntry[]> {
    const changedPages = new Map<number, RecordEntry[]>();
    const getWritablePage = (pageIndex: number) => {
      const page = changedPages.get(pageIndex) ?? [...(pages.get(pageIndex) ?? [])];
      changedPages.set(pageIndex, page);
      return page;
    };

    const lastPage = pages.get(nextPageIndex - 1);
    let tail = lastPage
      ? {
          pageIndex: nextPageIndex - 1,
          length: JSON.stringify(lastPage).length,
          entryCount: lastPage.length,
        }
      : { pageIndex: nextPageIndex, length: 0, entryCount: 0 };

    for (const [recordKey, entry] of new Map(
      entries.map((entry) => [getRecordKey(entry.record), entry]),
    )) {
      const location = locations.get(recordKey);
      if (location) {
        getWritablePage(location.pageIndex)[location.entryIndex] = entry;
        continue;
      }
      const entryLength = JSON.stringify(entry).length;
      const isFull =
        tail.entryCount >= MAX_PAGE_ENTRY_COUNT || tail.length + entryLength > PAGE_FILL_LENGTH;
      if (isFull && tail.entryCount > 0)
        tail = { pageIndex: tail.pageIndex + 1, length: 0, entryCount: 0 };
      getWritablePage(tail.pageIndex).push(entry);
      tail.length += entryLength;
      tail.entryCount += 1;
    }
    return changedPages;
  }

  function getEntry(recordKey: string): RecordEntry | undefined {
    const location = locations.get(recordKey);
    return location && pages.get(location.pageIndex)?.[location.entryIndex];
  }

  for (const page of snapshot.pages) indexPage(page.entries, page.index);

  return {
    unreadableKeys: snapshot.unreadableKeys,
    getEntry,
    getRecord: (recordKey) => getEntry(recordKey)?.record,
    listRecords() {
      const records: StoredRecord[] = [];
      locations.forEach(({ pageIndex, entryIndex }) => {
        const entry = pages.get(pageIndex)?.[entryIndex];
        if (entry) records.push(entry.record);
      });
      return records;
    },
    getPendingKeys: () => pendingKeys,
    async write(entries) {
      if (entries.length === 0) return;
      const changedPages = assignToPages(entries);
      await pageWriter.writePages(changedPages);
      changedPages.forEach(indexPage);
    },
    async clear() {
      // Skips one index, which a rejected write may have reached the disk with.
      await pageWriter.removeAllPages(nextPageIndex + 1);
      nextPageIndex += 1;
      pages.clear();
      locations.clear();
      pendingKeys.clear();
    },
  };
}
