import { defineConfig } from '@playwright/test';
import { BROWSER, PHONE } from './support/device';

// Chromium can freeze a page that is scrolled to a part which it is still drawing ahead, in the background: the frame
// then waits for a worker that nothing wakes. A test scrolls within that moment, so nothing is drawn ahead.
const launchOptions = { ...BROWSER, args: [...BROWSER.args, '--disable-best-effort-tasks'] };

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '50%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
