export function DataSettingsRow() {
  return null;
}
