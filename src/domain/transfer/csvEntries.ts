import { MAX_PROFILE_NAME_LENGTH, MAX_TITLE_LENGTH } from '../inputLimits';
import type { IsoDate } from '../isoDate';
import { detectDecimalSeparator } from '../money';
import { idSchema } from '../recordSchemas';
import { getPassStartYear } from '../seasons';
import {
  areAttendanceCounts,
  parseAmountCell,
  parseAttendees,
  type CellProblem,
  type SharedAmountMode,
} from './csvAttendees';
import type { ColumnRole } from './csvColumns';
import {
  detectDateOrder,
  isAffectedByOrder,
  parseDateParts,
  resolveDate,
  type DateOrder,
} from './csvDates';
import { createNameSplitter } from './csvPersonNames';
import { createCellReader, partitionRows } from './csvRows';
import type { CsvRow, CsvTable } from './csvTable';
import type { CsvEntry, RowProblem } from './csvTypes';
import { ticketTypeVocabulary } from './csvVocabulary';
import { memoizeByText } from './memoizeByText';

/** The user's answers to what a file leaves open. */
export interface CsvAnswers {
  dateOrder?: DateOrder;
  /** For dates without a year. */
  passStartYear?: number;
  sharedAmountMode?: SharedAmountMode;
}

export interface CsvQuestion {
  topic: keyof CsvAnswers;
  /** The first affected row and its ambiguous text. */
  lineNumber: number;
  value: string;
}

export interface CsvReading {
  entries: CsvEntry[];
  problems: RowProblem[];
  /** Titles, totals and repeated headers. */
  skippedRows: CsvRow[];
  /** While one is open, `entries` is provisional and must not be imported. */
  question: CsvQuestion | undefined;
}

interface CsvReadOptions {
  roles: readonly ColumnRole[];
  answers: CsvAnswers;
  today: IsoDate;
  profileNames: readonly string[];
}

/** Detects an unquoted delimiter within a value, such as a decimal comma, which shifts the cells. */
function hasExtraCells({ cells }: CsvRow, { columnNames, delimiter }: CsvTable): boolean {
  if (cells.length <= columnNames.length) return false;
  return (
    cells.slice(columnNames.length).some(Boolean) ||
    (delimiter === ',' && /,\d+,\d{1,2},/.test(`,${cells.join()}`))
  );
}

/** Interprets the cells. Every row ends up in `entries`, `problems` or `skippedRows`. */
export function readCsvEntries(
  table: CsvTable,
  { roles, answers, today, profileNames }: CsvReadOptions,
): CsvReading {
  const { visitRows, skippedRows } = partitionRows(table, roles);
  const reading: CsvReading = { entries: [], problems: [], skippedRows, question: undefined };
  const getCell = createCellReader(roles);
  const getDateParts = memoizeByText(parseDateParts);
  const datedRows = visitRows.filter((row) => getDateParts(getCell(row, 'date')));
  const listDistinctValues = (...columnRoles: ColumnRole[]) =>
    roles.flatMap((role, index) =>
      columnRoles.includes(role)
        ? [...new Set(datedRows.map(({ cells }) => cells[index] ?? ''))]
        : [],
    );

  const dateOrder =
    answers.dateOrder ??
    detectDateOrder(listDistinctValues('date').flatMap((text) => getDateParts(text) ?? []));
  const separator = detectDecimalSeparator(
    listDistinctValues('amount', 'price', 'paid', 'personAmount'),
  );
  const attendeeFormat = {
    parseAmount: memoizeByText((text) => parseAmountCell(text, separator)),
    hasAttendanceCounts: areAttendanceCounts(listDistinctValues('personAmount')),
    sharedAmountMode: answers.sharedAmountMode ?? 'total',
  };
  const splitNames = createNameSplitter(profileNames, listDistinctValues('profile'));
  const personColumns = table.columnNames.flatMap((name, index) =>
    roles[index] === 'personAmount'
      ? { name: name.replace(/ ?[([]?(€|\bEUR)[)\]]?$/, ''), index }
      : [],
  );
  const getDate = memoizeByText((text) => {
    const parts = getDateParts(text);
    return (
      parts &&
      resolveDate(parts, dateOrder ?? 'dayFirst', answers.passStartYear ?? getPassStartYear(today))
    );
  });
  const getTicketType = memoizeByText((text) => ticketTypeVocabulary.findEntry(text)?.value);
  const getVisitId = memoizeByText((text) => idSchema.safeParse(text).data);

  function listNames(row: CsvRow): string[] {
    if (personColumns.length > 0) return [];
    if (!roles.includes('profile')) return [''];
    const text = getCell(row, 'profile');
    return text && getCell(row, 'visitId') ? [text] : splitNames(text);
  }

  function readRow(row: CsvRow): CsvEntry[] | CellProblem {
    const { lineNumber } = row;
    const askQuestion = (topic: keyof CsvAnswers, value: string) => {
      if (answers[topic] === undefined) reading.question ??= { topic, lineNumber, value };
    };
    if (hasExtraCells(row, table)) return { code: 'extraCells', value: table.delimiter.trim() };

    const dateText = getCell(row, 'date');
    const parts = getDateParts(dateText);
    if (parts && !dateOrder && isAffectedByOrder(parts)) askQuestion('dateOrder', dateText);
    if (parts && parts.year === undefined) askQuestion('passStartYear', dateText);
    const date = getDate(dateText);
    if (!date) return { code: dateText ? 'invalidDate' : 'missingDate', value: dateText };
    if (date > today) return { code: 'futureDate', value: dateText };

    const destinationName = getCell(row, 'destination');
    if (!destinationName) return { code: 'missingDestination', value: '' };
    const companion = getCell(row, 'companion');
    const longText = [destinationName, companion].find(({ length }) => length > MAX_TITLE_LENGTH);
    if (longText) return { code: 'textTooLong', value: longText };

    const cells = {
      names: listNames(row),
      personCells: personColumns.map(({ name, index }) => ({ name, text: row.cells[index] ?? '' })),
      amountText: getCell(row, 'amount'),
      priceText: getCell(row, 'price'),
      paidText: getCell(row, 'paid'),
    };
    const result = parseAttendees(cells, attendeeFormat);
    if ('code' in result) return result;
    const longName = result.attendees.find(
      ({ profileName }) => profileName.length > MAX_PROFILE_NAME_LENGTH,
    );
    if (longName) return { code: 'nameTooLong', value: longName.profileName };
    if (result.isAmountShared) askQuestion('sharedAmountMode', cells.amountText || cells.priceText);

    return result.attendees.map(({ profileName, amountCents }) => ({
      lineNumber,
      date,
      destinationName,
      profileName,
      amountCents,
      ticketType: getTicketType(getCell(row, 'ticketType')),
      categoryText: getCell(row, 'category'),
      companion: companion || undefined,
      visitId: getVisitId(getCell(row, 'visitId')),
    }));
  }

  for (const row of visitRows) {
    const result = readRow(row);
    if ('code' in result) reading.problems.push({ lineNumber: row.lineNumber, ...result });
    else reading.entries.push(...result);
  }
  return reading;
}
