export function DailyTipCard() {
  return null;
}
