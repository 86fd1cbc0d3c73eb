import { defineConfig } from '@playwright/test';
import { BROWSER, PHONE } from './support/device';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '50%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: BROWSER, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
