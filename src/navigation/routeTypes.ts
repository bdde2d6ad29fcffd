import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

import type { AccountParamList } from './routes/accountRoutes';
import type { CardParamList } from './routes/cardRoutes';
import type { DestinationParamList } from './routes/destinationRoutes';
import type { HouseholdParamList } from './routes/householdRoutes';
import type { InsightParamList } from './routes/insightRoutes';
import type { SettingsParamList } from './routes/settingsRoutes';
import type { TransferParamList } from './routes/transferRoutes';
import type { TripParamList } from './routes/tripRoutes';
import type { VisitParamList } from './routes/visitRoutes';

export type VisitsTabParamList = { VisitList: undefined; Memories: undefined };
export type ExploreTabParamList = { Destinations: undefined; Map: undefined; Discounts: undefined };

export type TabParamList = {
  Home: undefined;
  Visits: NavigatorScreenParams<VisitsTabParamList> | undefined;
  Explore: NavigatorScreenParams<ExploreTabParamList> | undefined;
  Trips: undefined;
  Statistics: undefined;
};

/** Forms and details, registered once above the tabs. */
export type DetailParamList = AccountParamList &
  CardParamList &
  DestinationParamList &
  HouseholdParamList &
  InsightParamList &
  SettingsParamList &
  TransferParamList &
  TripParamList &
  VisitParamList;

export type RootStackParamList = {
  Main: NavigatorScreenParams<TabParamList> | undefined;
} & DetailParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export type RouteDefinitions<Names extends keyof RootStackParamList> = {
  [Name in Names]: {
    /** Deep link path. Parameters that arrive through a link are unvalidated strings. */
    path: string;
    /** A function, so that the screen's module is evaluated on first use. */
    getComponent: () => ComponentType<RootScreenProps<Name>>;
    isAvailableInOnboarding?: boolean;
  };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
