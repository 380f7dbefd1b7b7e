import { askQuestion, getButton, getVisibleText, openFromSidebar } from './actions';
import { expect, test } from './fixtures';
import { castLines, getRadio, selectCastMethod } from './practiceActions';

test('yarrow odds chosen in Settings cast a reading with stalks', async ({ page }) => {
  await page.goto('/settings');
  await getButton(page, /^Cast with/).click();
  await getRadio(page, 'Yarrow odds').click();
  await getButton(page, 'Back').click();
  await openFromSidebar(page, 'New reading');
  await askQuestion(page, 'What does this week ask of me?');

  await castLines(page, 'Divide the stalks', 5);
  await getButton(page, 'Divide the stalks').click();

  await expect(page.getByRole('heading', { name: 'What does this week ask of me?' })).toBeVisible();
  await expect(getVisibleText(page, 'Yarrow odds')).toBeVisible();
});

for (const methodLabel of ['Three coins', 'Yarrow odds']) {
  test(`${methodLabel}: the Cast screen fits 320 × 568 with a long question`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await selectCastMethod(page, methodLabel);

    await askQuestion(page, 'What does this week ask of me? '.repeat(16));

    await expect(page.getByText('The six lines build from the bottom up')).toBeInViewport({ ratio: 1 });
    const scrollableCount = await page
      .locator('div:has([aria-label^="Line 1:"])')
      .evaluateAll((ancestors) => ancestors.filter((element) => element.scrollHeight > element.clientHeight).length);
    expect(scrollableCount).toBe(0);
  });
}
