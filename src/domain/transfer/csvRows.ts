import { normalizeText } from '../textSearch';
import type { ColumnRole } from './csvColumns';
import { parseDateParts } from './csvDates';
import { countValues, type CsvRow, type CsvTable } from './csvTable';
import { isTotalLabel } from './csvVocabulary';
import { memoizeByText } from './memoizeByText';

/** In `normalizeText` form: the row that books the price of the pass, which is no saving. */
const PASS_PURCHASE =
  /^((kauf|preis|kosten) )?(freizeitticket|ticket)( tirol)? ?(kauf|preis|gekauft)?[ \d]*$|^kauf(preis)?$/;
const VISIT_ROLES: readonly ColumnRole[] = ['amount', 'price', 'personAmount', 'companion'];

export function createCellReader(roles: readonly ColumnRole[]) {
  return ({ cells }: CsvRow, role: ColumnRole): string => {
    const index = roles.indexOf(role);
    return (index >= 0 && cells[index]) || '';
  };
}

/** A merged cell is saved in its first row only, so further people have no date and no destination. */
function fillMergedCells(rows: readonly CsvRow[], roles: readonly ColumnRole[]): readonly CsvRow[] {
  const getCell = createCellReader(roles);
  const isContinuation = (row: CsvRow, index: number) =>
    !getCell(row, 'date') &&
    !getCell(row, 'destination') &&
    getCell(row, 'profile') !== '' &&
    rows[index - 1]?.lineNumber === row.lineNumber - 1 &&
    !row.cells.some(isTotalLabel);
  // If such rows occur only at the end, they can be totals per person.
  const lastDateIndex = rows.findLastIndex((row) => parseDateParts(getCell(row, 'date')));
  if (!rows.slice(0, lastDateIndex + 1).some(isContinuation)) return rows;

  const filledRows: CsvRow[] = [];
  rows.forEach((row, index) => {
    const source = isContinuation(row, index) ? filledRows.at(-1) : row;
    const cells = [...row.cells];
    for (const role of ['date', 'destination'] as const)
      cells[roles.indexOf(role)] = getCell(source ?? row, role);
    filledRows.push({ ...row, cells });
  });
  return filledRows;
}

/** Separates the rows that are meant as visits from titles, totals and unused template rows. */
export function partitionRows(table: CsvTable, roles: readonly ColumnRole[]) {
  const getCell = createCellReader(roles);
  const getDateParts = memoizeByText(parseDateParts);
  const isSummaryLabel = memoizeByText(
    (text) => isTotalLabel(text) || PASS_PURCHASE.test(normalizeText(text)),
  );

  function isVisitRow(row: CsvRow): boolean {
    const dateText = getCell(row, 'date');
    const destinationName = getCell(row, 'destination');
    const profileText = getCell(row, 'profile');
    if (!getDateParts(dateText)) {
      const isRepeatedHeader =
        dateText !== '' && dateText === table.columnNames[roles.indexOf('date')];
      const isAnnotation = countValues(row.cells) === 1 || row.cells.some(isTotalLabel);
      return (
        Boolean(dateText || destinationName || profileText) && !isRepeatedHeader && !isAnnotation
      );
    }
    if (getCell(row, 'visitId')) return true;
    if (destinationName || profileText) return ![destinationName, profileText].some(isSummaryLabel);
    return roles.some(
      (role, index) => VISIT_ROLES.includes(role) && /[1-9a-z]/i.test(row.cells[index] ?? ''),
    );
  }

  const visitRows: CsvRow[] = [];
  const skippedRows = [...table.titleRows];
  for (const row of fillMergedCells(table.rows, roles))
    (isVisitRow(row) ? visitRows : skippedRows).push(row);
  skippedRows.sort((left, right) => left.lineNumber - right.lineNumber);
  return { visitRows, skippedRows };
}
