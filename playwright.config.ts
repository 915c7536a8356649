import {defineConfig} from '@playwright/test';
import {getChromiumLaunchOptions} from './dev/chromium';

const port = process.env.TEST_PORT ?? '5174';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  webServer: {
    command: `npm run dev -- --bundle development --port ${port} --backend-port 0`,
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Podgorica',
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
