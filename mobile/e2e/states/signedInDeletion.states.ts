import { expect, openConnectedApp, signIn, test } from '../account';
import { getButton, getVisibleText, openFromSidebar } from '../actions';

test('deleting all data while signed in', async ({ page, captureState }) => {
  await openConnectedApp(page, '/?sample=extremes');
  await signIn(page);
  await openFromSidebar(page, 'Settings');
  await getButton(page, 'Delete all data').click();
  await expect(getVisibleText(page, 'This deletes on every device')).toBeVisible();
  await captureState('delete-all-signed-in', { isFullLength: true });
});
