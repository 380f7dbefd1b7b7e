import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '@/test/pressControl';
import { advanceTime, renderApp } from '@/test/renderApp';

const WELL_LABEL = 'Hexagram 48, The Well. Water over Wind.';

async function enterSearch(searchQuery: string) {
  fireEvent.changeText(screen.getByLabelText('Search the hexagrams'), searchQuery);
  await advanceTime();
}

beforeEach(() => renderApp('/hexagrams'));

test('opens a hexagram from its tile', async () => {
  await pressControl(/^Hexagram 2,/);

  expect(screen).toHavePathname('/hexagram/2');
});

test('shows only the hexagrams that match the search', async () => {
  await enterSearch('jing');

  expect(screen.getByLabelText(/^Hexagram \d/)).toHaveAccessibleName(WELL_LABEL);
});

test('says so when a search finds nothing', async () => {
  await enterSearch('65');

  expect(screen.getByText('No hexagram found')).toBeOnTheScreen();
});

test('finds a hexagram by its two trigrams', async () => {
  await pressControl('By trigrams', 'radio');
  await pressControl('Upper trigram: Water', 'checkbox');
  await pressControl('Lower trigram: Wind', 'checkbox');

  expect(screen.getByLabelText(/^Hexagram \d/)).toHaveAccessibleName(WELL_LABEL);
});

test('searches all 64 while a trigram is chosen', async () => {
  await pressControl('By trigrams', 'radio');
  await pressControl('Upper trigram: Fire', 'checkbox');

  await enterSearch('48');

  expect(screen.getByLabelText(WELL_LABEL)).toBeOnTheScreen();
});
