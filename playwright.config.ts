import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: require.resolve('./test/e2e/support/globalSetup.ts'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    // Workers read this file again, after the global set-up has set it.
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
});
