import './src/services/polyfills';

import { registerRootComponent } from 'expo';

import { createApp } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';

registerRootComponent(createApp(createDeviceServices()));
