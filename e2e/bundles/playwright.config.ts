import { defineConfig } from '@playwright/test';

// Playwright is only the runner here: no browser starts.
export default defineConfig({ testMatch: '*.check.ts', fullyParallel: true, timeout: 180_000, reporter: 'list' });
