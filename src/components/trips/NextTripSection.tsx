export function NextTripSection() {
  return null;
}
