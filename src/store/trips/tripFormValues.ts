import { isoDateSchema } from '../../domain/recordSchemas';
import type { TripFormInput } from '../../domain/trips/tripFormSchema';
import { getDefaultTripDate } from '../../domain/trips/tripRules';
import { selectNotificationsEnabled } from '../notifications/notificationSettings';
import { selectToday } from '../runtimeSlice';
import { selectDestination } from '../selectors/destinationSelectors';
import { selectSelectableProfiles } from '../selectors/profileSelectors';
import type { RootState } from '../storeTypes';

/** Ignores an unknown `destinationId` and an invalid `date`, which a deep link can supply. */
export function createNewTripValues(
  state: RootState,
  { destinationId = '', date }: { destinationId?: string; date?: string } = {},
): TripFormInput {
  return {
    destinationId: selectDestination(state, destinationId)?.id ?? '',
    date: isoDateSchema.safeParse(date).data ?? getDefaultTripDate(selectToday(state)),
    profileIds: selectSelectableProfiles(state).map((profile) => profile.id),
    note: '',
    reminder: selectNotificationsEnabled(state),
  };
}
