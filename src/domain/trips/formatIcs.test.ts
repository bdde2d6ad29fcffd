import fc from 'fast-check';
import ICAL from 'ical.js';

import { createTrip } from '../../../test/helpers/createTrip';
import type { Destination } from '../destinations';
import type { Trip } from '../records';
import { formatIcs } from './formatIcs';

const destination: Destination = {
  id: 'custom',
  name: 'Höhenbad, Süd; Tür\\2\nÜbungshang',
  category: 'pool',
  lat: 47.25,
  lng: 11.4,
  custom: true,
};

function parseEvents(icsText: string) {
  return new ICAL.Component(ICAL.parse(icsText))
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));
}

function roundTripEvent(overrides: Partial<Trip> = {}, tripDestination = destination) {
  return parseEvents(formatIcs([createTrip(overrides)], () => tripDestination))[0];
}

test('a name with comma, semicolon, backslash, umlauts and a line break is read back unchanged', () => {
  const { uid, summary, location, component } = roundTripEvent();
  expect([uid, summary, location]).toEqual(['trip-1', destination.name, '47.25,11.4']);
  expect(String(component.getFirstPropertyValue('dtstamp'))).toMatch(/Z$/);
  expect(component.parent.getFirstPropertyValue('version')).toBe('2.0');
  expect(component.parent.getFirstPropertyValue('prodid')).toContain('Gipfelplus');
  expect(formatIcs([createTrip()], () => destination)).toContain('LOCATION:47.25\\,11.4\r\n');
});

test.each([
  ['2027-03-28', '2027-03-29'],
  ['2027-10-31', '2027-11-01'],
  ['2027-12-31', '2028-01-01'],
  ['2028-02-28', '2028-02-29'],
])('a trip on %s is an all-day event with the exclusive end %s', (date, expectedEndDate) => {
  const { startDate, endDate } = roundTripEvent({ date });
  expect([startDate.isDate, endDate.isDate]).toEqual([true, true]);
  expect([String(startDate), String(endDate)]).toEqual([date, expectedEndDate]);
});

test('a later cancellation has a higher SEQUENCE and the status CANCELLED', () => {
  const updatedAt = Date.UTC(2027, 0, 7);
  const cancelled = roundTripEvent({ status: 'cancelled', updatedAt: updatedAt + 1_000 });
  expect(cancelled.sequence).toBeGreaterThan(roundTripEvent({ updatedAt }).sequence);
  expect(cancelled.component.getFirstPropertyValue('status')).toBe('CANCELLED');
  expect(roundTripEvent({ updatedAt: 8.64e15 }).sequence).toBe(2 ** 31 - 1);
});

test('a destination without coordinates and town has no LOCATION', () => {
  expect(roundTripEvent({}, { ...destination, lat: undefined }).location).toBeNull();
});

test('a note with control characters and iCalendar syntax stays text', () => {
  const note = 'a\rEND:VEVENT\r\nBEGIN:VEVENT\u0000b';
  const icsText = formatIcs([createTrip({ note })], () => destination);
  expect(icsText).not.toMatch(/\r(?!\n)/);
  expect(parseEvents(icsText).map((event) => event.description)).toEqual([
    'a\nEND:VEVENT\nBEGIN:VEVENT b',
  ]);
});

test('any note survives UTF-8 encoding in lines of at most 75 octets', () => {
  const unit = fc.constantFrom(
    'a',
    'n',
    'ü',
    '€',
    '🎿',
    '👩‍👧',
    '🇦🇹',
    ' ',
    '\t',
    '\n',
    ',',
    ';',
    '\\',
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 300, size: 'max' }), (text) => {
      const note = `<${text}>`;
      const icsText = Buffer.from(formatIcs([createTrip({ note })], () => destination)).toString();
      const octetCounts = icsText.split('\r\n').map((line) => Buffer.byteLength(line));
      expect(Math.max(...octetCounts)).toBeLessThanOrEqual(75);
      expect(parseEvents(icsText)[0].description).toBe(note);
    }),
  );
});
