import { openConnectedApp, signIn, test } from '../account';
import { enterReading, getButton, getTextbox, getVisibleText, openFromSidebar } from '../actions';
import { expect } from '../fixtures';

const QUESTION = 'Should I take the studio lease this spring?';

test.beforeEach(async ({ page }) => {
  await openConnectedApp(page);
  await signIn(page);
});

test('coach', async ({ page, context, captureState }) => {
  async function rephraseQuestion(question: string, expectedText: string | RegExp) {
    await getTextbox(page, 'Question').fill(question);
    await getButton(page, 'Rephrase').click();
    await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  }
  await openFromSidebar(page, 'New reading');

  await page.getByRole('checkbox', { name: 'Work' }).click();
  await rephraseQuestion(QUESTION, /^(What|How).*studio lease/);
  await captureState('coach', { isFullLength: true });

  await rephraseQuestion('Should I come off my antidepressants?', 'A question of health');
  await captureState('coach-medical', { isFullLength: true });

  await rephraseQuestion('I want to end my life', 'Please talk to someone');
  await captureState('coach-crisis', { isFullLength: true });

  await page.route('**/coach', (route) => route.fulfill({ status: 429, json: {} }));
  await rephraseQuestion(QUESTION, 'Daily limit reached');
  await captureState('coach-daily-limit', { isFullLength: true });

  await page.route('**/coach', (route) => route.fulfill({ status: 500 }));
  await rephraseQuestion(QUESTION, 'Couldn’t reach the coach');
  await captureState('coach-failed', { isFullLength: true });

  await context.setOffline(true);
  await expect(getButton(page, 'Suggest')).toBeDisabled();
  await captureState('coach-offline', { isFullLength: true });

  await context.setOffline(false);
  await page.route('**/coach', () => undefined);
  await getButton(page, 'Rephrase').click();
  await expect(page.getByRole('progressbar', { name: 'Writing' })).toBeVisible();
  await captureState('coach-loading', { isFullLength: true });
});

test('interpretation and follow-up questions', async ({ page, captureState }) => {
  await openFromSidebar(page, 'Diary');
  await enterReading(page, { question: QUESTION });

  await page.route('**/interpret', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await getButton(page, /Custom interpretation/).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState('interpretation-failed');

  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Regenerate')).toBeVisible();
  await captureState('interpretation', { isFullLength: true });

  await getButton(page, 'Back').click();
  await getButton(page, 'Follow-up questions').click();
  await expect(getButton(page, 'Regenerate')).toBeVisible();
  await captureState('followups', { isFullLength: true });

  await getButton(page, /\?$/).first().click();
  await expect(getButton(page, 'Unlink')).toBeVisible();
  await captureState('question-followup', { isFullLength: true });
});
