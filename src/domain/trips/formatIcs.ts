import { createEvents, type DateArray, type EventAttributes } from 'ics';

import type { Destination } from '../destinations';
import { addCalendarDays, getMonthNumber, getYear, type IsoDate } from '../isoDate';
import type { Trip } from '../records';
import { createCalendarEvent } from './calendarEvent';

const MAX_LINE_OCTETS = 75;
const SEQUENCE_EPOCH_MS = Date.UTC(2026, 0, 1);
const MAX_SEQUENCE = 2 ** 31 - 1;

function createDateArray(date: IsoDate): DateArray {
  return [getYear(date), getMonthNumber(date), Number(date.slice(8))];
}

/** RFC 5545 forbids control characters in TEXT, and `ics` does not escape a lone CR. */
function sanitizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/[^\t\n -~\u0080-\uffff]/g, ' ');
}

/** A calendar app replaces an imported event only with one that has a higher SEQUENCE. */
function calculateSequence(updatedAt: number): number {
  return Math.min(MAX_SEQUENCE, Math.max(0, Math.floor((updatedAt - SEQUENCE_EPOCH_MS) / 1000)));
}

/** `ics` folds after 75 characters, which exceeds the limit of 75 octets for non-ASCII text. */
function refoldLines(icsText: string): string {
  const encoder = new TextEncoder();
  return icsText.replaceAll('\r\n\t', '').replace(/[^\r\n]+/g, (line) => {
    if (encoder.encode(line).length <= MAX_LINE_OCTETS) return line;
    let octetCount = 0;
    return Array.from(line, (character) => {
      const characterOctetCount = encoder.encode(character).length;
      octetCount += characterOctetCount;
      if (octetCount <= MAX_LINE_OCTETS) return character;
      octetCount = 1 + characterOctetCount;
      return `\r\n ${character}`;
    }).join('');
  });
}

function createEventAttributes(trip: Trip, destination: Destination): EventAttributes {
  const { title, date, location, notes } = createCalendarEvent(trip, destination);
  return {
    uid: trip.id,
    sequence: calculateSequence(trip.updatedAt),
    start: createDateArray(date),
    end: createDateArray(addCalendarDays(date, 1)),
    title: sanitizeText(title),
    location: sanitizeText(location),
    description: sanitizeText(notes),
    status: trip.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
  };
}

/** Returns an iCalendar file with one all-day VEVENT per trip. */
export function formatIcs(
  trips: readonly Trip[],
  getDestination: (destinationId: string) => Destination,
): string {
  const { error, value } = createEvents(
    trips.map((trip) => createEventAttributes(trip, getDestination(trip.destinationId))),
    { productId: '-//Gipfelplus//Trips//EN' },
  );
  // The library's message can quote user text, which must not reach a crash report.
  if (!value) throw new Error(`createEvents failed with ${error?.name} for ${trips.length} trips`);
  return refoldLines(value);
}
