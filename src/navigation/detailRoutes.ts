import { accountRoutes } from './routes/accountRoutes';
import { cardRoutes } from './routes/cardRoutes';
import { destinationRoutes } from './routes/destinationRoutes';
import { householdRoutes } from './routes/householdRoutes';
import { insightRoutes } from './routes/insightRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { transferRoutes } from './routes/transferRoutes';
import { tripRoutes } from './routes/tripRoutes';
import { visitRoutes } from './routes/visitRoutes';
import type { DetailParamList, RouteDefinitions } from './routeTypes';

export const detailRoutes: RouteDefinitions<keyof DetailParamList> = {
  ...accountRoutes,
  ...cardRoutes,
  ...destinationRoutes,
  ...householdRoutes,
  ...insightRoutes,
  ...settingsRoutes,
  ...transferRoutes,
  ...tripRoutes,
  ...visitRoutes,
};
