type SqlValue = string | number | null;

/** Runs one statement and returns each row as an array of column values. */
export type SqlExecutor = (sql: string, parameters?: SqlValue[]) => Promise<unknown[][]>;

export async function executeInTransaction<Result>(
  executeSql: SqlExecutor,
  task: () => PromiseLike<Result>,
): Promise<Result> {
  await executeSql('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await executeSql('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back (SQLITE_FULL); keep the original error.
    await executeSql('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
