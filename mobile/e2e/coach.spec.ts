import { createEmail, enterLatestCode, openConnectedApp, signIn, test } from './account';
import { enterReading, getButton, getTextbox, getVisibleText, openFromSidebar, tossLines } from './actions';
import { expect } from './fixtures';

const QUESTION = 'Should I take the studio lease?';

test('signing in from the coach’s hint keeps the typed question', async ({ page }) => {
  const email = createEmail();
  await openConnectedApp(page, '/new');
  await getTextbox(page, 'Question').fill(QUESTION);

  await page.getByRole('link', { name: 'Sign in to use the coach' }).click();
  await getTextbox(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
  await expect(getTextbox(page, 'Code')).toBeVisible();
  await enterLatestCode(page, email);

  await expect(getButton(page, 'Rephrase')).toBeEnabled();
  await expect(getTextbox(page, 'Question')).toHaveValue(QUESTION);
});

test.describe('signed in', () => {
  test.beforeEach(async ({ page }) => {
    await openConnectedApp(page);
    await signIn(page);
  });

  test(
    'offline coach: its buttons are disabled and casting still completes',
    { tag: '@acceptance' },
    async ({ page, context }) => {
      await openFromSidebar(page, 'New reading');
      await getTextbox(page, 'Question').fill(QUESTION);

      await context.setOffline(true);

      await expect(getButton(page, 'Suggest')).toBeDisabled();
      await expect(getButton(page, 'Rephrase')).toBeDisabled();
      await getButton(page, 'Continue').click();
      await tossLines(page);
      await expect(page.getByRole('heading', { name: QUESTION })).toBeVisible();
    },
  );

  test('the coach rephrases a question and keeps its subject', async ({ page }) => {
    await openFromSidebar(page, 'New reading');
    await getTextbox(page, 'Question').fill(QUESTION);

    await getButton(page, 'Rephrase').click();

    await expect(getButton(page, /take the studio lease/)).toHaveCount(3);
  });

  test('an interpretation stays readable offline', async ({ page, context }) => {
    await openFromSidebar(page, 'Diary');
    await enterReading(page, { lines: '779878', question: QUESTION });
    await getButton(page, /Custom interpretation/).click();
    await expect(page.getByRole('heading', { name: 'Line 3' })).toBeVisible();
    await getButton(page, 'Back').click();

    await context.setOffline(true);
    await getButton(page, /Custom interpretation/).click();

    await expect(getVisibleText(page, /waiting in the mud/)).toBeVisible();
  });

  test('a reading cast from a follow-up question links to its parent', async ({ page }) => {
    await openFromSidebar(page, 'Diary');
    await enterReading(page, { question: QUESTION });
    await getButton(page, 'Follow-up questions').click();

    await getButton(page, /\?$/).first().click();
    await getButton(page, 'Continue').click();
    await tossLines(page);

    await expect(getTextbox(page, 'Notes')).toBeVisible();
    await getButton(page, /Should I take the studio lease/)
      .first()
      .click();
    await expect(page.getByRole('heading', { name: QUESTION, exact: true })).toBeVisible();
  });
});
