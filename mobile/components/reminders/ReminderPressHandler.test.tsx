import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { askQuestion, tossLines } from '@/test/casting';
import { createFakeNotifier } from '@/test/fakeNotifier';
import { createFakeDialogs } from '@/test/fakeServices';
import { buildReading, listStoredReadings } from '@/test/readings';
import { advanceTime, renderApp } from '@/test/renderApp';

const reading = buildReading();

async function pressReminder(notifier) {
  act(() => notifier.pressReminder());
  await advanceTime();
}

test.each(['/', '/settings', '/manual'])('opens New reading from %s, with no screen left beneath it', async (path) => {
  const { notifier } = await renderApp(path);

  await pressReminder(notifier);

  expect(screen).toHavePathname('/new');
  expect(router.canDismiss()).toBe(false);
});

test('opens New reading when the press starts the app', async () => {
  const notifier = createFakeNotifier();
  notifier.pressReminder();

  await renderApp('/', { notifier });

  expect(screen).toHavePathname('/new');
});

test('keeps a question that is being typed', async () => {
  const { notifier } = await renderApp('/new');
  fireEvent.changeText(screen.getByLabelText('Question'), 'What should I');

  await pressReminder(notifier);

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('What should I');
});

test('keeps a cast in progress', async () => {
  const { notifier } = await renderApp('/new');
  await askQuestion();
  await tossLines(2);

  await pressReminder(notifier);

  expect(screen.getAllByLabelText(/not cast yet/)).toHaveLength(4);
});

test('keeps a sign-in in progress', async () => {
  const { notifier } = await renderApp('/sign-in');

  await pressReminder(notifier);

  expect(screen).toHavePathname('/sign-in');
});

test('stores a note that is being typed before it opens New reading', async () => {
  const { notifier, database } = await renderApp(`/reading/${reading.id}`, { readings: [reading] });
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Ask about the lease');

  await pressReminder(notifier);

  expect(screen).toHavePathname('/new');
  expect(await listStoredReadings(database)).toMatchObject([{ notes: 'Ask about the lease' }]);
});

test('keeps a note on screen when it cannot be stored', async () => {
  const dialogs = createFakeDialogs({ isConfirmed: false });
  const { notifier, database } = await renderApp(`/reading/${reading.id}`, { readings: [reading], dialogs });
  database.setStorageFull(true);
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Ask about the lease');

  await pressReminder(notifier);

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Ask about the lease');
});
