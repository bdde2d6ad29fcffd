export function BreakEvenCelebration(_props: { seasonId: string }) {
  return null;
}
