import { screen } from '@testing-library/react-native';
import { fakeControls } from '@/test/fakeControls';
import { pressControl } from '@/test/pressControl';
import { buildReading } from '@/test/readings';
import { renderApp } from '@/test/renderApp';

/** Renders the Diary with a menu that throws. Resolves to the function that makes the menu render again. */
async function renderFailingDiary() {
  const Menu = jest.fn((): null => {
    throw new Error('Menu failed to render');
  });
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockReturnValue();
  await renderApp('/', { readings: [buildReading({ question: 'What now?' })], controls: { ...fakeControls, Menu } });
  return () => Menu.mockReturnValue(null);
}

test('shows the recovery screen after a rendering error', async () => {
  await renderFailingDiary();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('keeps the recovery screen when the error recurs', async () => {
  await renderFailingDiary();

  await pressControl('Try again');

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('opens the journal on retry once the error has stopped', async () => {
  const stopFailing = await renderFailingDiary();
  stopFailing();

  await pressControl('Try again');

  expect(screen.getByText('What now?')).toBeOnTheScreen();
});

test('returns to the Diary when a linked screen always fails', async () => {
  jest.spyOn(console, 'error').mockReturnValue();
  function DateTimeInput(): never {
    throw new Error('DateTimeInput failed to render');
  }
  await renderApp('/manual', { controls: { ...fakeControls, DateTimeInput } });

  await pressControl('Try again');

  expect(screen.getByText('No readings yet')).toBeOnTheScreen();
});
