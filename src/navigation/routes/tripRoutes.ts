import { TripCreateScreen } from '../../screens/trips/TripCreateScreen';
import { TripDetailScreen } from '../../screens/trips/TripDetailScreen';
import type { RouteDefinitions } from '../routeTypes';

export type TripParamList = {
  TripCreate: { destinationId?: string; date?: string } | undefined;
  TripDetail: { tripId: string };
};

export const tripRoutes: RouteDefinitions<keyof TripParamList> = {
  TripCreate: { path: 'trips/new', getComponent: () => TripCreateScreen },
  TripDetail: { path: 'trips/:tripId', getComponent: () => TripDetailScreen },
};
