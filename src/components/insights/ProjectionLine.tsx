export function ProjectionLine(_props: { seasonId: string }) {
  return null;
}
