import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '@/test/pressControl';
import { buildReading, listStoredReadings } from '@/test/readings';
import { advanceTime, renderApp } from '@/test/renderApp';

async function openReviewDate(fields = {}) {
  const app = await renderApp('/reading/first', { readings: [buildReading({ id: 'first', ...fields })] });
  await pressControl('Look back on');
  return app;
}

test.each([
  ['In a week', '2027-01-16'],
  ['In a month', '2027-02-09'],
  ['In three months', '2027-04-09'],
  ['On another date', '2027-01-10'],
])('stores "%s" as %s', async (optionName, reviewDate) => {
  const { database } = await openReviewDate();

  await pressControl(optionName, 'radio');

  expect(await listStoredReadings(database)).toMatchObject([{ reviewDate }]);
});

test('stores the local day of a picked date', async () => {
  const { database } = await openReviewDate({ reviewDate: '2027-01-20' });

  fireEvent(screen.getByLabelText('Date to look back'), 'change', new Date(2027, 5, 21, 23, 30));
  await advanceTime();

  expect(await listStoredReadings(database)).toMatchObject([{ reviewDate: '2027-06-21' }]);
});

test('clears the date', async () => {
  const { database } = await openReviewDate({ reviewDate: '2027-01-20' });

  await pressControl('No date', 'radio');

  expect(await listStoredReadings(database)).toMatchObject([{ reviewDate: null }]);
});

test('shows the chosen date on the reading', async () => {
  await openReviewDate();

  await pressControl('In a month', 'radio');
  await pressControl('Done');

  expect(screen.getByRole('button', { name: 'Look back on' })).toHaveTextContent(/Tue 9 Feb/);
});

test('closes one screen on a double tap of Done', async () => {
  await openReviewDate();
  const doneButton = screen.getByRole('button', { name: 'Done' });

  act(() => {
    fireEvent.press(doneButton);
    fireEvent.press(doneButton);
  });
  await advanceTime();

  expect(screen).toHavePathname('/reading/first');
});

test('keeps the date when a note is typed afterwards', async () => {
  const { database } = await openReviewDate();
  await pressControl('In a week', 'radio');
  await pressControl('Done');

  fireEvent.changeText(screen.getByLabelText('Notes'), 'One box a day.');
  await advanceTime(1000);

  expect(await listStoredReadings(database)).toMatchObject([{ reviewDate: '2027-01-16', notes: 'One box a day.' }]);
});

test('keeps the stored choice selected when a save fails', async () => {
  const { database } = await openReviewDate();
  database.setStorageFull(true);

  await pressControl('In a week', 'radio');

  expect(screen.getByText(/^Couldn’t save that date/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'No date' })).toBeChecked();
});

test('explains that a reading with an outcome will not come up', async () => {
  await openReviewDate({ outcome: 'It took a week.' });

  expect(screen.getByText(/already written how this unfolded/)).toBeOnTheScreen();
});
