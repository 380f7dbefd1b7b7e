import { screen } from '@testing-library/react-native';
import { pressControl } from '@/test/pressControl';
import { buildReading } from '@/test/readings';
import { renderApp } from '@/test/renderApp';

const JOURNAL = [
  buildReading({ question: 'Third line?', lines: '779878', outcome: 'The lease fell through.' }),
  buildReading({ question: 'First and third?', lines: '979878' }),
  buildReading({ question: 'Unchanging?', lines: '777878' }),
  buildReading({ question: 'Resulting?', lines: '776878' }),
  buildReading({ question: 'Unrelated, at 5.3 percent?', lines: '888888' }),
];

function getListedQuestions() {
  return JOURNAL.map(({ question }) => question).filter((question) => screen.queryByText(question));
}

test('shows the text of all six lines', async () => {
  await renderApp('/hexagram/5');

  expect(screen.getAllByText(/^Line \d · /)).toHaveLength(6);
});

test('shows the seventh text of hexagram 1', async () => {
  await renderApp('/hexagram/1');

  expect(screen.getByText(/^A flight of dragons is seen/)).toBeOnTheScreen();
});

test('names both trigrams', async () => {
  await renderApp('/hexagram/5');

  expect(screen.getByText('Water above')).toBeOnTheScreen();
  expect(screen.getByText('Heaven below')).toBeOnTheScreen();
});

test.each([
  [/^Nuclear/, '/hexagram/38'],
  [/^Inverse/, '/hexagram/6'],
  [/^Opposite/, '/hexagram/35'],
])('links %s of hexagram 5 to %s', async (name, expectedPathname) => {
  await renderApp('/hexagram/5');

  await pressControl(name);

  expect(screen).toHavePathname(expectedPathname);
});

test('has no link for a hexagram that is its own inverse', async () => {
  await renderApp('/hexagram/27');

  expect(screen.getByText('The same hexagram')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Inverse/ })).not.toBeOnTheScreen();
});

test('says so when the journal has no reading with the hexagram', async () => {
  await renderApp('/hexagram/64', { readings: JOURNAL });

  expect(screen.getByText('Not yet')).toBeOnTheScreen();
});

test('counts primary and resulting readings', async () => {
  await renderApp('/hexagram/5', { readings: JOURNAL });

  expect(screen.getByRole('button', { name: 'In your journal' })).toHaveTextContent(
    /3 as primary, 1 as resulting4 readings/,
  );
});

test('counts readings for the lines that have changed', async () => {
  await renderApp('/hexagram/5', { readings: JOURNAL });

  const rows = screen.getAllByRole('button', { name: /^Line \d in your journal/ });
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/Line 1.*1 reading/);
  expect(rows[1]).toHaveTextContent(/Line 3.*2 readings/);
});

test('lists every reading with the hexagram', async () => {
  await renderApp('/hexagram/5', { readings: JOURNAL });

  await pressControl('In your journal');

  expect(getListedQuestions()).toEqual(['Third line?', 'First and third?', 'Unchanging?', 'Resulting?']);
});

test('lists the readings in which one line changed', async () => {
  await renderApp('/hexagram/5', { readings: JOURNAL });

  await pressControl('Line 3 in your journal');

  expect(getListedQuestions()).toEqual(['Third line?', 'First and third?']);
});

test('shows outcomes beneath a line', async () => {
  await renderApp('/hexagram/5/line/3', { readings: JOURNAL });

  expect(screen.getByText('The lease fell through.')).toBeOnTheScreen();
});

test('keeps the text readable when the journal query fails', async () => {
  const { database } = await renderApp('/hexagrams');
  await database.executeSql('drop table readings');

  await pressControl(/^Hexagram 5,/);

  expect(screen.getByText('Couldn’t load your readings')).toBeOnTheScreen();
  expect(screen.getByText('Waiting in the mud draws the raiders in.')).toBeOnTheScreen();
});

test.each(['/hexagram/65', '/hexagram/well/readings', '/hexagram/5/line/7'])(
  'explains the invalid link %s',
  async (path) => {
    await renderApp(path);

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  },
);
