import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './journeys/support/browser.js';

export default defineConfig({
  testDir: 'journeys',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 15_000 },
});
