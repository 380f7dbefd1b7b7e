import { installNativeSqlite } from '@/test/nativeSqlite';
import { createSqlJsExecutor } from '@/test/sqlJsExecutor';

// In development, expo-sqlite also connects to Metro's inspector.
globalThis.__DEV__ = false;

const openConnection = jest.fn(createSqlJsExecutor);
installNativeSqlite(openConnection);
const { createExpoSqlExecutor } = jest.requireActual('./expoSqlExecutor');

beforeEach(() => openConnection.mockClear());

test('returns every row as an array of column values', async () => {
  const rows = await createExpoSqlExecutor()('VALUES (?, ?), (?, ?)', [1, '乾', 2, null]);

  expect(rows).toEqual([
    [1, '乾'],
    [2, null],
  ]);
});

test('returns no rows for a statement that has none', async () => {
  expect(await createExpoSqlExecutor()('CREATE TABLE notes (text)')).toEqual([]);
});

test('opens one connection for all statements', async () => {
  const executeSql = createExpoSqlExecutor();

  await executeSql('SELECT 1');
  await executeSql('SELECT 2');

  expect(openConnection.mock.calls).toEqual([['/SQLite/sixfold.db']]);
});

test('opens the database again after a failed open', async () => {
  openConnection.mockRejectedValueOnce(new Error('unable to open database file'));
  const executeSql = createExpoSqlExecutor();
  await expect(executeSql('SELECT 1')).rejects.toThrow('unable to open database file');

  expect(await executeSql('SELECT 1')).toEqual([[1]]);
});

test("rejects with the statement's own error when finalizing it fails too", async () => {
  await expect(createExpoSqlExecutor()("SELECT json('{')")).rejects.toThrow('malformed JSON');
});
