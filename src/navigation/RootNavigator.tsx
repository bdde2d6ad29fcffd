import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo } from 'react';
import { useTheme } from 'styled-components/native/core';

import { BackgroundTasks } from '../components/app/BackgroundTasks';
import { useAppSelector } from '../hooks/storeHooks';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { selectHasProfile } from '../store/selectors/profileSelectors';
import { detailRoutes } from './detailRoutes';
import { linking } from './linking';
import type { DetailParamList, RootStackParamList } from './routeTypes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();
const SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
const DETAIL_ROUTE_NAMES = Object.keys(detailRoutes) as (keyof DetailParamList)[];

/** Onboarding ends when a profile exists, whether it was created, synced or imported. */
function MainScreen() {
  return useAppSelector(selectHasProfile) ? <TabNavigator /> : <OnboardingScreen />;
}

function renderDetailScreen<Name extends keyof DetailParamList>(name: Name) {
  return <Stack.Screen key={name} name={name} getComponent={detailRoutes[name].getComponent} />;
}

export function RootNavigator() {
  const { colors, mode } = useTheme();
  const hasProfile = useAppSelector(selectHasProfile);
  const navigationTheme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark: mode === 'dark',
      colors: {
        primary: colors.primaryText,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [colors, mode],
  );
  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Main" component={MainScreen} />
        {DETAIL_ROUTE_NAMES.filter(
          (name) => hasProfile || detailRoutes[name].isAvailableInOnboarding,
        ).map(renderDetailScreen)}
      </Stack.Navigator>
      <BackgroundTasks />
    </NavigationContainer>
  );
}
