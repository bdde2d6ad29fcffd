import { unparse } from 'papaparse';

import type { Destination } from '../destinations';
import type { Language } from '../enums';
import type { Profile, Visit } from '../records';
import { FORMULA_PREFIX } from './csvFormulas';
import { categoryVocabulary, columnVocabulary, ticketTypeVocabulary } from './csvVocabulary';
import { createTextChunks, type TextChunk } from './textChunks';

const BYTE_ORDER_MARK = '\ufeff';
const COLUMNS = [
  'date',
  'destination',
  'category',
  'profile',
  'ticketType',
  'amount',
  'companion',
  'visitId',
] as const;

interface CsvExportContext {
  language: Language;
  formatAmountInput: (amountCents: number) => string;
  destinationsById: ReadonlyMap<string, Destination>;
  profilesById: ReadonlyMap<string, Profile>;
}

/** One row per attendee, in the dialect that Excel expects for `language`. */
export function formatVisitsCsv(
  visits: readonly Visit[],
  { language, formatAmountInput, destinationsById, profilesById }: CsvExportContext,
): TextChunk[] {
  const isGerman = language === 'de';
  const formatRows = (rows: string[][]) =>
    `${unparse(rows, { delimiter: isGerman ? ';' : ',', escapeFormulae: FORMULA_PREFIX })}\r\n`;

  function listRows(visit: Visit): string[][] {
    const destination = destinationsById.get(visit.destinationId);
    return visit.attendees.map((attendee) => [
      isGerman ? visit.date.split('-').reverse().join('.') : visit.date,
      destination?.name ?? visit.destinationId,
      categoryVocabulary.getTerm(destination?.category ?? 'other', language),
      profilesById.get(attendee.profileId)?.name ?? '',
      ticketTypeVocabulary.getTerm(attendee.ticketType, language),
      formatAmountInput(attendee.savedAmountCents),
      visit.companion ?? '',
      visit.id,
    ]);
  }

  const header = COLUMNS.map((column) => columnVocabulary.getTerm(column, language));
  return [
    () => BYTE_ORDER_MARK + formatRows([header]),
    ...createTextChunks(visits, (batch) => formatRows(batch.flatMap(listRows))),
  ];
}
