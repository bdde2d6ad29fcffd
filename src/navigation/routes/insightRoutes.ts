import { RenewalCheckScreen } from '../../screens/insights/RenewalCheckScreen';
import { UnusedEntriesScreen } from '../../screens/insights/UnusedEntriesScreen';
import type { RouteDefinitions } from '../routeTypes';

export type InsightParamList = {
  UnusedEntries: { seasonId?: string; profileId?: string } | undefined;
  RenewalCheck: { seasonId?: string } | undefined;
};

export const insightRoutes: RouteDefinitions<keyof InsightParamList> = {
  UnusedEntries: { path: 'entries', getComponent: () => UnusedEntriesScreen },
  RenewalCheck: { path: 'renewal', getComponent: () => RenewalCheckScreen },
};
