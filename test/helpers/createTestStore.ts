import { seedScenario, type ScenarioOptions } from '../../dev/scenarios/seedScenario';
import type { AppServices } from '../../src/services/AppServices';
import { openAppStore } from '../../src/store/openAppStore';
import { pinClock } from './clock';
import { createTestServices } from './createTestServices';

export interface TestStoreOptions extends Partial<ScenarioOptions> {
  now?: string | number;
  services?: Partial<AppServices>;
}

/** Pins the clock and opens the real store on fakes. Pass the returned `services` again to restart. */
export async function createTestStore({
  now,
  services: overrides,
  scenario,
  ...counts
}: TestStoreOptions = {}) {
  pinClock(now);
  const services = createTestServices(overrides);
  const store = await openAppStore(services);
  if (scenario) await store.dispatch(seedScenario({ scenario, ...counts }));
  return { store, services };
}
