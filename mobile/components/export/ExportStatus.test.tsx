import { screen } from '@testing-library/react-native';
import { createFakeFiles } from '@/test/fakeFiles';
import { pressControl } from '@/test/pressControl';
import { buildReading } from '@/test/readings';
import { advanceTime, renderApp } from '@/test/renderApp';

const readings = [
  buildReading({ id: 'move', question: 'How do I pace the move?' }),
  buildReading({ question: 'What about the lease?' }),
];

test.each([
  ['Export CSV', 'sixfold-journal-2027-01-09.csv'],
  ['Export PDF', 'sixfold-journal-2027-01-09.pdf'],
])('%s shares %s once', async (label, name) => {
  const { files } = await renderApp('/', { readings });

  await pressControl('More');
  await pressControl(label, 'menuitem');

  expect(files.sharedFiles).toEqual([{ name, text: expect.stringContaining('What about the lease?') }]);
});

test('a reading’s PDF holds no other reading', async () => {
  const { files } = await renderApp('/reading/move', { readings });

  await pressControl('More');
  await pressControl('Share as PDF', 'menuitem');

  expect(files.sharedFiles).toEqual([
    { name: 'sixfold-reading-2027-01-09.pdf', text: expect.not.stringContaining('lease') },
  ]);
});

test('a reading’s PDF includes the note that was just typed', async () => {
  const { files, user } = await renderApp('/reading/move', { readings });
  await user.paste(screen.getByLabelText('Notes'), 'One box a day.');

  await pressControl('More');
  await pressControl('Share as PDF', 'menuitem');

  expect(files.sharedFiles[0].text).toContain('One box a day.');
});

test('a failed export can be tried again', async () => {
  const files = createFakeFiles();
  files.writeTextFile.mockRejectedValueOnce(new Error('no space left on device'));
  await renderApp('/export/csv', { readings, files });

  await pressControl('Try again');

  expect(screen.getByText('Your CSV is ready')).toBeOnTheScreen();
});

test('says so when the share sheet fails to open', async () => {
  const files = createFakeFiles();
  files.shareFile.mockRejectedValueOnce(new Error('no current view controller'));
  await renderApp('/', { readings, files });

  await pressControl('More');
  await pressControl('Export CSV', 'menuitem');

  expect(screen.getByText('Couldn’t open the share sheet.')).toBeOnTheScreen();
});

describe('while a PDF takes five seconds to print', () => {
  async function startSlowExport() {
    const files = createFakeFiles();
    const file = { uri: 'file:///journal.pdf', name: 'journal.pdf', format: 'pdf' } as const;
    files.printPdf.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5000, file)));
    await renderApp('/', { readings, files });
    await pressControl('More');
    await pressControl('Export PDF', 'menuitem');
    return files;
  }

  test('shows progress', async () => {
    await startSlowExport();

    expect(screen.getByRole('progressbar', { name: 'Preparing your PDF' })).toHaveAccessibilityValue({ now: 60 });
  });

  test('going back keeps the share sheet from opening', async () => {
    const files = await startSlowExport();

    await pressControl('Back');
    await advanceTime(5000);

    expect(files.sharedFiles).toEqual([]);
  });
});
