import { fireEvent, screen } from '@testing-library/react-native';
import * as figureGeometry from '@/domain/figureGeometry';
import { createFakeDialogs } from '@/test/fakeServices';
import { buildReading, listStoredReadings } from '@/test/readings';
import { advanceTime, renderApp, setAppState } from '@/test/renderApp';

function renderReading() {
  return renderApp('/reading/first', {
    readings: [buildReading({ id: 'first', notes: 'Earlier' })],
    dialogs: createFakeDialogs({ isConfirmed: false }),
  });
}

async function typeWithStorageFull() {
  const app = await renderReading();
  app.database.setStorageFull(true);
  fireEvent.changeText(screen.getByLabelText('Notes'), 'One box a day.');
  await advanceTime();
  return app;
}

test('stores a note typed just before going back', async () => {
  const { database } = await renderReading();

  fireEvent.changeText(screen.getByLabelText('Notes'), 'One box a day.');
  fireEvent.press(screen.getByLabelText('Back'));
  await advanceTime();

  expect(screen).toHavePathname('/');
  expect(await listStoredReadings(database)).toMatchObject([{ notes: 'One box a day.' }]);
});

test('stores an outcome typed just before the app goes to the background', async () => {
  const { database } = await renderReading();

  fireEvent.changeText(screen.getByLabelText('How it unfolded'), 'It went well.');
  await setAppState('background');

  expect(await listStoredReadings(database)).toMatchObject([{ outcome: 'It went well.' }]);
});

test('keeps the text in the field, with an error, when the write fails', async () => {
  await typeWithStorageFull();

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('One box a day.');
  expect(screen.getByText('Couldn’t save your latest words')).toBeOnTheScreen();
});

test('stores the text on Retry', async () => {
  const { user, database } = await typeWithStorageFull();
  database.setStorageFull(false);

  await user.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime();

  expect(await listStoredReadings(database)).toMatchObject([{ notes: 'One box a day.' }]);
});

test('asks before leaving text that could not be stored', async () => {
  const { user, dialogs } = await typeWithStorageFull();

  await user.press(screen.getByLabelText('Back'));
  await advanceTime();

  expect(dialogs.requestConfirmation).toHaveBeenCalledWith(expect.objectContaining({ title: 'Leave without saving?' }));
  expect(screen).toHavePathname('/reading/first');
});

test('refuses a change past the length limit and keeps the earlier text', async () => {
  await renderReading();

  fireEvent.changeText(screen.getByLabelText('Notes'), 'a'.repeat(100_001));

  expect(screen.getByText(/up to 100,000 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Earlier');
});

test('lets a long note grow inside a scroll view that follows the cursor', async () => {
  await renderReading();

  const keyboardAwareView = screen.UNSAFE_getByProps({ bottomOffset: 32 });

  expect(keyboardAwareView.findByProps({ 'aria-label': 'Notes', multiline: true }).props.scrollEnabled).toBe(false);
});

test('draws no figure again, here or in the Diary, while a note is typed', async () => {
  await renderReading();
  await advanceTime(1000);
  const getLineBars = jest.spyOn(figureGeometry, 'getLineBars');

  fireEvent.changeText(screen.getByLabelText('Notes'), 'One box a day.');
  await advanceTime(1000);

  expect(getLineBars).not.toHaveBeenCalled();
});
