import { createSaveChange, type RecordChange } from '../../domain/recordChanges';
import type { Trip } from '../../domain/records';
import type { TripFormOutput } from '../../domain/trips/tripFormSchema';
import { commitChanges } from '../records/recordThunks';
import type { AppThunk } from '../storeTypes';
import { selectTrip } from './tripSelectors';

/** Creates the trip, or edits it and keeps its current status. */
export function saveTrip(
  tripId: string,
  values: TripFormOutput,
): AppThunk<Promise<RecordChange[]>> {
  return commitChanges((state) => [
    createSaveChange({
      kind: 'trip',
      id: tripId,
      status: 'planned',
      ...selectTrip(state, tripId),
      ...values,
    }),
  ]);
}

/** Does nothing when the trip has been deleted. */
export function updateTrip(
  tripId: string,
  fields: Partial<Pick<Trip, 'status' | 'reminder' | 'visitId'>>,
): AppThunk<Promise<RecordChange[]>> {
  return commitChanges((state) => {
    const trip = selectTrip(state, tripId);
    return trip ? [createSaveChange({ ...trip, ...fields })] : [];
  });
}
