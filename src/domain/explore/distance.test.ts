import type { Destination } from '../destinations';
import { calculateDistanceMeters, sortByDistance } from './distance';

const origin = { lat: 47, lng: 11 };
const createDestination = (id: string, lat?: number): Destination => ({
  id,
  name: id,
  category: 'other',
  custom: true,
  lat,
  lng: 11,
});
const destinations = [
  createDestination('a'),
  createDestination('b', 48),
  createDestination('c', 47.1),
  createDestination('d', 47.1),
];

test('calculateDistanceMeters returns about 111 km per degree of latitude', () => {
  expect(Math.round(calculateDistanceMeters(origin, destinations[1]) / 1_000)).toBe(111);
  expect(calculateDistanceMeters(origin, destinations[0])).toBeUndefined();
  expect(calculateDistanceMeters(undefined, destinations[1])).toBeUndefined();
});

test('sortByDistance keeps ties in order and lists destinations without coordinates last', () => {
  expect(sortByDistance(destinations, origin).map(({ id }) => id)).toEqual(['c', 'd', 'b', 'a']);
});

test('sortByDistance keeps the order without an origin', () => {
  expect(sortByDistance(destinations, undefined)).toBe(destinations);
});
