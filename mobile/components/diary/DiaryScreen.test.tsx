import { fireEvent, screen } from '@testing-library/react-native';
import { buildReading } from '@/test/readings';
import { advanceTime, renderApp } from '@/test/renderApp';

test('offers a new reading when the diary is empty', async () => {
  const { user } = await renderApp('/');

  await user.press(screen.getByRole('button', { name: 'New reading' }));

  expect(screen).toHavePathname('/new');
});

test('shows the date, markers, question and hexagrams in a row', async () => {
  await renderApp('/', { readings: [buildReading({ status: 'draft', notes: 'One box a day.' })] });

  expect(screen.getByRole('button', { name: 'How do I pace the move?' })).toHaveTextContent(
    /Today, 8:12.*Draft.*Note.*5 Waiting → 60 Limitation/,
  );
});

test('groups readings by their local month, newest first', async () => {
  await renderApp('/', {
    readings: [buildReading({ createdAt: '2027-01-01T03:00:00.000Z' }), buildReading(), buildReading()],
  });

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Diary',
    'January 2027',
    'December 2026',
  ]);
});

test('mounts only the rows near the screen', async () => {
  await renderApp('/', { readings: Array.from({ length: 200 }, () => buildReading()) });

  expect(screen.getAllByText('How do I pace the move?').length).toBeLessThan(30);
});

test('shows only the readings that match the search', async () => {
  await renderApp('/', {
    readings: [buildReading({ question: 'First?', notes: 'The lease' }), buildReading({ question: 'Second?' })],
  });

  fireEvent.changeText(screen.getByLabelText('Search the diary'), 'lease');
  await advanceTime();

  expect(screen.getByText('First?')).toBeOnTheScreen();
  expect(screen.queryByText('Second?')).not.toBeOnTheScreen();
});

test('says so when a search finds nothing', async () => {
  await renderApp('/', { readings: [buildReading()] });

  fireEvent.changeText(screen.getByLabelText('Search the diary'), 'zeppelin');

  expect(await screen.findByText('No readings found')).toBeOnTheScreen();
});
