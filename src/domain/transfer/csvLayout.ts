import type { CsvRow, CsvTable } from './csvTable';
import { columnVocabulary } from './csvVocabulary';
import { assertColumnCount } from './importLimits';

const DITTO_MARK = /^([-–]* ?(["„“”〃]|'') ?[-–]*|detto|dit+o|dt+o\.?)$/i;

const findRole = (name: string) => columnVocabulary.findEntry(name)?.value;
const hasNumber = (cells: readonly string[]) => cells.some((cell) => /^\d/.test(cell));

/** A merged header cell, such as `Ersparnis`, has the names of its columns in the row below. */
function mergeSubheader(table: CsvTable): CsvTable {
  const [firstRow] = table.rows;
  if (!firstRow || hasNumber(firstRow.cells)) return table;
  const parentNames = table.columnNames.filter((_, index) => firstRow.cells[index]);
  const isBelowMergedCell = parentNames.indexOf('') > 0;
  const isTitle = parentNames
    .map(findRole)
    .some((role) => role === 'date' || role === 'destination');
  if (!isBelowMergedCell || isTitle) return table;
  return {
    ...table,
    columnNames: table.columnNames.map((name, index) => firstRow.cells[index] || name),
    rows: table.rows.slice(1),
  };
}

function isHeaderRow({ cells }: CsvRow): boolean {
  const roles = hasNumber(cells) ? [] : cells.map(findRole);
  return roles.includes('date') && roles.includes('destination');
}

/** Returns the index in `header` for each of `columnNames`, or -1. Equal names go before synonyms. */
function matchHeader(columnNames: readonly string[], header: readonly string[]): number[] {
  const sourceIndexes = columnNames.map(() => -1);
  for (const getKey of [String, (name: string) => findRole(name) ?? name]) {
    const headerKeys = header.map(getKey);
    columnNames.map(getKey).forEach((columnKey, columnIndex) => {
      if (sourceIndexes[columnIndex] !== -1) return;
      sourceIndexes[columnIndex] = headerKeys.findIndex(
        (key, index) => key === columnKey && !sourceIndexes.includes(index),
      );
    });
  }
  return sourceIndexes;
}

/** Moves the cells below each further header into the columns of the first, and appends new columns. */
function alignStackedTables(table: CsvTable): CsvTable {
  const columnNames = [...table.columnNames];
  const titleRows = [...table.titleRows];
  const rows: CsvRow[] = [];
  let alignCells = (cells: string[]) => cells;
  for (const row of table.rows) {
    if (!isHeaderRow(row)) {
      rows.push({ ...row, cells: alignCells(row.cells) });
      continue;
    }
    const sourceIndexes = matchHeader(columnNames, row.cells);
    row.cells.forEach((name, index) => {
      if (sourceIndexes.includes(index)) return;
      sourceIndexes.push(index);
      assertColumnCount(columnNames.push(name));
    });
    alignCells = (cells) =>
      sourceIndexes.map((index) => cells[index] ?? '').concat(cells.slice(row.cells.length));
    titleRows.push(row);
  }
  return { ...table, columnNames, titleRows, rows };
}

function resolveDittoMarks(table: CsvTable): CsvTable {
  const rows: CsvRow[] = [];
  for (const row of table.rows) {
    const cells = row.cells.map(
      (cell, index) => (DITTO_MARK.test(cell) && rows.at(-1)?.cells[index]) || cell,
    );
    rows.push({ ...row, cells });
  }
  return { ...table, rows };
}

/** Turns a handmade layout into one header with complete rows. The app's own export stays literal. */
export function normalizeLayout(table: CsvTable): CsvTable {
  if (table.columnNames.map(findRole).includes('visitId')) return table;
  return resolveDittoMarks(alignStackedTables(mergeSubheader(table)));
}
