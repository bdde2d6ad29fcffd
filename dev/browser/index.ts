import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createApp } from '../../src/App';
import { applyLaunchParameters } from './launchParameters';
import { createBrowserServices } from './services/createBrowserServices';

async function startApp(): Promise<void> {
  const services = createBrowserServices();
  if (location.search) await applyLaunchParameters(services);
  registerRootComponent(createApp(services));
}

void startApp();
