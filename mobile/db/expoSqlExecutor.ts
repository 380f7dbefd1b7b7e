import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlExecutor } from './sqlExecutor';

/** Opens the file on first use, so a failed open can be retried. Callers must not overlap statements. */
export function createExpoSqlExecutor(): SqlExecutor {
  let connection: SQLiteDatabase | undefined;
  return async (sql, parameters = []) => {
    connection ??= await openDatabaseAsync('sixfold.db');
    const statement = await connection.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync(parameters);
      return await result.getAllAsync();
    } finally {
      // sqlite3_finalize repeats a failed step's status, which would replace the original error.
      await statement.finalizeAsync().catch(() => undefined);
    }
  };
}
