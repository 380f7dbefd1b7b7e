import type { Page, Route } from '@playwright/test';
import {
  createEmail,
  enterLatestCode,
  expect,
  openConnectedApp,
  requestCode,
  signIn,
  test,
  waitForHeading,
} from '../account';
import { enterReading, getButton, getTextbox, getVisibleText, openFromSidebar, setPreviewOption } from '../actions';

async function enterWrongCode(page: Page) {
  await getTextbox(page, 'Code').fill('');
  const response = page.waitForResponse('**/auth/verify');
  await getTextbox(page, 'Code').fill('482917');
  await response;
}

function respondWithProxyError(route: Route) {
  return route.fulfill({ status: 502, contentType: 'text/html', body: '<h1>Bad Gateway</h1>' });
}

test('account without a server', async ({ page, captureState }) => {
  await page.goto('/account?apiUrl=');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureState('account-no-server');
});

test('signing in', async ({ page, captureState }) => {
  await openConnectedApp(page, '/account');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureState('account-signed-out', { isFullLength: true });

  await getButton(page, 'Sign in').click();
  await expect(getTextbox(page, 'Email')).toBeFocused();
  await captureState('sign-in-email');

  await page.route('**/auth/request-code', (route) => route.abort(), { times: 1 });
  await getTextbox(page, 'Email').fill(createEmail());
  await getButton(page, 'Send code').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState('sign-in-unreachable', { isFullLength: true });

  await getButton(page, 'Try again').click();
  await getTextbox(page, 'Code').fill('482');
  await captureState('sign-in-code', { isFullLength: true });

  await enterWrongCode(page);
  await expect(getVisibleText(page, 'That code is wrong or has expired.')).toBeVisible();
  await captureState('sign-in-wrong-code', { isFullLength: true });

  for (let attempt = 2; attempt <= 6; attempt += 1) await enterWrongCode(page);
  await expect(getVisibleText(page, 'Too many attempts')).toBeVisible();
  await captureState('sign-in-too-many-attempts', { isFullLength: true });
});

test('synced, offline and signing out', async ({ page, captureState }) => {
  await openConnectedApp(page);
  await signIn(page);
  await captureState('account-synced', { isFullLength: true });

  await getButton(page, 'Menu').click();
  await page.getByRole('link', { name: 'Diary' }).hover();
  await captureState('sidebar-synced', { isFullLength: true });

  await page.getByRole('link', { name: 'Diary' }).click();
  await page.context().setOffline(true);
  await enterReading(page);
  await getButton(page, 'Back').click();
  await openFromSidebar(page, 'Account');
  await expect(getVisibleText(page, '1 change is safe on this phone.')).toBeVisible();
  await captureState('account-offline', { isFullLength: true });

  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Keep journal')).toBeVisible();
  await captureState('sign-out', { isFullLength: true });

  await getButton(page, 'Clear journal').click();
  await expect(getButton(page, 'Clear anyway')).toBeVisible();
  await captureState('sign-out-unsynced', { isFullLength: true });
});

test('sync progress and faults', async ({ page, captureState }) => {
  const email = createEmail();
  await openConnectedApp(page);
  await enterReading(page);
  await getButton(page, 'Back').click();
  await openFromSidebar(page, 'Account');
  await page.route('**/sync/push', (route) => route.fulfill({ status: 413, body: 'Content Too Large' }));
  await requestCode(page, email);
  await enterLatestCode(page, email);
  await waitForHeading(page, '1 reading couldn’t sync');
  await captureState('account-rejected', { isFullLength: true });

  await setPreviewOption(page, 'storage', 'full');
  await getButton(page, 'Sync now').click();
  await waitForHeading(page, 'Sync is paused');
  await captureState('account-storage-full');

  await page.unroute('**/sync/push');
  const heldPull = new Promise<Route>((resolve) => void page.route('**/sync/pull*', resolve));
  await setPreviewOption(page, 'storage', '');
  await getButton(page, 'Sync now').click();
  await expect(getVisibleText(page, 'Sent 1 of 1 change.')).toBeVisible();
  await captureState('account-syncing');

  await page.route('**/sync/pull*', respondWithProxyError);
  await respondWithProxyError(await heldPull);
  await expect(getVisibleText(page, 'The server is having trouble.')).toBeVisible();
  await captureState('account-server-error');

  await page.route('**/sync/pull*', (route) => route.fulfill({ status: 401, json: { code: 'invalid_token' } }));
  await expect(getVisibleText(page, 'Your sign-in has expired')).toBeVisible();
  await captureState('account-expired');
});

test('deleting the account', async ({ page, captureState }) => {
  await openConnectedApp(page);
  await signIn(page);
  await getButton(page, 'Delete account').click();
  await expect(getButton(page, 'Download cloud copy')).toBeEnabled();
  await captureState('delete-account', { isFullLength: true });

  await page.context().setOffline(true);
  await expect(getButton(page, 'Download cloud copy')).toBeDisabled();
  await captureState('delete-account-offline');

  await page.context().setOffline(false);
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete').click();
  await waitForHeading(page, 'Account deleted');
  await captureState('account-deleted');
});
