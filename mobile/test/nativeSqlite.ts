import type { SqlExecutor } from '@/db/sqlExecutor';

/**
 * Replaces expo-sqlite's Swift and Kotlin module, beneath its real JavaScript. Call it before importing expo-sqlite.
 * As on a phone, `runAsync` returns the first row, `getAllAsync` the others, and `finalizeAsync` repeats a failure.
 */
export function installNativeSqlite(openConnection: (path: string) => Promise<SqlExecutor>) {
  class NativeDatabase {
    executeSql: SqlExecutor;

    constructor(private readonly path: string) {}

    async initAsync() {
      this.executeSql = await openConnection(this.path);
    }

    async prepareAsync(statement: NativeStatement, sql: string) {
      statement.sql = sql;
    }
  }

  class NativeStatement {
    sql = '';
    rows: unknown[][] | undefined;

    async runAsync(database: NativeDatabase, parametersByIndex: Record<number, string | number | null>) {
      this.rows = await database.executeSql(this.sql, Object.values(parametersByIndex));
      return { lastInsertRowId: 0, changes: 0, firstRowValues: this.rows[0] ?? [] };
    }

    async getColumnNamesAsync() {
      return [];
    }

    async getAllAsync() {
      return this.rows.slice(1);
    }

    async finalizeAsync() {
      if (!this.rows) throw new Error('sqlite3_finalize failed');
    }
  }

  globalThis.expo.modules.ExpoSQLite = {
    defaultDatabaseDirectory: '/SQLite',
    ensureDatabasePathExistsAsync: async () => undefined,
    NativeDatabase,
    NativeStatement,
  };
}
