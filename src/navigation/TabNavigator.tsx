import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';

import { sizes } from '../config/tokens';
import { TabBarHeightContext } from '../hooks/useBottomInset';
import { HomeScreen } from '../screens/home/HomeScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import { TripListScreen } from '../screens/trips/TripListScreen';
import { FloatingTabBar, TAB_BAR_BOTTOM_MARGIN } from './FloatingTabBar';
import type { TabParamList } from './routeTypes';
import { ExploreNavigator, VisitsNavigator } from './SegmentNavigators';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const [tabBarHeight, setTabBarHeight] = useState<number>(sizes.tabBar);
  return (
    <TabBarHeightContext value={tabBarHeight + TAB_BAR_BOTTOM_MARGIN}>
      <Tab.Navigator
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        tabBar={(props) => <FloatingTabBar {...props} onHeightChange={setTabBarHeight} />}
      >
        <Tab.Screen name="Home" getComponent={() => HomeScreen} />
        <Tab.Screen name="Visits" getComponent={() => VisitsNavigator} />
        <Tab.Screen name="Explore" getComponent={() => ExploreNavigator} />
        <Tab.Screen name="Trips" getComponent={() => TripListScreen} />
        <Tab.Screen name="Statistics" getComponent={() => StatisticsScreen} />
      </Tab.Navigator>
    </TabBarHeightContext>
  );
}
