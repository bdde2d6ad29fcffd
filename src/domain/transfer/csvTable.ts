import { parse } from 'papaparse';

import { parseDateParts } from './csvDates';
import { unescapeFormula } from './csvFormulas';
import { normalizeLayout } from './csvLayout';
import { columnVocabulary } from './csvVocabulary';
import { ImportError } from './ImportError';
import { assertColumnCount, assertRecordCount, MAX_COLUMN_COUNT } from './importLimits';

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  cells: string[];
}

export interface CsvTable {
  delimiter: string;
  /** Rows above the header, and further headers. */
  titleRows: CsvRow[];
  /** Empty strings when the file has no header. */
  columnNames: string[];
  /** The non-empty rows below the header. */
  rows: CsvRow[];
}

/** In order of preference. In typed text, a comma with a space separates even `63,50` correctly. */
const DELIMITERS = [';', '\t', ', ', ',', '|'];
const DELIMITER_DECLARATION = /^"?sep=(.)"?[;,\t]*(?=\n)/i;
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 50;

function cleanCell(cell: string): string {
  // papaparse keeps the quotes of `; "text"` and of Excel's text marker `="text"`.
  const quotedText = /^(?: +|=)"([^"]*)" *$/.exec(cell)?.[1];
  return unescapeFormula((quotedText ?? cell).trim());
}

/** A date column counts threefold, so a title such as `Name;Anna;Preis;789` loses to the header. */
function scoreHeader(cells: readonly string[]): number {
  const roles = new Set(cells.flatMap((cell) => columnVocabulary.findEntry(cell)?.value ?? []));
  return roles.size + (roles.has('date') ? 2 : 0);
}

export function countValues(cells: readonly string[]): number {
  return cells.filter(Boolean).length;
}

export function isDataRow(cells: readonly string[]): boolean {
  return countValues(cells) >= 2 && cells.some((cell) => parseDateParts(cell));
}

/** Returns the index of the row with the most known names, else of the row above the data, else -1. */
function findHeaderIndex(rows: readonly string[][]): number {
  const scores = rows.map((cells) => (isDataRow(cells) ? 0 : scoreHeader(cells)));
  const maxScore = Math.max(...scores);
  if (maxScore >= 2) return scores.indexOf(maxScore);
  const index = rows.findIndex(isDataRow) - 1;
  return countValues(rows[index] ?? []) >= 2 ? index : -1;
}

/** papaparse's own guess counts fields, which title rows and decimal commas mislead. */
function detectDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const rows = parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      skipEmptyLines: 'greedy',
    })
      .data.slice(0, SAMPLE_ROW_COUNT)
      .map((cells) => cells.slice(0, MAX_COLUMN_COUNT).map(cleanCell));
    const header = rows[findHeaderIndex(rows)] ?? [];
    const dataRows = rows.filter(isDataRow);
    const alignedRows = dataRows.filter((cells) => cells.length === header.length);
    return scoreHeader(header) + dataRows.length + alignedRows.length;
  });
  const delimiter = DELIMITERS[scores.indexOf(Math.max(1, ...scores))];
  if (!delimiter) throw new ImportError('noTable');
  return delimiter;
}

function parseRows(text: string, delimiter: string): CsvRow[] {
  const rows: CsvRow[] = [];
  let lineNumber = 1;
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      if (errors.length > 0) throw new ImportError('malformedQuotes', { position: lineNumber });
      assertColumnCount(data.findLastIndex(Boolean) + 1);
      const cells = data.slice(0, MAX_COLUMN_COUNT).map(cleanCell);
      if (cells.some(Boolean)) rows.push({ lineNumber, cells });
      assertRecordCount(rows.length - 1);
      for (const cell of data) if (cell.includes('\n')) lineNumber += cell.split('\n').length - 1;
      lineNumber += 1;
    },
  });
  return rows;
}

/** Finds the delimiter and the header. Throws an `ImportError` when `fileText` holds no table. */
export function parseCsvTable(fileText: string): CsvTable {
  const text = fileText.replace(/\r\n?/g, '\n');
  const declaredDelimiter = DELIMITER_DECLARATION.exec(text)?.[1];
  const delimiter = declaredDelimiter ?? detectDelimiter(text);
  const allRows = parseRows(text.replace(DELIMITER_DECLARATION, ''), delimiter);

  const sample = allRows.slice(0, SAMPLE_ROW_COUNT).map(({ cells }) => cells);
  const headerIndex = findHeaderIndex(sample);
  const rows = allRows.slice(headerIndex + 1);
  if (rows.length === 0) throw new ImportError('noRows');
  return normalizeLayout({
    delimiter,
    titleRows: allRows.slice(0, Math.max(0, headerIndex)),
    columnNames:
      sample[headerIndex] ??
      Array.from({ length: Math.max(...sample.map((cells) => cells.length)) }, () => ''),
    rows,
  });
}
