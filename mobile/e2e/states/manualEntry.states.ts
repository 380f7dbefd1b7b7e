import { chooseLines, getButton, getTextbox } from '../actions';
import { expect, test } from '../fixtures';

test('manual entry', async ({ page, captureState }) => {
  await page.goto('/manual');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await captureState('manual-entry-empty');

  await chooseLines(page, '889877');
  await getTextbox(page, 'Question').fill('How do I pace the move?');
  await captureState('manual-entry', { isFullLength: true });
});
