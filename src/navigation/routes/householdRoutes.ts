import { ProfilesScreen } from '../../screens/profiles/ProfilesScreen';
import { ProScreen } from '../../screens/pro/ProScreen';
import { SeasonScreen } from '../../screens/seasons/SeasonScreen';
import { SeasonCreateScreen } from '../../screens/seasons/SeasonCreateScreen';
import { SeasonReviewScreen } from '../../screens/seasons/SeasonReviewScreen';
import type { RouteDefinitions } from '../routeTypes';

export type HouseholdParamList = {
  Profiles: undefined;
  Pro: undefined;
  Season: { seasonId?: string } | undefined;
  SeasonCreate: { date?: string } | undefined;
  SeasonReview: { seasonId: string };
};

export const householdRoutes: RouteDefinitions<keyof HouseholdParamList> = {
  Profiles: { path: 'profiles', getComponent: () => ProfilesScreen },
  Pro: { path: 'pro', getComponent: () => ProScreen, isAvailableInOnboarding: true },
  Season: { path: 'season', getComponent: () => SeasonScreen },
  SeasonCreate: { path: 'season/new', getComponent: () => SeasonCreateScreen },
  SeasonReview: { path: 'season/:seasonId/review', getComponent: () => SeasonReviewScreen },
};
