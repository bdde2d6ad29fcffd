import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFonts, useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ComponentType } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { AppearanceProvider } from './components/app/AppearanceProvider';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { FailureView } from './components/app/FailureView';
import { FeedbackProvider } from './components/ui/FeedbackProvider';
import { FONT_ASSETS } from './config/fonts';
import { useAppSelector } from './hooks/storeHooks';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/AppServices';
import { selectActiveDesign, selectSettings } from './store/device/settings';
import { loadStoreState, type StoreState } from './store/loadStoreState';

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

export function createApp(services: AppServices): ComponentType {
  void preventAutoHideAsync();
  // Both loads start before React renders. The one store also outlives a retry after a crash.
  let storeLoad = loadStoreState(services);
  loadFonts(FONT_ASSETS).catch((error: unknown) => services.crashReporter.reportError(error));

  /** The splash screen stays visible while this renders nothing. */
  function AppLoader() {
    const [storeState, setStoreState] = useState<StoreState>();
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    useEffect(() => {
      if (!storeState) void storeLoad.then(setStoreState);
    }, [storeState]);

    function retryLoading() {
      storeLoad = loadStoreState(services);
      setStoreState(undefined);
    }

    if (!storeState || !(areFontsLoaded || fontError)) return null;
    if (storeState.status !== 'ready')
      return <FailureView cause={storeState.status} onRetry={retryLoading} />;
    return (
      <StoreProvider store={storeState.store}>
        <AppContent />
      </StoreProvider>
    );
  }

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
