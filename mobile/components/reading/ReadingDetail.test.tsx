import { screen } from '@testing-library/react-native';
import { createFakeDialogs } from '@/test/fakeServices';
import { pressControl } from '@/test/pressControl';
import { buildReading, listStoredReadings } from '@/test/readings';
import { advanceTime, renderApp, setAppState } from '@/test/renderApp';

function renderReading(fields = {}, services = {}) {
  return renderApp('/reading/first', { readings: [buildReading({ id: 'first', ...fields })], ...services });
}

test('shows the text of the changing lines only', async () => {
  await renderReading({ lines: '779878' });

  expect(screen.getByText(/^Line \d · /)).toHaveTextContent('Line 3 · old yang');
  expect(screen.getByText('Waiting in the mud draws the raiders in.')).toBeOnTheScreen();
});

test('shows no resulting hexagram when no line changes', async () => {
  await renderReading({ lines: '787878' });

  expect(screen.getByText(/no changing lines/)).toBeOnTheScreen();
  expect(screen.queryByText('Resulting')).not.toBeOnTheScreen();
});

test.each([
  ['999999', 1],
  ['666666', 1],
  ['777779', 0],
  ['969696', 0],
])('shows, for %s, %s all-lines text', async (lines, expectedCount) => {
  await renderReading({ lines });

  expect(screen.queryAllByText('All six lines')).toHaveLength(expectedCount);
});

test('saves a draft when the user goes back', async () => {
  const { user, database } = await renderReading({ status: 'draft' });

  await user.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime();

  expect(await listStoredReadings(database)).toMatchObject([{ status: 'saved' }]);
});

test('saves a draft when the app goes to the background', async () => {
  const { database } = await renderReading({ status: 'draft' });

  await setAppState('background');

  expect(await listStoredReadings(database)).toMatchObject([{ status: 'saved' }]);
});

test('removes the reading from the Diary when deletion is confirmed', async () => {
  const { user } = await renderReading();

  await user.press(screen.getByRole('button', { name: 'Delete reading' }));

  expect(await screen.findByText('No readings yet')).toBeOnTheScreen();
});

test('keeps the reading when deletion is cancelled', async () => {
  const { user, database } = await renderReading({}, { dialogs: createFakeDialogs({ isConfirmed: false }) });

  await user.press(screen.getByRole('button', { name: 'Delete reading' }));
  await advanceTime();

  expect(await listStoredReadings(database)).toHaveLength(1);
});

test('explains a link to a reading that does not exist', async () => {
  await renderApp('/reading/unknown');

  expect(screen.getByText('This reading isn’t here')).toBeOnTheScreen();
});

test.each([
  [/^Primary: Hexagram 5/, '/hexagram/5'],
  [/^Resulting: Hexagram 60/, '/hexagram/60'],
])('opens, from the figure %s, %s', async (name, expectedPathname) => {
  await renderReading({ lines: '779878' });

  await pressControl(name);

  expect(screen).toHavePathname(expectedPathname);
});

test('shows every changing line beneath the sentence on Zhu Xi’s rule', async () => {
  await renderReading({ lines: '689669' });

  expect(screen.getByText(/^With five lines changing, Zhu Xi’s rule/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Line \d · /)).toHaveLength(5);
});

test('links to the main passage when it is a line of the resulting hexagram', async () => {
  await renderReading({ lines: '689669' });

  await pressControl('Read line 2 of 17 Following');

  expect(screen).toHavePathname('/hexagram/17/line/2');
});

test.each(['988898', '799977', '969696'])('has no link for %s, whose main passage is on screen', async (lines) => {
  await renderReading({ lines });

  expect(screen.queryByText(/^Read line/)).not.toBeOnTheScreen();
});
