import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium';

const EXPORT_URL = 'http://127.0.0.1:8090';

/** Set E2E_BASE_URL to test a running dev server instead of the export in `dist/web`. */
const devServerUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // A dev server builds the bundle during the first navigation.
  timeout: devServerUrl ? 240_000 : 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: devServerUrl ?? EXPORT_URL,
    viewport: { width: 360, height: 740 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: devServerUrl ? undefined : { command: 'npm run serve:web', url: EXPORT_URL },
});
