import { defineConfig } from '@playwright/test';
import { originOf } from './dev/ports';
import { currentPorts } from './dev/stack/environment';
import { chromiumOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/e2e-results',
  fullyParallel: true,
  workers: 2,
  // A test that passes only the second time is listed as flaky.
  retries: 1,
  timeout: 240_000,
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    baseURL: originOf(currentPorts().web),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
