import { DestinationDetailScreen } from '../../screens/destinations/DestinationDetailScreen';
import {
  DestinationCreateScreen,
  DestinationEditScreen,
} from '../../screens/destinations/DestinationFormScreens';
import { DiscountDetailScreen } from '../../screens/discounts/DiscountDetailScreen';
import {
  DiscountCreateScreen,
  DiscountEditScreen,
} from '../../screens/discounts/DiscountFormScreens';
import type { RouteDefinitions } from '../routeTypes';

export type DestinationParamList = {
  DestinationCreate: { name?: string } | undefined;
  DestinationDetail: { destinationId: string };
  DestinationEdit: { destinationId: string };
  DiscountCreate: { seasonId?: string } | undefined;
  DiscountDetail: { bonusId: string };
  DiscountEdit: { bonusId: string };
};

export const destinationRoutes: RouteDefinitions<keyof DestinationParamList> = {
  DestinationCreate: { path: 'destinations/new', getComponent: () => DestinationCreateScreen },
  DestinationDetail: {
    path: 'destinations/:destinationId',
    getComponent: () => DestinationDetailScreen,
  },
  DestinationEdit: {
    path: 'destinations/:destinationId/edit',
    getComponent: () => DestinationEditScreen,
  },
  DiscountCreate: { path: 'discounts/new', getComponent: () => DiscountCreateScreen },
  DiscountDetail: { path: 'discounts/:bonusId', getComponent: () => DiscountDetailScreen },
  DiscountEdit: { path: 'discounts/:bonusId/edit', getComponent: () => DiscountEditScreen },
};
