export function SeasonGuide() {
  return null;
}
