export function BackupHint() {
  return null;
}
