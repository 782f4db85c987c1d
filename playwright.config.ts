import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/chromium';

const PORT = 5199;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: getChromiumOptions(),
    actionTimeout: 30_000,
    viewport: { width: 1360, height: 900 },
    locale: 'en-GB',
    timezoneId: 'Europe/Oslo',
  },
  projects: [
    { name: 'flows', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts' },
  ],
  webServer: {
    // Without --force, a stale dependency cache reloads the page during the first tests.
    command: `npm run dev -- --port ${PORT} --strictPort --force`,
    url: `http://127.0.0.1:${PORT}`,
  },
});
