import { SeasonCardScreen } from '../../screens/cards/SeasonCardScreen';
import type { RouteDefinitions } from '../routeTypes';

export type CardParamList = {
  SeasonCard: { seasonId?: string; cardId?: string } | undefined;
};

export const cardRoutes: RouteDefinitions<keyof CardParamList> = {
  SeasonCard: { path: 'season/card', getComponent: () => SeasonCardScreen },
};
