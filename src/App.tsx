import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState, type ComponentType } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { AppearanceProvider } from './components/app/AppearanceProvider';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { FailureView } from './components/app/FailureView';
import { FeedbackProvider } from './components/ui/FeedbackProvider';
import { useAppSelector } from './hooks/storeHooks';
import { useOpenedStore } from './hooks/useOpenedStore';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/AppServices';
import { selectActiveDesign, selectSettings } from './store/device/settings';

function AppContent() {
  const { mode, language } = useAppSelector(selectSettings);
  const design = useAppSelector(selectActiveDesign);
  const [queryClient] = useState(() => new QueryClient());
  return (
    <QueryClientProvider client={queryClient}>
      <AppearanceProvider design={design} mode={mode} language={language}>
        <FeedbackProvider>
          <RootNavigator />
        </FeedbackProvider>
      </AppearanceProvider>
    </QueryClientProvider>
  );
}

/** The splash screen stays visible while this renders nothing. */
function AppLoader() {
  const [storeState, retryOpening] = useOpenedStore();
  const [areFontsLoaded, fontError] = useFonts({
    Manrope_500Medium,
    Manrope_700Bold,
    Manrope_800ExtraBold,
    ...Ionicons.font,
  });
  if (storeState.status === 'loading' || !(areFontsLoaded || fontError)) return null;
  if (storeState.status !== 'ready')
    return <FailureView cause={storeState.status} onRetry={retryOpening} />;
  return (
    <StoreProvider store={storeState.store}>
      <AppContent />
    </StoreProvider>
  );
}

export function createApp(services: AppServices): ComponentType {
  void preventAutoHideAsync();
  return function App() {
    return (
      <ErrorBoundary crashReporter={services.crashReporter}>
        <ServicesContext value={services}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppLoader />
          </SafeAreaProvider>
        </ServicesContext>
      </ErrorBoundary>
    );
  };
}
