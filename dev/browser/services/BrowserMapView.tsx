export function BrowserMapView() {
  return null;
}
