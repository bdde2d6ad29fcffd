import { DestinationDetailScreen } from '../../screens/destinations/DestinationDetailScreen';
import type { RouteDefinitions } from '../routeTypes';

export type DestinationParamList = {
  DestinationDetail: { destinationId: string };
};

export const destinationRoutes: RouteDefinitions<keyof DestinationParamList> = {
  DestinationDetail: {
    path: 'destinations/:destinationId',
    getComponent: () => DestinationDetailScreen,
  },
};
