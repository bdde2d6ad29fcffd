import '../../src/services/cryptoPolyfill';

import { registerRootComponent } from 'expo';

import { createApp } from '../../src/App';
import { createDeviceServices } from '../../src/services/createDeviceServices';
import { createFakeBillingService } from '../fakes/createFakeBillingService';

registerRootComponent(
  createApp({ ...createDeviceServices(), billing: createFakeBillingService() }),
);
