import { getButton, setPreviewOption } from '../actions';
import { expect, test } from '../fixtures';
import { enableLock, getLockSwitch, leaveAndReturn } from '../practiceActions';

test('lock', async ({ page, captureState }) => {
  await page.goto('/settings?passcode=none');
  await expect(getLockSwitch(page)).toBeDisabled();
  await captureState('settings-no-passcode', { isFullLength: true });

  await setPreviewOption(page, 'passcode', 'set');
  await leaveAndReturn(page);
  await enableLock(page);
  await captureState('settings-lock-on', { isFullLength: true });

  await leaveAndReturn(page);
  await getButton(page, 'Cancel').click();
  await captureState('locked');
});
