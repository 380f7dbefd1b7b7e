import { createSqlJsExecutor } from '@/test/sqlJsExecutor';
import { applyMigrations, NewerSchemaError } from './migrate';

const FIRST_MIGRATION = ['CREATE TABLE notes (text)', "INSERT INTO notes VALUES ('kept')"];

test('applies only the migrations that are missing', async () => {
  const executeSql = await createSqlJsExecutor();
  await applyMigrations(executeSql, [FIRST_MIGRATION]);

  await applyMigrations(executeSql, [FIRST_MIGRATION, ["INSERT INTO notes VALUES ('added')"]]);

  expect(await executeSql('SELECT text FROM notes')).toEqual([['kept'], ['added']]);
});

test('changes nothing when a migration fails halfway', async () => {
  const executeSql = await createSqlJsExecutor();
  await applyMigrations(executeSql, [FIRST_MIGRATION]);

  await expect(applyMigrations(executeSql, [FIRST_MIGRATION, ['DELETE FROM notes', 'NOT SQL']])).rejects.toThrow(
    'syntax error',
  );

  expect(await executeSql('SELECT text, user_version FROM notes, pragma_user_version')).toEqual([['kept', 1]]);
});

test('refuses a database from a newer version', async () => {
  const executeSql = await createSqlJsExecutor();
  await executeSql('PRAGMA user_version = 99');

  await expect(applyMigrations(executeSql)).rejects.toThrow(NewerSchemaError);
});
