import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { getButton, getTextbox, openFromSidebar } from './actions';
import { API_URL } from './options';

/** Tests share one server, so each uses its own account. */
export function createEmail() {
  return `you.${randomUUID().slice(0, 6)}@example.com`;
}

/** Opens the preview at `path`, connected to the tests' server. */
export async function openConnectedApp(page: Page, path = '/') {
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}apiUrl=${API_URL}`);
}

export async function fetchLatestCode(email: string): Promise<string> {
  const response = await fetch(`${API_URL}/dev/mailbox?${new URLSearchParams({ email })}`);
  return (await response.json()).code;
}

/** Goes from the Account screen to the code field. */
export async function requestCode(page: Page, email: string) {
  await getButton(page, 'Sign in').click();
  await getTextbox(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
  await expect(getTextbox(page, 'Code')).toBeVisible();
}

export async function waitUntilSynced(page: Page) {
  await expect(page.getByRole('heading', { name: 'Synced', exact: true })).toBeVisible();
}

/** Signs in from any screen that has the sidebar, and ends on Account after the first sync. */
export async function signIn(page: Page, email = createEmail()) {
  await openFromSidebar(page, 'Account');
  await requestCode(page, email);
  await getTextbox(page, 'Code').fill(await fetchLatestCode(email));
  await waitUntilSynced(page);
}
