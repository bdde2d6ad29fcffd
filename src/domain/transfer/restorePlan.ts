import { mergeRecords } from '../mergeRecords';
import {
  getRecordKey,
  isLiveRecord,
  isTombstone,
  type LiveRecord,
  type StoredRecord,
} from '../records';

export interface RestoreCounts {
  added: number;
  updated: number;
  unchanged: number;
  /** The device has a newer version, which stays. */
  superseded: number;
  /** The file has a newer deletion, which applies. */
  removed: number;
  deletedLater: number;
}

interface RestorePlan {
  acceptedRecords: StoredRecord[];
  /** Live in the file and deleted on this device since. Only a confirmed restore revives them. */
  deletedLaterRecords: LiveRecord[];
  /** The versions on this device that stay, because the file's are equal or older. */
  retainedRecords: StoredRecord[];
  counts: RestoreCounts;
}

/** The counts omit tombstones that change nothing the user can see. */
export function planRestore(
  getRecord: (recordKey: string) => StoredRecord | undefined,
  records: readonly StoredRecord[],
): RestorePlan {
  const { accepted, unchanged, superseded } = mergeRecords(getRecord, records);
  const isLiveOnDevice = (record: StoredRecord) => isLiveRecord(getRecord(getRecordKey(record)));
  const acceptedLiveRecords = accepted.filter(isLiveRecord<LiveRecord>);
  const supersededLiveRecords = superseded.filter(isLiveRecord<LiveRecord>);
  const deletedLaterRecords = supersededLiveRecords.filter((record) => {
    const current = getRecord(getRecordKey(record));
    // A merged record lives on in its merge target; reviving it would count it twice.
    return current && isTombstone(current) && !current.mergedIntoId;
  });
  const updatedCount = acceptedLiveRecords.filter(isLiveOnDevice).length;
  return {
    acceptedRecords: accepted,
    deletedLaterRecords,
    retainedRecords: [...unchanged, ...superseded].flatMap(
      (record) => getRecord(getRecordKey(record)) ?? [],
    ),
    counts: {
      added: acceptedLiveRecords.length - updatedCount,
      updated: updatedCount,
      unchanged: unchanged.filter(isLiveRecord<LiveRecord>).length,
      superseded: supersededLiveRecords.length - deletedLaterRecords.length,
      removed: accepted.filter((record) => isTombstone(record) && isLiveOnDevice(record)).length,
      deletedLater: deletedLaterRecords.length,
    },
  };
}
