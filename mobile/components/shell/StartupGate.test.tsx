import { screen } from '@testing-library/react-native';
import { renderApp } from '@/test/renderApp';
import { createTestDatabase } from '@/test/sqlJsExecutor';

test('asks for an update when the database is from a newer version', async () => {
  const database = await createTestDatabase();
  await database.executeSql('PRAGMA user_version = 99');

  await renderApp('/', { database });

  expect(screen.getByText('Sixfold needs an update')).toBeOnTheScreen();
});

test('opens the journal on retry after a failed migration', async () => {
  const database = await createTestDatabase();
  jest.spyOn(database, 'initialize').mockRejectedValueOnce(new Error('database or disk is full'));
  const { user } = await renderApp('/', { database });
  expect(screen.getByText('Couldn’t open your journal')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('No readings yet')).toBeOnTheScreen();
});
