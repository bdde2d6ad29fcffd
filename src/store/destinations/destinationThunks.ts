import { catalog } from '../../data/catalog';
import {
  createDestinationRecord,
  createOverrideRecord,
  type Destination,
} from '../../domain/destinations';
import type { DestinationInput } from '../../domain/explore/destinationForm';
import {
  createProductDeleteChanges,
  createProductSaveChanges,
  type FareScope,
} from '../../domain/explore/fareChanges';
import type { FareInput } from '../../domain/explore/fareForm';
import { createDeleteChange, createSaveChange } from '../../domain/recordChanges';
import { createRandomId } from '../../domain/recordIds';
import { commitChanges } from '../records/recordThunks';
import { selectFares } from '../selectors/destinationSelectors';
import { selectSeasons } from '../selectors/seasonSelectors';
import type { AppThunk } from '../storeTypes';

function commitDestination(destination: Destination) {
  const original = catalog.destinations.find(({ id }) => id === destination.id);
  const record = original
    ? createOverrideRecord(destination, original)
    : createDestinationRecord(destination);
  return commitChanges([createSaveChange(record)]);
}

/** Creates a custom destination when `destination` is omitted. Resolves with the destination's id. */
export function saveDestination(
  { position, ...fields }: DestinationInput,
  destination?: Destination,
): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const id = destination?.id ?? createRandomId();
    await dispatch(
      commitDestination({
        id,
        custom: true,
        ...destination,
        ...fields,
        lat: position?.lat,
        lng: position?.lng,
      }),
    );
    return id;
  };
}

export function setDestinationHidden(destination: Destination, isHidden: boolean) {
  return commitDestination({ ...destination, isHidden });
}

/** Deletes a custom destination and its fares, except those of closed seasons. */
export function deleteDestination(destinationId: string) {
  return commitChanges((state) => [
    createDeleteChange({ kind: 'destination', id: destinationId }),
    ...selectSeasons(state)
      .filter(({ status }) => status === 'active')
      .flatMap((season) => selectFares(state, season.id, destinationId))
      .map(({ id }) => createDeleteChange({ kind: 'fare', id })),
  ]);
}

export function saveProduct(scope: FareScope, input: FareInput, editedProductKey?: string) {
  return commitChanges((state) =>
    createProductSaveChanges(
      scope,
      selectFares(state, scope.seasonId, scope.destinationId),
      input,
      editedProductKey,
    ),
  );
}

export function deleteProduct({ seasonId, destinationId }: FareScope, productKey: string) {
  return commitChanges((state) =>
    createProductDeleteChanges(selectFares(state, seasonId, destinationId), productKey),
  );
}
