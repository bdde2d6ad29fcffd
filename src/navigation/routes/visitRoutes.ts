import { VisitCreateScreen } from '../../screens/visits/VisitCreateScreen';
import { VisitEditScreen } from '../../screens/visits/VisitEditScreen';
import type { DraftSource } from '../../store/visits/initialDraft';
import type { RouteDefinitions } from '../routeTypes';

export type VisitParamList = {
  VisitCreate: DraftSource | undefined;
  VisitEdit: { visitId: string } & Pick<DraftSource, 'draftId'>;
};

export const visitRoutes: RouteDefinitions<keyof VisitParamList> = {
  VisitCreate: { path: 'visits/new', getComponent: () => VisitCreateScreen },
  VisitEdit: { path: 'visits/:visitId', getComponent: () => VisitEditScreen },
};
