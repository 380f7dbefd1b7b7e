import { fireEvent, screen } from '@testing-library/react-native';
import { listStoredReadings } from '@/test/readings';
import { advanceTime, renderApp } from '@/test/renderApp';

async function fillEntry() {
  const app = await renderApp('/manual');
  [...'889877'].forEach((value, index) =>
    fireEvent.press(screen.getByLabelText(new RegExp(`Line ${index + 1}: ${value}`))),
  );
  fireEvent.changeText(screen.getByLabelText('Question'), 'How do I pace the move?');
  await advanceTime();
  return app;
}

test('starts with no line chosen', async () => {
  await renderApp('/manual');

  expect(screen.queryAllByRole('radio', { name: /^Line \d/, checked: true })).toHaveLength(0);
});

test('names the hexagrams once all six lines are chosen', async () => {
  await fillEntry();

  expect(screen.getByText('53 Development → 20 Contemplation')).toBeOnTheScreen();
});

test('stores the chosen method and date', async () => {
  const { user, database } = await fillEntry();
  await user.press(screen.getByRole('radio', { name: 'Own coins' }));
  fireEvent(screen.getByLabelText('Date'), 'change', new Date('2026-07-01T12:00:00Z'));

  await user.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime();

  expect(await listStoredReadings(database)).toMatchObject([
    { method: 'manual_coins', createdAt: '2026-07-01T12:00:00.000Z', utcOffsetMinutes: -240, status: 'saved' },
  ]);
});

test('creates one reading for a double tap on Save', async () => {
  const { database } = await fillEntry();

  fireEvent.press(screen.getByText('Save'));
  fireEvent.press(screen.getByText('Save'));
  await advanceTime();

  expect(await listStoredReadings(database)).toHaveLength(1);
});

test('refuses a future time', async () => {
  await fillEntry();

  fireEvent(screen.getByLabelText('Time'), 'change', new Date('2027-01-09T15:01:00Z'));

  expect(screen.getByText('The date and time can’t be in the future.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('restores an unfinished entry after a restart', async () => {
  const { database } = await fillEntry();
  screen.unmount();

  await renderApp('/manual', { database });

  expect(screen.getByText('53 Development → 20 Contemplation')).toBeOnTheScreen();
});

async function enterHexagramNumber(numberText) {
  const app = await renderApp('/manual');
  await app.user.press(screen.getByText('By number'));
  fireEvent.changeText(screen.getByLabelText('Hexagram number'), numberText);
  return app;
}

test('builds the cast from a hexagram number and its changing lines', async () => {
  const { user } = await enterHexagramNumber('2');

  await user.press(screen.getByLabelText('Line 2 is changing'));
  await user.press(screen.getByLabelText('Line 3 is changing'));

  expect(screen.getByText('2 The Receptive → 46 Pushing Upward')).toBeOnTheScreen();
});

test.each(['0', '65', '4.5', 'x'])('refuses the hexagram number %s', async (numberText) => {
  await enterHexagramNumber(numberText);

  expect(screen.getByText('Enter a number from 1 to 64.')).toBeOnTheScreen();
});

test('starts an empty entry on the same date after "Save and add another"', async () => {
  const { user } = await fillEntry();
  fireEvent(screen.getByLabelText('Date'), 'change', new Date('2026-07-01T12:00:00Z'));

  await user.press(screen.getByText('Save and add another'));
  await advanceTime();

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Date')).toHaveProp('value', new Date('2026-07-01T12:00:00Z'));
});
