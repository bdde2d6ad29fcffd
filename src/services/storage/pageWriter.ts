import { SCHEMA_VERSION } from '../../domain/records';
import type { KeyValueStorage } from './KeyValueStorage';
import type { PageSnapshot, RecordEntry } from './recordPages';
import { StorageWriteError } from './storageErrors';
import { getCommitKey, getPageKey, SCHEMA_VERSION_KEY, type Commit } from './storageKeys';

export interface PageWriter {
  /** Replaces the entries of the given pages, all of them or none. */
  writePages(entriesByPageIndex: ReadonlyMap<number, RecordEntry[]>): Promise<void>;
  /** Removes every page, unreadable ones included, all of them or none. */
  removeAllPages(nextPageIndex: number): Promise<void>;
}

/**
 * A change to one page overwrites its key. A change to several pages is copy-on-write: the pages are
 * written under the next generation, and a single write of the commit marker makes them current.
 */
export function createPageWriter(storage: KeyValueStorage, snapshot: PageSnapshot): PageWriter {
  const pageKeys = new Map(
    snapshot.pages.map((page) => [page.index, getPageKey(page.index, page.generation)]),
  );
  let { commit, hasSchemaVersion, obsoleteKeys, unreadableKeys } = snapshot;
  /** A marker whose write was rejected and may nevertheless have reached the disk. */
  let rejectedCommitKey: string | undefined;

  async function removeObsoleteKeys(): Promise<void> {
    // The marker goes first: it must never outlive a part of its pages.
    if (rejectedCommitKey) await storage.multiRemove([rejectedCommitKey]);
    rejectedCommitKey = undefined;
    if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys);
    obsoleteKeys = [];
  }

  async function runWrite(write: () => Promise<void>): Promise<void> {
    try {
      await removeObsoleteKeys();
      if (!hasSchemaVersion) await storage.multiSet([[SCHEMA_VERSION_KEY, String(SCHEMA_VERSION)]]);
      hasSchemaVersion = true;
      await write();
    } catch (error) {
      throw new StorageWriteError(error);
    } finally {
      // A failed cleanup does not change the outcome; the next write repeats it first.
      await removeObsoleteKeys().catch(() => undefined);
    }
  }

  async function writeCommit(nextCommit: Commit, replacedKeys: string[]): Promise<void> {
    rejectedCommitKey = getCommitKey(nextCommit);
    await storage.multiSet([[rejectedCommitKey, 'committed']]);
    rejectedCommitKey = undefined;
    obsoleteKeys = [...replacedKeys, getCommitKey(commit)];
    commit = nextCommit;
  }

  return {
    writePages: (entriesByPageIndex) =>
      runWrite(async () => {
        const isSinglePage = entriesByPageIndex.size === 1;
        const generation = commit.generation + (isSinglePage ? 0 : 1);
        const writes = Array.from(entriesByPageIndex, ([index, entries]) => ({
          index,
          key: (isSinglePage ? pageKeys.get(index) : undefined) ?? getPageKey(index, generation),
          value: JSON.stringify(entries),
        }));
        // Until the change is complete, its new keys count as obsolete.
        obsoleteKeys = writes
          .filter(({ index, key }) => pageKeys.get(index) !== key)
          .map(({ key }) => key);
        await storage.multiSet(writes.map(({ key, value }) => [key, value]));
        if (isSinglePage) {
          obsoleteKeys = [];
        } else {
          await writeCommit(
            { ...commit, generation },
            writes.flatMap(({ index }) => pageKeys.get(index) ?? []),
          );
        }
        for (const { index, key } of writes) pageKeys.set(index, key);
      }),

    removeAllPages: (nextPageIndex) =>
      runWrite(async () => {
        await writeCommit({ generation: commit.generation + 1, firstPageIndex: nextPageIndex }, [
          ...pageKeys.values(),
          ...unreadableKeys,
        ]);
        hasSchemaVersion = !unreadableKeys.includes(SCHEMA_VERSION_KEY);
        unreadableKeys = [];
        pageKeys.clear();
      }),
  };
}
