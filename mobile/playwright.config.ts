import { defineConfig } from '@playwright/test';
import type { PreviewOptions } from './e2e/options';
import { PREVIEW_PORT } from './e2e/options';
import { findChromium } from './scripts/findChromium';

const STATE_FILES = '**/*.states.ts';

export default defineConfig<PreviewOptions>({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: '**/*.spec.ts' },
    { name: 'axe-light', testMatch: STATE_FILES },
    { name: 'axe-dark', testMatch: STATE_FILES, use: { colorScheme: 'dark' } },
    { name: 'screenshots-light', testMatch: STATE_FILES, use: { screenshotVariant: 'light', deviceScaleFactor: 2 } },
    {
      name: 'screenshots-dark',
      testMatch: STATE_FILES,
      use: { screenshotVariant: 'dark', deviceScaleFactor: 2, colorScheme: 'dark' },
    },
    { name: 'screenshots-large-text', testMatch: STATE_FILES, use: { screenshotVariant: 'large-text', fontScale: 2 } },
    {
      name: 'screenshots-narrow',
      testMatch: STATE_FILES,
      use: { screenshotVariant: 'narrow', viewport: { width: 320, height: 568 } },
    },
    {
      name: 'screenshots-narrow-large-text',
      testMatch: STATE_FILES,
      use: { screenshotVariant: 'narrow-large-text', fontScale: 2, viewport: { width: 320, height: 568 } },
    },
  ],
  webServer: [{ command: `sirv dev/dist --single --quiet --port ${PREVIEW_PORT}`, port: PREVIEW_PORT }],
});
