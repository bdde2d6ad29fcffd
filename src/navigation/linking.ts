import type { LinkingOptions } from '@react-navigation/native';

import { detailRoutes } from './detailRoutes';
import type { RootStackParamList } from './routeTypes';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['gipfelplus://'],
  config: {
    initialRouteName: 'Main',
    screens: {
      Main: {
        screens: {
          Home: '',
          Visits: { screens: { VisitList: 'visits', Memories: 'memories' } },
          Explore: {
            screens: { Destinations: 'destinations', Map: 'map', Discounts: 'discounts' },
          },
          Trips: 'trips',
          Statistics: 'statistics',
        },
      },
      ...Object.fromEntries(Object.entries(detailRoutes).map(([name, { path }]) => [name, path])),
    },
  },
};
