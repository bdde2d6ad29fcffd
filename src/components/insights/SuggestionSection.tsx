export function SuggestionSection() {
  return null;
}
