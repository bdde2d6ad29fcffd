import { UnusedEntriesScreen } from '../../screens/insights/UnusedEntriesScreen';
import type { RouteDefinitions } from '../routeTypes';

export type InsightParamList = {
  UnusedEntries: { seasonId?: string } | undefined;
};

export const insightRoutes: RouteDefinitions<keyof InsightParamList> = {
  UnusedEntries: { path: 'entries', getComponent: () => UnusedEntriesScreen },
};
