import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '@/test/pressControl';
import { buildReading } from '@/test/readings';
import { renderApp } from '@/test/renderApp';

/** Chooses Export PDF in a journal of one reading a day, up to 9 January 2027. */
async function startPdfExport(readingCount: number) {
  const readings = Array.from({ length: readingCount }, (_, index) =>
    buildReading({ createdAt: new Date(Date.UTC(2027, 0, 9 - index, 12)).toISOString() }),
  );
  const { files } = await renderApp('/', { readings });
  await pressControl('More');
  await pressControl('Export PDF', 'menuitem');
  return files;
}

test('exports 500 readings without asking for dates', async () => {
  const files = await startPdfExport(500);

  expect(files.sharedFiles).toHaveLength(1);
});

test('offers the oldest 500 of 501 readings', async () => {
  const files = await startPdfExport(501);

  await pressControl('Create PDF');

  expect(files.sharedFiles.map(({ name }) => name)).toEqual(['sixfold-journal-2025-08-27-to-2027-01-08.pdf']);
});

test('exports the readings from the first day to the last, inclusive', async () => {
  const files = await startPdfExport(501);
  fireEvent(screen.getByLabelText('First day'), 'change', new Date(2026, 11, 1));
  fireEvent(screen.getByLabelText('Last day'), 'change', new Date(2026, 11, 31));

  await pressControl('Create PDF');

  expect(files.sharedFiles[0].text.match(/<h2/g)).toHaveLength(31);
});

test('exports a volume with one press', async () => {
  const files = await startPdfExport(503);

  await pressControl(/Volume 2 · 3 readings/);

  expect(files.sharedFiles[0].text.match(/<h2/g)).toHaveLength(3);
});

test('disables Create PDF for a range above the limit', async () => {
  await startPdfExport(501);

  fireEvent(screen.getByLabelText('Last day'), 'change', new Date(2027, 0, 9));

  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
});
