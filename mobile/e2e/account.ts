// A test that needs the server imports `test` from this file instead of from ./fixtures.
import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { startApiServer, type ApiServer } from '../test/apiServer';
import { getButton, getTextbox, openFromSidebar } from './actions';
import { test as previewTest, expect } from './fixtures';

let apiServer: ApiServer | undefined;

/** Runs the real API and its database for as long as the worker lives. */
export const test = previewTest.extend<{ secondPage: Page }, { apiServer: ApiServer }>({
  apiServer: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provideFixture) => {
      apiServer = await startApiServer();
      await provideFixture(apiServer);
      await apiServer.stopServer();
    },
    { scope: 'worker', auto: true },
  ],

  /** Another device: a browser context with its own storage. */
  async secondPage({ browser }, provideFixture) {
    const context = await browser.newContext();
    await provideFixture(await context.newPage());
    await context.close();
  },
});

export { expect };

function getApiServer() {
  if (!apiServer) throw new Error('apiServer is not running: import test from e2e/account.ts');
  return apiServer;
}

/** A worker's tests share one server, so each uses its own account. */
export function createEmail() {
  return `you.${randomUUID().slice(0, 6)}@example.com`;
}

/** Opens the preview at `path`, connected to the worker's server. */
export async function openConnectedApp(page: Page, path = '/') {
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}apiUrl=${getApiServer().url}`);
}

/** Goes from the Account screen to the code field. */
export async function requestCode(page: Page, email: string) {
  await getButton(page, 'Sign in').click();
  await getTextbox(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
  await expect(getTextbox(page, 'Code')).toBeVisible();
}

export async function enterLatestCode(page: Page, email: string) {
  await getTextbox(page, 'Code').fill(await getApiServer().fetchLatestCode(email));
}

export async function waitForHeading(page: Page, name: string) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export function waitUntilSynced(page: Page) {
  return waitForHeading(page, 'Synced');
}

/** Signs in from any screen that has the sidebar, and ends on Account after the first sync. */
export async function signIn(page: Page, email = createEmail()) {
  await openFromSidebar(page, 'Account');
  await requestCode(page, email);
  await enterLatestCode(page, email);
  await waitUntilSynced(page);
}
