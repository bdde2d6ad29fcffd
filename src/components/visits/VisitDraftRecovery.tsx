export function VisitDraftRecovery() {
  return null;
}
