export function DeleteDataRow() {
  return null;
}
