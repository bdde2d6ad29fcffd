/** Leading apostrophes are part of the pattern, which makes the escaping reversible. */
export const FORMULA_PREFIX = /^'*[=+\-@\t\r]/;

/** Removes the apostrophe with which the export keeps text from running as a spreadsheet formula. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PREFIX.test(text) ? text.slice(1) : text;
}
