import { TripCreateScreen } from '../../screens/trips/TripCreateScreen';
import { TripDetailScreen } from '../../screens/trips/TripDetailScreen';
import { TripEditScreen } from '../../screens/trips/TripEditScreen';
import type { RouteDefinitions } from '../routeTypes';

export type TripParamList = {
  TripCreate: { destinationId?: string; date?: string } | undefined;
  TripDetail: { tripId: string };
  TripEdit: { tripId: string };
};

export const tripRoutes: RouteDefinitions<keyof TripParamList> = {
  TripCreate: { path: 'trips/new', getComponent: () => TripCreateScreen },
  TripDetail: { path: 'trips/:tripId', getComponent: () => TripDetailScreen },
  TripEdit: { path: 'trips/:tripId/edit', getComponent: () => TripEditScreen },
};
