import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { TabParamList } from '../../navigation/routeTypes';

const PRELOADED_TAB_NAMES = ['Visits', 'Statistics'] as const;
/** Leaves the thread free for a tap between two preloads. */
const PRELOAD_INTERVAL_MS = 400;

/** Renders the most used tabs in the background, unless the user has already left Home. */
export function TabPreloader() {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  useEffect(() => {
    const timers = PRELOADED_TAB_NAMES.map((name, index) =>
      setTimeout(
        () => navigation.isFocused() && navigation.preload(name),
        (index + 1) * PRELOAD_INTERVAL_MS,
      ),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation]);
  return null;
}
