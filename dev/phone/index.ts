import '../../src/services/polyfills';

import { registerRootComponent } from 'expo';

import { createApp } from '../../src/App';
import { createDeviceServices } from '../../src/services/createDeviceServices';
import { createFakeBillingService } from '../fakes/createFakeBillingService';
import { createPhoneFirebase } from './createPhoneFirebase';

registerRootComponent(
  createApp({
    ...createDeviceServices(),
    billing: createFakeBillingService(),
    connectFirebase: createPhoneFirebase(),
  }),
);
