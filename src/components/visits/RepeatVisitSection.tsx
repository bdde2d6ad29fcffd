export function RepeatVisitSection() {
  return null;
}
