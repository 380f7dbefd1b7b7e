import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { tossLines } from '@/test/casting';
import { createFakeDialogs, createFakeRandomSource } from '@/test/fakeServices';
import { listStoredReadings } from '@/test/readings';
import { advanceTime, renderApp } from '@/test/renderApp';

/** Random bytes that toss 7, 7, 9, 8, 7, 8. */
const WAITING_BYTES = [0b001, 0b001, 0b111, 0b011, 0b001, 0b011];

async function startCast(overrides = {}) {
  const app = await renderApp('/new', { randomSource: createFakeRandomSource(WAITING_BYTES), ...overrides });
  fireEvent.changeText(screen.getByLabelText('Question'), 'What now?');
  await app.user.press(screen.getByRole('checkbox', { name: 'Work' }));
  await app.user.press(screen.getByRole('button', { name: 'Continue' }));
  return app;
}

test('adds one line for a double tap on Toss', async () => {
  await startCast();

  fireEvent.press(screen.getByText('Toss'));
  await tossLines(1);

  expect(screen.getAllByLabelText(/not cast yet/)).toHaveLength(5);
});

test('plays a haptic as each coin lands', async () => {
  const { haptics } = await startCast();

  await tossLines(1);

  expect(haptics.playImpact).toHaveBeenCalledTimes(3);
});

test('stores a draft after the sixth toss', async () => {
  const { database } = await startCast();

  await tossLines(6);

  expect(await listStoredReadings(database)).toMatchObject([
    { question: 'What now?', topic: 'work', method: 'app_coins', lines: [7, 7, 9, 8, 7, 8], status: 'draft' },
  ]);
});

test('returns to the Diary from the finished reading', async () => {
  const { user } = await startCast();
  await tossLines(6);
  await advanceTime(1100);
  expect(screen.getByRole('heading', { name: '5 Waiting' })).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime();

  expect(screen).toHavePathname('/');
});

test('keeps the lines for a retry when the save fails', async () => {
  const { user, database } = await startCast();
  database.setStorageFull(true);
  await tossLines(6);
  database.setStorageFull(false);

  await user.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime();

  expect(await listStoredReadings(database)).toMatchObject([{ lines: [7, 7, 9, 8, 7, 8] }]);
});

test.each([
  ['the header button', () => fireEvent.press(screen.getByRole('button', { name: 'Back' }))],
  ['the system back action', () => act(() => router.back())],
  ['the pop action of a swipe', () => act(() => router.dismiss())],
])('stays on the cast when the user declines to discard it after %s', async (_name, navigateBack) => {
  const { dialogs } = await startCast({ dialogs: createFakeDialogs({ isConfirmed: false }) });
  await tossLines(1);

  navigateBack();
  await advanceTime();

  expect(dialogs.requestConfirmation).toHaveBeenCalledWith(expect.objectContaining({ title: 'Discard this cast?' }));
  expect(screen).toHavePathname('/cast');
});

test('keeps the question when the cast is discarded', async () => {
  const { user } = await startCast();
  await tossLines(1);

  await user.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime();

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('What now?');
});
