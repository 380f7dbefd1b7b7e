import initSqlJs from 'sql.js';
import { createDatabase, type Database } from '@/db/database';
import type { SqlExecutor } from '@/db/sqlExecutor';

/** Opens a real SQLite database in memory. */
export async function createSqlJsExecutor(): Promise<SqlExecutor & { close(): void }> {
  const connection = new (await initSqlJs()).Database();
  const executeSql: SqlExecutor = async (sql, parameters = []) => {
    const statement = connection.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.get());
      return rows;
    } finally {
      statement.free();
    }
  };
  return Object.assign(executeSql, { close: () => connection.close() });
}

export interface TestDatabase extends Database {
  executeSql: SqlExecutor;
  close(): void;
  /** While set, every transaction fails to commit. */
  setStorageFull(isFull: boolean): void;
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const executeSql = await createSqlJsExecutor();
  let isStorageFull = false;
  const database = createDatabase((sql, parameters) =>
    isStorageFull && sql === 'COMMIT'
      ? Promise.reject(new Error('database or disk is full'))
      : executeSql(sql, parameters),
  );
  await database.initialize();
  return {
    ...database,
    executeSql,
    close: executeSql.close,
    setStorageFull(isFull) {
      isStorageFull = isFull;
    },
  };
}
