export function YearAgoCard() {
  return null;
}
