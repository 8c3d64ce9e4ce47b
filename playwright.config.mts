import { defineConfig } from '@playwright/test';

// Each of these takes about a minute or more on two cores.
const SLOW_TESTS = ['accessibility.spec.ts', '*Week.spec.ts'];

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/serveApp.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test often waits for a frame or a timer, so three workers keep two cores busy.
  workers: 3,
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 15_000 },
  projects: [
    { name: 'flows', testIgnore: SLOW_TESTS },
    { name: 'slow', testMatch: SLOW_TESTS },
  ],
  use: {
    viewport: { width: 1180, height: 820 },
    // Rasterizes a quarter of the pixels. The viewport keeps its size; 1px borders round up to 2px.
    launchOptions: { args: ['--force-device-scale-factor=0.5'] },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    permissions: [],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
