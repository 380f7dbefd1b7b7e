import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '@/test/pressControl';
import { buildReading } from '@/test/readings';
import { advanceTime, renderApp } from '@/test/renderApp';

const JOURNAL = [
  buildReading({ question: 'The lease?', lines: '898778', topic: 'work', outcome: 'Signed.' }),
  buildReading({ question: 'My sister?', topic: 'relationship' }),
];

function renderDiary() {
  return renderApp('/', { readings: JOURNAL });
}

async function enterSearch(searchQuery: string) {
  fireEvent.changeText(screen.getByLabelText('Search the diary'), searchQuery);
  await advanceTime();
}

function getOnlyQuestion() {
  return screen.getByText(/\?$/);
}

test('finds a reading by hexagram and line', async () => {
  await renderDiary();

  await enterSearch('47.2');

  expect(getOnlyQuestion()).toHaveTextContent('The lease?');
});

test('says how it read the notation', async () => {
  await renderDiary();

  await enterSearch('47.2');

  expect(screen.getByText('Looking for 47 Oppression, line 2 changing')).toBeOnTheScreen();
});

test.each([
  ['Work', 'The lease?'],
  ['Awaiting an outcome', 'My sister?'],
])('shows, with the filter "%s", only "%s"', async (filterName, expectedQuestion) => {
  await renderDiary();

  await pressControl('Filter');
  await pressControl(filterName, 'checkbox');

  expect(getOnlyQuestion()).toHaveTextContent(expectedQuestion);
});

test('says that a filter is on after its chips are collapsed', async () => {
  await renderDiary();
  await pressControl('Filter');
  await pressControl('Work', 'checkbox');

  await pressControl('1 filter on');

  expect(screen.getByRole('button', { name: '1 filter on' })).toBeCollapsed();
});

test('keeps the search text when the query fails', async () => {
  const { database } = await renderDiary();
  await database.executeSql('drop table readings');

  await enterSearch('lease');

  expect(screen.getByText('Couldn’t read your journal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search the diary')).toHaveDisplayValue('lease');
});
