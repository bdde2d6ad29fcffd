export function SyncTasks() {
  return null;
}
