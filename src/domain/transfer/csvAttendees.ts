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

/** Null for an empty cell. */
type AmountCell = number | null | CellProblem;

interface AttendeeFormat {
  parseAmount: (text: string) => AmountCell;
  hasAttendanceCounts: boolean;
  sharedAmountMode: SharedAmountMode;
}

const ATTENDANCE_MARK = /^(x|ja?|y(es)?|wahr|true|dabei|[✓✔✅☑]\ufe0f?)$/i;
const ABSENCE_MARK = /^(n(ein|o)?|falsch|false)?$/i;
/** Excel's accounting format writes zero as a dash. */
const ZERO_DASH = /^(€\s*)?[-–—]+(\s*€)?$/;
const SCIENTIFIC_NUMBER = /^\d([.,]\d+)?e[+-]\d+$/i;
const FREE_ADMISSION = /^(gratis|frei|kostenlos|inkl(\.|usive|udiert)?|free|included)$/i;
const SMALL_COUNT = /^([0-3]([.,]0+)?|0[.,]50?)$/;
const COUNT_OF_ONE = /^1([.,]0+)?$/;

export function isAttendanceMark(text: string): boolean {
  return ATTENDANCE_MARK.test(text);
}

/** Person columns whose numbers are 1 and other small counts record attendance, not euros. */
export function areAttendanceCounts(texts: readonly string[]): boolean {
  return (
    texts.some((text) => COUNT_OF_ONE.test(text)) &&
    texts.every((text) => SMALL_COUNT.test(text) || !/\d/.test(text))
  );
}

export function parseAmountCell(text: string, separator?: DecimalSeparator): AmountCell {
  if (ZERO_DASH.test(text) || FREE_ADMISSION.test(text)) return 0;
  const numberText = SCIENTIFIC_NUMBER.test(text)
    ? Number(text.replace(',', '.')).toFixed(2)
    : text.normalize('NFKC');
  const result = parseAmountCents(numberText, separator);
  if (result.success) return result.amountCents;
  return result.errorCode === 'empty' ? null : { code: result.errorCode, value: text };
}

function isProblem(value: AmountCell): value is CellProblem {
  return typeof value === 'object' && value !== null;
}

/** The saved amount, or else the regular price less what was paid. */
function parseRowAmount(cells: AttendeeCells, { parseAmount }: AttendeeFormat) {
  if (cells.amountText !== '') return parseAmount(cells.amountText);
  const priceCents = parseAmount(cells.priceText);
  if (typeof priceCents !== 'number') return priceCents;
  const paidCents = parseAmount(cells.paidText);
  return isProblem(paidCents) ? paidCents : Math.max(0, priceCents - (paidCents ?? 0));
}

export function parseAttendees(
  cells: AttendeeCells,
  format: AttendeeFormat,
): RowAttendees | CellProblem {
  const names = [...cells.names];
  const ownAmounts: RowAttendees['attendees'] = [];
  const zeroAmounts: RowAttendees['attendees'] = [];
  for (const { name, text } of cells.personCells) {
    if (isAttendanceMark(text) || (format.hasAttendanceCounts && COUNT_OF_ONE.test(text)))
      names.push(name);
    else if (!ABSENCE_MARK.test(text) && !ZERO_DASH.test(text)) {
      const amountCents = format.parseAmount(text);
      if (isProblem(amountCents)) return amountCents;
      if (amountCents && format.hasAttendanceCounts)
        return { code: 'attendanceCount', value: text };
      const isPresent = amountCents || FREE_ADMISSION.test(text);
      (isPresent ? ownAmounts : zeroAmounts).push({ profileName: name, amountCents });
    }
  }
  // Beside other people's entries, a zero is what a formula shows for someone who was absent.
  const isZeroAbsent = format.hasAttendanceCounts || names.length + ownAmounts.length > 0;
  const attendees = isZeroAbsent ? ownAmounts : zeroAmounts;

  // A row with amounts per person has at most a row total besides, which belongs to nobody.
  const rowCents = ownAmounts.some(({ amountCents }) => amountCents)
    ? null
    : parseRowAmount(cells, format);
  if (isProblem(rowCents)) return rowCents;
  const shareCount = format.sharedAmountMode === 'total' ? names.length : 1;
  names.forEach((profileName, index) => {
    const amountCents =
      rowCents && Math.floor(rowCents / shareCount) + Number(index < rowCents % shareCount);
    attendees.push({ profileName, amountCents });
  });
  if (attendees.length === 0) return { code: 'missingProfile', value: '' };
  return { attendees, isAmountShared: names.length > 1 && Boolean(rowCents) };
}
