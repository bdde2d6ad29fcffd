import { createSequentialId } from '../../../dev/scenarios/createRandom';
import type {
  DetailParamList,
  ExploreTabParamList,
  TabParamList,
  VisitsTabParamList,
} from '../../../src/navigation/routeTypes';

type ScreenName = Exclude<
  keyof (TabParamList & VisitsTabParamList & ExploreTabParamList & DetailParamList),
  'Visits' | 'Explore'
>;

/** The path of every screen in the `demo` scenario. A route without an entry fails the type check. */
export const SCREEN_PATHS: Record<ScreenName, string> = {
  Home: '/',
  VisitList: '/visits',
  VisitCreate: '/visits/new',
  VisitEdit: `/visits/${createSequentialId(2026, 52)}`,
  Memories: '/memories',
  Map: '/map',
  Destinations: '/destinations',
  DestinationCreate: '/destinations/new',
  DestinationDetail: '/destinations/ischgl',
  DestinationEdit: '/destinations/ischgl/edit',
  Discounts: '/discounts',
  DiscountCreate: '/discounts/new',
  DiscountDetail: '/discounts/season-2026~wsg-tirol',
  DiscountEdit: '/discounts/season-2026~wsg-tirol/edit',
  Trips: '/trips',
  TripCreate: '/trips/new',
  TripDetail: `/trips/${createSequentialId(4, 0)}`,
  TripEdit: `/trips/${createSequentialId(4, 0)}/edit`,
  Statistics: '/statistics',
  UnusedEntries: '/entries',
  RenewalCheck: '/renewal',
  Season: '/season',
  SeasonCreate: '/season/new',
  SeasonEdit: '/season/season-2026/edit',
  SeasonReview: '/season/season-2025/review',
  SeasonCard: '/season/card',
  Profiles: '/profiles',
  ProfileCreate: '/profiles/new',
  ProfileEdit: `/profiles/${createSequentialId(0, 1)}`,
  Pro: '/pro',
  Settings: '/settings',
  Data: '/settings/data',
  Account: '/settings/account',
  Help: '/help',
  Privacy: '/privacy',
  About: '/about',
};
