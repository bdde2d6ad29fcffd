import { VisitCreateScreen } from '../../screens/visits/VisitCreateScreen';
import { VisitEditScreen } from '../../screens/visits/VisitEditScreen';
import type { RouteDefinitions } from '../routeTypes';

export type VisitParamList = {
  VisitCreate: { destinationId?: string; tripId?: string } | undefined;
  VisitEdit: { visitId: string };
};

export const visitRoutes: RouteDefinitions<keyof VisitParamList> = {
  VisitCreate: { path: 'visits/new', getComponent: () => VisitCreateScreen },
  VisitEdit: { path: 'visits/:visitId', getComponent: () => VisitEditScreen },
};
