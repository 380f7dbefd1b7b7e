import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '@/test/pressControl';
import { buildReading, listStoredReadings, TEST_NOW } from '@/test/readings';
import { advanceTime, renderApp, setAppState } from '@/test/renderApp';

function renderDueReadings(readingCount: number) {
  const readings = Array.from({ length: readingCount }, () => buildReading({ reviewDate: '2027-01-09' }));
  return renderApp('/', { readings });
}

function getDismissButtons() {
  return screen.queryAllByLabelText(/^Dismiss/);
}

test('clears the review date of a dismissed reading', async () => {
  const { database } = await renderDueReadings(1);

  await pressControl(/^Dismiss/);

  expect(await listStoredReadings(database)).toMatchObject([{ reviewDate: null }]);
  expect(screen.queryByText('Time to look back')).not.toBeOnTheScreen();
});

test('dismisses one reading on a double tap', async () => {
  await renderDueReadings(2);

  fireEvent.press(getDismissButtons()[0]);
  await advanceTime(150);
  fireEvent.press(getDismissButtons()[0]);
  await advanceTime();

  expect(getDismissButtons()).toHaveLength(1);
});

test('says so when a dismissal cannot be saved', async () => {
  const { database } = await renderDueReadings(1);
  database.setStorageFull(true);

  await pressControl(/^Dismiss/);

  expect(screen.getByText('Couldn’t dismiss that reading. Try again.')).toBeOnTheScreen();
});

test('stops showing a reading once it has an outcome', async () => {
  await renderDueReadings(1);
  await pressControl(/How did it unfold/);

  fireEvent.changeText(screen.getByLabelText('How it unfolded'), 'It took a week.');
  await advanceTime(1000);
  await pressControl('Back');

  expect(screen).toHavePathname('/');
  expect(screen.queryByText('Time to look back')).not.toBeOnTheScreen();
});

test('shows a reading that became due while the app was in the background', async () => {
  const clock = { getNow: jest.fn(() => TEST_NOW) };
  await renderApp('/', { clock, readings: [buildReading({ reviewDate: '2027-01-10' })] });

  clock.getNow.mockReturnValue(new Date('2027-01-10T12:00:00Z'));
  await setAppState('active');

  expect(screen.getByText('Time to look back')).toBeOnTheScreen();
});

test('shows two due readings at first', async () => {
  await renderDueReadings(5);

  expect(screen.getByText('2 of 5')).toBeOnTheScreen();
});

test('shows more due readings on request', async () => {
  await renderDueReadings(5);

  await pressControl('Show more');

  expect(getDismissButtons()).toHaveLength(5);
});

test('hides due readings during a search', async () => {
  await renderDueReadings(1);

  fireEvent.changeText(screen.getByLabelText('Search the diary'), 'move');
  await advanceTime();

  expect(screen.queryByText('Time to look back')).not.toBeOnTheScreen();
});
