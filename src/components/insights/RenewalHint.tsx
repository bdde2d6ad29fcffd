export function RenewalHint() {
  return null;
}
