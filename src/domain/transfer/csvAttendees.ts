import { MAX_PROFILE_COUNT } from '../inputLimits';
import { parseAmountCents, type DecimalSeparator } from '../money';
import type { RowProblem } from './csvTypes';

/** How one amount in a row with several people is meant. */
export type SharedAmountMode = 'total' | 'perPerson';

export interface AttendeeCells {
  /** From the person column; empty when the file has person amount columns instead. */
  names: string[];
  personCells: { name: string; text: string }[];
  amountText: string;
  priceText: string;
  paidText: string;
}

interface RowAttendees {
  attendees: { profileName: string; amountCents: number | null }[];
  /** The amounts depend on the `SharedAmountMode`. */
  isAmountShared: boolean;
}

export type CellProblem = Omit<RowProblem, 'lineNumber'>;

const ATTENDANCE_MARK = /^(x|ja?|y(es)?|wahr|true|dabei|[✓✔✅☑]\ufe0f?)$/i;
const ABSENCE_MARK = /^(n(ein|o)?|falsch|false)?$/i;
/** Excel's accounting format writes zero as a dash. */
const ZERO_DASH = /^(€\s*)?[-–—]+(\s*€)?$/;
const SCIENTIFIC_NUMBER = /^\d([.,]\d+)?e[+-]\d+$/i;
const NAME_SEPARATOR = /[,;+&/\n]| (?:und|and|u\.) /i;

export function isAttendanceMark(text: string): boolean {
  return ATTENDANCE_MARK.test(text);
}

/** Splits `Anna, Ben und Clara`. */
export function splitNames(text: string): string[] {
  const names = text
    .split(NAME_SEPARATOR)
    .map((name) => name.trim())
    .filter(Boolean);
  return names.length > MAX_PROFILE_COUNT ? [text] : names;
}

function parseAmountCell(text: string, separator?: DecimalSeparator): number | null | CellProblem {
  if (ZERO_DASH.test(text)) return 0;
  const numberText = SCIENTIFIC_NUMBER.test(text)
    ? Number(text.replace(',', '.')).toFixed(2)
    : text.normalize('NFKC');
  const result = parseAmountCents(numberText, separator);
  if (result.success) return result.amountCents;
  return result.errorCode === 'empty' ? null : { code: result.errorCode, value: text };
}

function isProblem(value: number | null | CellProblem): value is CellProblem {
  return typeof value === 'object' && value !== null;
}

/** The saved amount, or else the regular price less what was paid. */
function parseRowAmount(cells: AttendeeCells, separator?: DecimalSeparator) {
  if (cells.amountText !== '') return parseAmountCell(cells.amountText, separator);
  const priceCents = parseAmountCell(cells.priceText, separator);
  if (typeof priceCents !== 'number') return priceCents;
  const paidCents = parseAmountCell(cells.paidText, separator);
  return isProblem(paidCents) ? paidCents : Math.max(0, priceCents - (paidCents ?? 0));
}

export function parseAttendees(
  cells: AttendeeCells,
  separator: DecimalSeparator | undefined,
  sharedAmountMode: SharedAmountMode,
): RowAttendees | CellProblem {
  const names = [...cells.names];
  const ownAmounts: RowAttendees['attendees'] = [];
  for (const { name, text } of cells.personCells) {
    if (isAttendanceMark(text)) names.push(name);
    else if (!ABSENCE_MARK.test(text) && !ZERO_DASH.test(text)) {
      const amountCents = parseAmountCell(text, separator);
      if (isProblem(amountCents)) return amountCents;
      ownAmounts.push({ profileName: name, amountCents });
    }
  }
  // Beside other people's amounts, a zero is what a formula shows for someone who was absent.
  const hasNonZeroEntry = names.length > 0 || ownAmounts.some(({ amountCents }) => amountCents);
  const attendees = ownAmounts.filter(({ amountCents }) => amountCents || !hasNonZeroEntry);

  // A row with amounts per person has at most a row total besides, which belongs to nobody.
  const rowCents = attendees.length > 0 ? null : parseRowAmount(cells, separator);
  if (isProblem(rowCents)) return rowCents;
  const shareCount = sharedAmountMode === 'total' ? names.length : 1;
  names.forEach((profileName, index) => {
    const amountCents =
      rowCents && Math.floor(rowCents / shareCount) + Number(index < rowCents % shareCount);
    attendees.push({ profileName, amountCents });
  });
  if (attendees.length === 0) return { code: 'missingProfile', value: '' };
  return { attendees, isAmountShared: names.length > 1 && Boolean(rowCents) };
}
