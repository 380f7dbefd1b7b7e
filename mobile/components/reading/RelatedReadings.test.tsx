import { screen } from '@testing-library/react-native';
import { pressControl } from '@/test/pressControl';
import { buildReading } from '@/test/readings';
import { renderApp } from '@/test/renderApp';

const JOURNAL = [
  buildReading({ id: 'parent', question: 'The lease?' }),
  buildReading({ id: 'child', question: 'The break clause?', lines: '888888', parentReadingId: 'parent' }),
  buildReading({ question: 'December?', lines: '777878', createdAt: '2026-12-01T12:00:00.000Z' }),
  buildReading({ question: 'November?', lines: '977878', createdAt: '2026-11-01T12:00:00.000Z' }),
  buildReading({ id: 'oldest', question: 'October?', outcome: 'I waited.', createdAt: '2026-10-01T12:00:00.000Z' }),
];

test('links a follow-up to its parent', async () => {
  await renderApp('/reading/child', { readings: JOURNAL });

  await pressControl('The lease?');

  expect(screen).toHavePathname('/reading/parent');
});

test('links a parent to its follow-up', async () => {
  await renderApp('/reading/parent', { readings: JOURNAL });

  await pressControl('The break clause?');

  expect(screen).toHavePathname('/reading/child');
});

test('shows first the earlier reading that shares a line, with its outcome', async () => {
  await renderApp('/reading/parent', { readings: JOURNAL });

  expect(screen.getAllByRole('button', { name: /ber\?$/ })[0]).toHaveTextContent(
    /October\?.*Line 3 changed here tooI waited\./,
  );
});

test('lists the remaining earlier readings on their own screen', async () => {
  await renderApp('/reading/parent', { readings: JOURNAL });

  await pressControl('All earlier readings');

  expect(screen.getAllByText(/ber\?$/).map((text) => text.props.children)).toEqual([
    'October?',
    'December?',
    'November?',
  ]);
});

test('shows no section for a reading without related ones', async () => {
  await renderApp('/reading/oldest', { readings: JOURNAL });

  expect(screen.queryByText(/Earlier readings|Follows up on|Follow-up reading/)).not.toBeOnTheScreen();
});
