import { parseAmountCents } from '../money';
import type { Profile } from '../records';
import { isAttendanceMark } from './csvAttendees';
import { parseDateParts } from './csvDates';
import { isRunningTotal } from './csvRunningTotals';
import type { CsvTable } from './csvTable';
import { columnVocabulary, isTotalLabel, ticketTypeVocabulary } from './csvVocabulary';
import { createNameMatcher } from './nameMatching';

/** `personAmount` is a column that is named after a person and holds that person's amounts. */
export const COLUMN_ROLES = [
  'ignored',
  'date',
  'destination',
  'profile',
  'amount',
  'personAmount',
  'price',
  'paid',
  'ticketType',
  'category',
  'companion',
  'visitId',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

interface ColumnDetection {
  roles: ColumnRole[];
  /** False when a role is a guess from the values, or an unknown column could change the result. */
  isCertain: boolean;
}

const SAMPLE_VALUE_COUNT = 20;

export function listSampleValues({ rows }: CsvTable, columnIndex: number): string[] {
  const values: string[] = [];
  for (const { cells } of rows) {
    const value = cells[columnIndex];
    if (value && values.push(value) === SAMPLE_VALUE_COUNT) break;
  }
  return values;
}

export function hasRequiredRoles(roles: readonly (ColumnRole | undefined)[]): boolean {
  return roles.includes('date') && roles.includes('destination');
}

/** Assigns `role` to one column and takes it from any other, unless several columns may share it. */
export function assignColumnRole(
  roles: readonly ColumnRole[],
  columnIndex: number,
  role: ColumnRole,
): ColumnRole[] {
  return roles.map((currentRole, index) => {
    if (index === columnIndex) return role;
    return currentRole === role && role !== 'personAmount' ? 'ignored' : currentRole;
  });
}

const isAmount = (text: string) => parseAmountCents(text).success;

function isMajority(values: readonly string[], predicate: (value: string) => unknown): boolean {
  return values.filter(predicate).length * 2 > values.length;
}

const isMoneyRole = (role?: ColumnRole) => role === 'amount' || role === 'price';

/** Looks the column names up, and demotes columns whose values contradict their name. */
function findColumnEntries(table: CsvTable, samples: readonly string[][]) {
  const entries = table.columnNames.map(columnVocabulary.findEntry);
  const moneyIndexes = entries.flatMap((entry, index) => (isMoneyRole(entry?.value) ? index : []));
  return entries.map((entry, index) => {
    if (moneyIndexes.some((addendIndex) => isRunningTotal(table, index, addendIndex)))
      return { value: 'ignored', rank: 0 } as const;
    const valuePattern = isMoneyRole(entry?.value) ? /\d/ : /./;
    const hasValue = samples[index]?.some((value) => valuePattern.test(value));
    return entry && !hasValue ? { ...entry, rank: Infinity } : entry;
  });
}

/** Of several columns for one role the most specific name wins; a tie leaves them unrecognised. */
function matchColumnNames(
  table: CsvTable,
  samples: readonly string[][],
): (ColumnRole | undefined)[] {
  const entries = findColumnEntries(table, samples);
  return entries.map((entry, index) => {
    if (!entry || entry.value === 'ignored') return entry?.value;
    const otherRanks = entries.flatMap((other, otherIndex) =>
      otherIndex !== index && other?.value === entry.value ? other.rank : [],
    );
    // A second price can be what was paid.
    if (otherRanks.some((rank) => rank < entry.rank))
      return entry.value === 'price' ? undefined : 'ignored';
    return otherRanks.includes(entry.rank) ? undefined : entry.value;
  });
}

export function detectColumns(table: CsvTable, profiles: readonly Profile[]): ColumnDetection {
  const matchProfile = createNameMatcher([profiles]);
  const samples = table.columnNames.map((_, index) => listSampleValues(table, index));
  const roles = matchColumnNames(table, samples);
  const hasRole = (...candidates: ColumnRole[]) => candidates.some((role) => roles.includes(role));

  samples.forEach((values, index) => {
    const isHeadCount =
      roles[index] === 'profile' && !hasRole('visitId') && isMajority(values, isAmount);
    const isPaidWithoutPrice = roles[index] === 'paid' && !hasRole('amount', 'price');
    const isProductColumn =
      roles[index] === 'ticketType' && !values.some(ticketTypeVocabulary.findEntry);
    if (values.length === 0 || isProductColumn) roles[index] = 'ignored';
    else if (isHeadCount || isPaidWithoutPrice) roles[index] = undefined;
  });
  table.columnNames.forEach((name, index) => {
    if (!hasRole('profile') && matchProfile(name)) roles[index] ??= 'personAmount';
  });

  const numericIndexes = samples.flatMap((values, index) =>
    !roles[index] && isMajority(values, (value) => isAmount(value) || isAttendanceMark(value))
      ? index
      : [],
  );
  // An unknown column is irrelevant once the people and amounts that it could hold are found elsewhere.
  const isIrrelevant = (index: number) =>
    hasRole('profile')
      ? hasRole('amount') || (hasRole('price') && !numericIndexes.includes(index))
      : hasRole('personAmount') && !numericIndexes.includes(index);
  const isCertain =
    hasRequiredRoles(roles) && roles.every((role, index) => role ?? isIrrelevant(index));

  function guessRole(values: string[], index: number): ColumnRole {
    const name = table.columnNames[index] ?? '';
    if (!hasRole('date') && isMajority(values, parseDateParts)) return 'date';
    if (!numericIndexes.includes(index)) {
      if (!hasRole('profile', 'personAmount') && isMajority(values, matchProfile)) return 'profile';
      return hasRole('destination') ? 'ignored' : 'destination';
    }
    const isCountName = /^(anz|count)/i.test(name) || ticketTypeVocabulary.findEntry(name);
    if (isCountName && values.every((value) => /^\d$/.test(value))) return 'ignored';
    const isPersonName = name !== '' && !isTotalLabel(name) && !columnVocabulary.findEntry(name);
    if (
      isPersonName &&
      !hasRole('profile') &&
      (hasRole('personAmount') || numericIndexes.length > 1)
    )
      return 'personAmount';
    return hasRole('amount', 'price', 'personAmount') ? 'ignored' : 'amount';
  }
  return {
    roles: samples.map((values, index) => (roles[index] ??= guessRole(values, index))),
    isCertain,
  };
}
