import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { createApp } from '../../src/App';
import { applyLaunchParameters } from './launchParameters';
import { createBrowserServices } from './services/createBrowserServices';

// Hides inactive screens as on a phone, where this is the default.
enableScreens();

async function startApp(): Promise<void> {
  const services = createBrowserServices();
  if (location.search) await applyLaunchParameters(services);
  registerRootComponent(createApp(services));
}

void startApp();
