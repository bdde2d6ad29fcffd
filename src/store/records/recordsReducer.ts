import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { RecordKind } from '../../domain/enums';
import type { IsoDate } from '../../domain/isoDate';
import { compareByCreation } from '../../domain/ordering';
import type { RecordTransition } from '../../domain/recordChanges';
import {
  isLiveVisit,
  type RecordOfKind,
  type RecordTable,
  type StoredRecord,
  type Visit,
} from '../../domain/records';

type TableKind = Exclude<RecordKind, 'visit'>;

/** Read model of the repository. It changes only after a write is durable. */
export interface RecordsState {
  tables: { readonly [Kind in TableKind]: RecordTable<RecordOfKind<Kind>> };
  /** Live visits as stored, in creation order. A save copies one day, not the whole history. */
  visitsByDate: Readonly<Record<IsoDate, readonly Visit[]>>;
  /** Length of the sync queue. */
  pendingCount: number;
}

const EMPTY_STATE: RecordsState = {
  tables: {
    profile: {},
    season: {},
    seasonPass: {},
    destination: {},
    fare: {},
    partnerBonus: {},
    bonusUse: {},
    trip: {},
    seasonCard: {},
  },
  visitsByDate: {},
  pendingCount: 0,
};

export const recordsWritten = createAction<{
  transitions: RecordTransition[];
  pendingCount: number;
}>('records/written');
export const recordsCleared = createAction('records/cleared');

function applyToVisits(
  visitsByDate: RecordsState['visitsByDate'],
  transitions: readonly RecordTransition[],
): RecordsState['visitsByDate'] {
  const replacedIds = new Set<string>();
  const additionsByDate = new Map<IsoDate, Visit[]>();
  const ensureAdditions = (date: IsoDate) => {
    const additions = additionsByDate.get(date) ?? [];
    additionsByDate.set(date, additions);
    return additions;
  };
  for (const { previous, next } of transitions) {
    if (isLiveVisit(previous)) {
      replacedIds.add(previous.id);
      ensureAdditions(previous.date);
    }
    if (isLiveVisit(next)) ensureAdditions(next.date).push(next);
  }
  if (additionsByDate.size === 0) return visitsByDate;

  const nextVisitsByDate = { ...visitsByDate };
  additionsByDate.forEach((additions, date) => {
    const visits = (visitsByDate[date] ?? [])
      .filter((visit) => !replacedIds.has(visit.id))
      .concat(additions);
    if (visits.length > 0) nextVisitsByDate[date] = visits.sort(compareByCreation);
    else delete nextVisitsByDate[date];
  });
  return nextVisitsByDate;
}

function applyToTables(
  tables: RecordsState['tables'],
  transitions: readonly RecordTransition[],
): RecordsState['tables'] {
  const changedTables: Record<string, Record<string, StoredRecord>> = {};
  for (const { next } of transitions) {
    if (next.kind !== 'visit')
      (changedTables[next.kind] ??= { ...tables[next.kind] })[next.id] = next;
  }
  return Object.keys(changedTables).length === 0 ? tables : { ...tables, ...changedTables };
}

export function applyTransitions(
  state: RecordsState,
  transitions: readonly RecordTransition[],
): RecordsState {
  return {
    ...state,
    tables: applyToTables(state.tables, transitions),
    visitsByDate: applyToVisits(state.visitsByDate, transitions),
  };
}

export function createRecordsState(
  records: readonly StoredRecord[],
  pendingCount: number,
): RecordsState {
  return applyTransitions(
    { ...EMPTY_STATE, pendingCount },
    records.map((next) => ({ previous: undefined, next })),
  );
}

/** A plain reducer, because Immer would traverse and freeze every record of a large import. */
export function recordsReducer(state = EMPTY_STATE, action: UnknownAction): RecordsState {
  if (recordsWritten.match(action)) {
    return applyTransitions(
      { ...state, pendingCount: action.payload.pendingCount },
      action.payload.transitions,
    );
  }
  return recordsCleared.match(action) ? EMPTY_STATE : state;
}
