export function VisitNotices() {
  return null;
}
