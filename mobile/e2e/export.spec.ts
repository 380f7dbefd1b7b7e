import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { enterReading, getButton, getTextbox, getVisibleText, openFromSidebar, selectMenuItem } from './actions';
import { deleteAllData, downloadText, exportBackup, mergeBackup } from './fileActions';
import { expect, test } from './fixtures';

async function returnToDiary(page: Page) {
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Diary' })).toBeVisible();
}

async function enterTwoReadings(page: Page, notes = 'Über 乾, "yes"\nOne box a day.') {
  await page.goto('/');
  await enterReading(page, { lines: '797767', question: 'How do I pace the move?', date: '2025-03-01' });
  await getTextbox(page, 'Notes').fill(notes);
  await returnToDiary(page);
  await enterReading(page, { lines: '787878', question: 'What is finished?', date: '2025-03-02' });
  await returnToDiary(page);
}

/** Opens the document that Export PDF prints, in a page of its own. */
async function openPdfDocument(page: Page) {
  await selectMenuItem(page, 'Export PDF');
  const documentUrl = await page.locator('iframe[name=print]').getAttribute('src');
  const documentPage = await page.context().newPage();
  await documentPage.goto(documentUrl!);
  await documentPage.evaluate(() => document.fonts.ready);
  return documentPage;
}

async function printPdf(documentPage: Page) {
  return (await documentPage.pdf({ format: 'A4' })).toString('latin1');
}

test('fresh install: the Diary is empty and both exports are disabled', { tag: '@acceptance' }, async ({ page }) => {
  await page.goto('/');
  await expect(getVisibleText(page, 'No readings yet')).toBeVisible();

  await getButton(page, 'More').click();

  await expect(page.getByRole('menuitem', { name: 'Export PDF' })).toBeDisabled();
  await expect(page.getByRole('menuitem', { name: 'Export CSV' })).toBeDisabled();
});

test('CSV export: the file has a header and a row for each reading', { tag: '@acceptance' }, async ({ page }) => {
  await enterTwoReadings(page);

  const csv = await downloadText(page, () => selectMenuItem(page, 'Export CSV'));

  expect(parse(csv, { bom: true })).toEqual([
    ['date', 'question', 'method', 'lines', 'primary', 'resulting', 'changing', 'notes', 'outcome'],
    [
      expect.stringMatching(/^2025-03-01 \d\d:\d\d$/),
      'How do I pace the move?',
      'Yarrow stalks',
      '7 9 7 7 6 7',
      '14',
      '13',
      '2 5',
      'Über 乾, "yes"\nOne box a day.',
      '',
    ],
    [
      expect.stringMatching(/^2025-03-02 \d\d:\d\d$/),
      'What is finished?',
      'Yarrow stalks',
      '7 8 7 8 7 8',
      '63',
      '',
      '',
      '',
      '',
    ],
  ]);
});

test('export and restore: all readings return after Delete all data', { tag: '@acceptance' }, async ({ page }) => {
  await enterTwoReadings(page);
  await openFromSidebar(page, 'Settings');
  const backupText = await exportBackup(page);
  await deleteAllData(page);

  await openFromSidebar(page, 'Settings');
  await mergeBackup(page, backupText);

  await expect(getButton(page, /What is finished/)).toBeVisible();
  await getButton(page, /How do I pace the move/).click();
  await expect(getTextbox(page, 'Notes')).toHaveValue('Über 乾, "yes"\nOne box a day.');
});

test('the PDF prints a long note literally, and adds no blank page', async ({ page }) => {
  const notes = `<b>&${'x'.repeat(300)} ${'One box a day. '.repeat(313)}`;
  await enterTwoReadings(page, notes + '\n'.repeat(100));

  const documentPage = await openPdfDocument(page);

  await expect(documentPage.locator('.prose')).toHaveText(notes);
  // The title page, three pages for the long reading and one for the short one.
  expect((await printPdf(documentPage)).match(/\/Type \/Page\b/g)).toHaveLength(5);
});

test('the PDF allows no page break inside a pair of figures', async ({ page }) => {
  await enterTwoReadings(page);

  const documentPage = await openPdfDocument(page);

  await expect(documentPage.locator(':has(> figure)').first()).toHaveCSS('break-inside', 'avoid');
});

test('the PDF takes every glyph from the app’s own typefaces', async ({ page }) => {
  await page.goto('/?sample=1');

  const pdf = await printPdf(await openPdfDocument(page));

  const fontNames = [...pdf.matchAll(/\/FontName \/\w+\+(\S+)/g)].map((match) => match[1]);
  expect(new Set(fontNames)).toEqual(
    new Set(['SourceSerif4-Regular', 'SourceSerif4-It', 'SourceSerif4-Semibold', 'SixfoldKai-Regular']),
  );
});
