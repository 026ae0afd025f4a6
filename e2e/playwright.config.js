import {defineConfig} from '@playwright/test';
import {launchOptions} from '../tools/setup/chromium.js';
import {SIZES} from './support/sizes.js';

export default defineConfig({
  globalSetup: './support/startPreview.js',
  outputDir: `../out/e2e/${(process.env.E2E_RUN ??= String(process.pid))}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 10_000},
  reporter: 'list',
  use: {launchOptions: launchOptions(), viewport: SIZES.phone, actionTimeout: 12_000},
});
