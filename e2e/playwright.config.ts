import { defineConfig } from '@playwright/test';

export default defineConfig({
  globalSetup: './support/export-preview.ts',
  outputDir: '../test-results',
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 780 },
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'default', testIgnore: '*.real-data.spec.ts' },
    { name: 'real-data', testMatch: '*.real-data.spec.ts' },
  ],
});
