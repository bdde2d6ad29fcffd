import { AccountScreen } from '../../screens/account/AccountScreen';
import type { RouteDefinitions } from '../routeTypes';

export type AccountParamList = {
  Account: undefined;
};

export const accountRoutes: RouteDefinitions<keyof AccountParamList> = {
  Account: {
    path: 'settings/account',
    getComponent: () => AccountScreen,
    isAvailableInOnboarding: true,
  },
};
