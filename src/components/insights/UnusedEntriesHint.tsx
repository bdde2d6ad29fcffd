export function UnusedEntriesHint(_props: { seasonId: string }) {
  return null;
}
