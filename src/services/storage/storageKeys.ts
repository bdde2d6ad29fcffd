const KEY_PREFIX = 'gipfelplus/';
export const SCHEMA_VERSION_KEY = `${KEY_PREFIX}schemaVersion`;
export const DEVICE_VALUE_PREFIX = `${KEY_PREFIX}device/`;

const PAGE_KEY_PATTERN = /^gipfelplus\/page\/(\d+)\/(\d+)$/;
const COMMIT_KEY_PATTERN = /^gipfelplus\/commit\/(\d+)\/(\d+)$/;

/** The commit marker lives in a key name, so no corrupt value can invalidate it. */
export interface Commit {
  /** Pages with a higher generation are uncommitted. */
  generation: number;
  /** Pages with a lower index belong to deleted data. */
  firstPageIndex: number;
}

export function getPageKey(pageIndex: number, generation: number): string {
  return `${KEY_PREFIX}page/${pageIndex}/${generation}`;
}

export function parsePageKey(key: string): { pageIndex: number; generation: number } | null {
  const match = PAGE_KEY_PATTERN.exec(key);
  return match && { pageIndex: Number(match[1]), generation: Number(match[2]) };
}

export function getCommitKey({ generation, firstPageIndex }: Commit): string {
  return `${KEY_PREFIX}commit/${generation}/${firstPageIndex}`;
}

export function parseCommitKey(key: string): Commit | null {
  const match = COMMIT_KEY_PATTERN.exec(key);
  return match && { generation: Number(match[1]), firstPageIndex: Number(match[2]) };
}
