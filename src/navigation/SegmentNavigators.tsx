import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { IconButton } from '../components/ui/IconButton';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { sizes } from '../config/tokens';
import { useTranslation } from '../hooks/useTranslation';
import { DestinationListScreen } from '../screens/destinations/DestinationListScreen';
import { DiscountListScreen } from '../screens/discounts/DiscountListScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { MemoriesScreen } from '../screens/memories/MemoriesScreen';
import { VisitListScreen } from '../screens/visits/VisitListScreen';
import type { ExploreTabParamList, VisitsTabParamList } from './routeTypes';

type SegmentName = keyof VisitsTabParamList | keyof ExploreTabParamList;

const VisitsSegment = createBottomTabNavigator<VisitsTabParamList>();
const ExploreSegment = createBottomTabNavigator<ExploreTabParamList>();
const SCREEN_OPTIONS: BottomTabNavigationOptions = {
  headerShown: false,
  tabBarPosition: 'top',
  freezeOnBlur: true,
};

function SegmentHeader({
  tabName,
  state,
  navigation,
}: BottomTabBarProps & { tabName: 'Visits' | 'Explore' }) {
  const { t } = useTranslation();
  const title = t(`common.tabs.${tabName}`);
  return (
    <View>
      <ScreenHeader
        isTabRoot
        title={title}
        actions={
          tabName === 'Visits' && (
            <IconButton
              icon="add"
              variant="filled"
              label={t('home.addVisit')}
              onPress={() => navigation.navigate('VisitCreate')}
            />
          )
        }
      />
      <View style={{ paddingHorizontal: sizes.screenMargin }}>
        <SegmentedControl
          label={title}
          value={state.routeNames[state.index] ?? ''}
          options={state.routeNames.map((name) => ({
            value: name,
            label: t(`common.segments.${name as SegmentName}`),
            testID: `segment-${name}`,
          }))}
          onChange={(name) => navigation.navigate(name)}
        />
      </View>
    </View>
  );
}

export function VisitsNavigator() {
  return (
    <VisitsSegment.Navigator
      screenOptions={SCREEN_OPTIONS}
      tabBar={(props) => <SegmentHeader {...props} tabName="Visits" />}
    >
      <VisitsSegment.Screen name="VisitList" getComponent={() => VisitListScreen} />
      <VisitsSegment.Screen name="Memories" getComponent={() => MemoriesScreen} />
    </VisitsSegment.Navigator>
  );
}

export function ExploreNavigator() {
  return (
    <ExploreSegment.Navigator
      screenOptions={SCREEN_OPTIONS}
      tabBar={(props) => <SegmentHeader {...props} tabName="Explore" />}
    >
      <ExploreSegment.Screen name="Destinations" getComponent={() => DestinationListScreen} />
      <ExploreSegment.Screen name="Map" getComponent={() => MapScreen} />
      <ExploreSegment.Screen name="Discounts" getComponent={() => DiscountListScreen} />
    </ExploreSegment.Navigator>
  );
}
