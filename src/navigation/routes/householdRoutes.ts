import { ProScreen } from '../../screens/pro/ProScreen';
import { ProfileCreateScreen } from '../../screens/profiles/ProfileCreateScreen';
import { ProfileEditScreen } from '../../screens/profiles/ProfileEditScreen';
import { ProfilesScreen } from '../../screens/profiles/ProfilesScreen';
import { SeasonCreateScreen } from '../../screens/seasons/SeasonCreateScreen';
import { SeasonEditScreen } from '../../screens/seasons/SeasonEditScreen';
import { SeasonReviewScreen } from '../../screens/seasons/SeasonReviewScreen';
import { SeasonScreen } from '../../screens/seasons/SeasonScreen';
import type { RouteDefinitions } from '../routeTypes';

export type HouseholdParamList = {
  Profiles: undefined;
  ProfileCreate: undefined;
  ProfileEdit: { profileId: string };
  Pro: undefined;
  Season: { seasonId?: string } | undefined;
  SeasonCreate: { date?: string } | undefined;
  SeasonEdit: { seasonId: string };
  SeasonReview: { seasonId: string };
};

export const householdRoutes: RouteDefinitions<keyof HouseholdParamList> = {
  Profiles: { path: 'profiles', getComponent: () => ProfilesScreen },
  ProfileCreate: { path: 'profiles/new', getComponent: () => ProfileCreateScreen },
  ProfileEdit: { path: 'profiles/:profileId', getComponent: () => ProfileEditScreen },
  Pro: { path: 'pro', getComponent: () => ProScreen, isAvailableInOnboarding: true },
  Season: { path: 'season', getComponent: () => SeasonScreen },
  SeasonCreate: { path: 'season/new', getComponent: () => SeasonCreateScreen },
  SeasonEdit: { path: 'season/:seasonId/edit', getComponent: () => SeasonEditScreen },
  SeasonReview: { path: 'season/:seasonId/review', getComponent: () => SeasonReviewScreen },
};
