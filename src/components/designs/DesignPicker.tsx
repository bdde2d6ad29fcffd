export function DesignPicker() {
  return null;
}
