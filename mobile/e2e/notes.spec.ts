import { enterReading, getButton, getTextbox, getVisibleText } from './actions';
import { expect, test } from './fixtures';

test('notes autosave: a note is still there after a restart', { tag: '@acceptance' }, async ({ page }) => {
  await page.goto('/');
  await enterReading(page, { question: 'How do I pace the move?' });
  await getTextbox(page, 'Notes').pressSequentially('One box a day.');
  await expect(getVisibleText(page, /^Saved$/)).toBeVisible();

  await page.goto('/');
  await getButton(page, /How do I pace the move/).click();

  await expect(getTextbox(page, 'Notes')).toHaveValue('One box a day.');
});

test('the notes are one tap from the top of a long reading', async ({ page }) => {
  await page.goto('/reading/sample-1?sample=extremes');

  await getButton(page, 'Write').click();

  await expect(getTextbox(page, 'Notes')).toBeInViewport();
  await expect(getTextbox(page, 'Notes')).toBeFocused();
});
