import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/lib/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  retries: 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 20_000 },
});
