import { defineConfig } from '@playwright/test';

import { type DeviceOptions, PHONE } from './e2e/support/devices';
import { findChromium } from './scripts/find-chromium';

const HOST = '127.0.0.1';
const PORT = 4319;
const BASE_URL = `http://${HOST}:${PORT}`;

export default defineConfig<DeviceOptions>({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    baseURL: BASE_URL,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'samples', testMatch: 'samples.setup.ts' },
    { name: 'e2e', testIgnore: 'e2e/screenshots/**', dependencies: ['samples'] },
    { name: 'screenshots', testDir: 'e2e/screenshots', dependencies: ['samples'] },
  ],
  webServer: {
    command: `npx sirv dev/dist --single --quiet --host ${HOST} --port ${PORT}`,
    url: BASE_URL,
  },
});
