import { DataScreen } from '../../screens/transfer/DataScreen';
import type { RouteDefinitions } from '../routeTypes';

export type TransferParamList = {
  Data: undefined;
};

export const transferRoutes: RouteDefinitions<keyof TransferParamList> = {
  Data: { path: 'settings/data', getComponent: () => DataScreen, isAvailableInOnboarding: true },
};
