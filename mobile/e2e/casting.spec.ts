import { askQuestion, enterReading, getButton, getTextbox, getVisibleText, tossLines } from './actions';
import { expect, test } from './fixtures';

/** Trigram names by their lines, bottom first; 1 is yang. */
const TRIGRAM_NAMES = {
  '111': 'Heaven',
  '000': 'Earth',
  '100': 'Thunder',
  '010': 'Water',
  '001': 'Mountain',
  '011': 'Wind',
  '101': 'Fire',
  '110': 'Lake',
};

function describeTrigrams(values: number[], yangValues: number[]) {
  const binary = values.map((value) => (yangValues.includes(value) ? '1' : '0')).join('');
  return expect.stringContaining(`${TRIGRAM_NAMES[binary.slice(3)]} over ${TRIGRAM_NAMES[binary.slice(0, 3)]}`);
}

test.beforeEach(({ page }) => page.goto('/'));

test(
  'complete cast: the hexagrams match the tosses, with changing lines flipped',
  { tag: '@acceptance' },
  async ({ page }) => {
    await getButton(page, 'New reading').click();
    await askQuestion(page, 'What does this week ask of me?');

    const values = await tossLines(page);

    await expect(page.getByRole('heading', { name: 'What does this week ask of me?' })).toBeVisible();
    const figures = page.getByRole('img', { name: /^Hexagram/ });
    const expectedLabels = [describeTrigrams(values, [7, 9])];
    if (values.includes(6) || values.includes(9)) expectedLabels.push(describeTrigrams(values, [7, 6]));
    expect(await figures.evaluateAll((elements) => elements.map((element) => element.ariaLabel))).toEqual(
      expectedLabels,
    );
    await expect(figures.first().locator('g:has(> rect)')).toHaveCount(6);
  },
);

test('cast with no changing lines: only the primary hexagram shows', { tag: '@acceptance' }, async ({ page }) => {
  await enterReading(page, { lines: '787878' });

  await expect(page.getByRole('img', { name: /^Hexagram/ })).toHaveAccessibleName(
    'Hexagram 63, After Completion. Water over Fire.',
  );
  await expect(getVisibleText(page, 'no changing lines')).toBeVisible();
});

test('hexagram lookup: all sevens give 1 and all eights give 2', { tag: '@acceptance' }, async ({ page }) => {
  await enterReading(page, { lines: '777777', question: 'All yang?' });
  await expect(page.getByRole('img', { name: 'Hexagram 1, The Creative' })).toBeVisible();

  await getButton(page, 'Back').click();
  await enterReading(page, { lines: '888888', question: 'All yin?' });
  await expect(page.getByRole('img', { name: 'Hexagram 2, The Receptive' })).toBeVisible();
});

test('a question that was typed but not cast survives a restart', async ({ page }) => {
  await getButton(page, 'New reading').click();
  await askQuestion(page, 'What does this week ask of me?');
  await tossLines(page, 1);

  await page.goto('/new');

  await expect(getTextbox(page, 'Question')).toHaveValue('What does this week ask of me?');
});
