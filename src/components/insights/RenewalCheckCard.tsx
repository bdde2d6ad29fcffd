export function RenewalCheckCard(_props: { seasonId: string }) {
  return null;
}
