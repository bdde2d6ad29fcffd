const MAX_LENGTH = 60;

/** Shortens a quotation from a file, whose cells can be of any length. */
export function truncateText(text: string): string {
  return text.length > MAX_LENGTH ? `${text.slice(0, MAX_LENGTH)}…` : text;
}
