import { defineConfig } from '@playwright/test';
import { LAUNCH, PHONE } from './test/support/browser.js';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.local/results',
  // One stand-in takes every test's scripts, and some tests restart the backend.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { ...PHONE, launchOptions: LAUNCH, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
