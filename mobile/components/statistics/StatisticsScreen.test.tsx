import { screen } from '@testing-library/react-native';
import { buildReading, TEST_NOW } from '@/test/readings';
import { renderApp, setAppState } from '@/test/renderApp';
import { createTestDatabase } from '@/test/sqlJsExecutor';

const THREE_READINGS = [
  buildReading({ createdAt: '2027-01-06T13:12:00.000Z', topic: 'work', outcome: 'It went well.' }),
  buildReading({ createdAt: '2027-01-02T13:40:00.000Z' }),
  buildReading({ createdAt: '2025-10-05T02:00:00.000Z', lines: '877878' }),
];

test('shows the totals without charts below three readings', async () => {
  await renderApp('/statistics', { readings: THREE_READINGS.slice(0, 2) });

  expect(screen.getByLabelText('Total readings: 2')).toBeOnTheScreen();
  expect(screen.getByText('Log a few readings to see patterns')).toBeOnTheScreen();
  expect(screen.queryByText('Readings by month')).not.toBeOnTheScreen();
});

test.each([
  ['2027-01-09T13:12:00.000Z', 'Last reading: Today 9 Jan'],
  ['2027-01-08T13:12:00.000Z', 'Last reading: 1 day ago, 8 Jan'],
  ['2026-12-22T13:12:00.000Z', 'Last reading: 18 days ago, 22 Dec 2026'],
])('shows a last reading at %s as "%s"', async (createdAt, expectedLabel) => {
  await renderApp('/statistics', { readings: [buildReading({ createdAt })] });

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  ['month', /December: 0 readings\. January: 2 readings\.$/],
  ['line position', /Line 4: 0 readings\. Line 3: 2 readings\./],
  ['weekday', /Friday: 0 readings\. Saturday: 2 readings\./],
  ['hour', '8:00 to 9:00: 2 readings. 21:00 to 22:00: 1 reading.'],
  ['calendar', '2 readings on 2 and 6 January 2027'],
  ['topic', /^Work: 1 reading\..* No topic: 2 readings\.$/],
  ['outcome', '33% of readings have an outcome note'],
])('the %s chart has a text equivalent', async (_chartName, expectedLabel) => {
  await renderApp('/statistics', { readings: THREE_READINGS });

  expect(screen.getByRole('img', { name: expectedLabel })).toBeOnTheScreen();
});

test.each([
  ['5 Waiting: 2 readings', '/hexagram/5'],
  ['Hexagram 24, Return: 0 readings', '/hexagram/24'],
])('pressing "%s" opens %s', async (label, expectedPath) => {
  const { user } = await renderApp('/statistics', { readings: THREE_READINGS });

  await user.press(screen.getByLabelText(label));

  expect(screen).toHavePathname(expectedPath);
});

test('pages the monthly chart back to the first year', async () => {
  const { user } = await renderApp('/statistics', { readings: THREE_READINGS });

  await user.press(screen.getByLabelText('Earlier: Readings by month'));

  expect(screen.getByText('October is your fullest month')).toBeOnTheScreen();
  expect(screen.getByLabelText('Earlier: Readings by month')).toBeDisabled();
});

test('recalculates when the app returns on a later day', async () => {
  const clock = { getNow: jest.fn(() => TEST_NOW) };
  await renderApp('/statistics', { readings: [buildReading()], clock });

  clock.getNow.mockReturnValue(new Date('2027-01-11T15:00:00.000Z'));
  await setAppState('active');

  expect(screen.getByLabelText('Current streak: 0 days')).toBeOnTheScreen();
});

test('recovers from a failed query with Try again', async () => {
  const database = await createTestDatabase();
  const clock = { getNow: jest.fn(() => TEST_NOW) };
  const { user } = await renderApp('/statistics', { readings: [buildReading()], database, clock });
  await database.executeSql('ALTER TABLE readings RENAME TO unavailable');
  clock.getNow.mockReturnValue(new Date('2027-01-11T15:00:00.000Z'));
  await setAppState('active');
  await database.executeSql('ALTER TABLE unavailable RENAME TO readings');

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByLabelText('Total readings: 1')).toBeOnTheScreen();
});
