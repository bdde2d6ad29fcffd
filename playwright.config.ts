import { defineConfig } from '@playwright/test';

import { browserConfig } from './scripts/browserConfig';

export default defineConfig({
  ...browserConfig,
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { ...browserConfig.use, actionTimeout: 20_000 },
  reporter: 'list',
});
