import type { Trip } from '../../src/domain/records';
import { anna } from './recordFactories';

export function createTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    kind: 'trip',
    id: 'trip-1',
    destinationId: 'axamer-lizum',
    date: '2027-01-10',
    profileIds: [anna.id],
    status: 'planned',
    reminder: true,
    updatedAt: 1,
    ...overrides,
  };
}
