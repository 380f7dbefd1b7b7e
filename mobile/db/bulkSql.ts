// These helpers bind a whole list as one JSON parameter. That avoids SQLite's parameter limit, and costs
// one call into native code instead of one per row.
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Session } from './database';

export function isInList(column: SQLiteColumn, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Inserts `rows`, replacing any row with the same primary key. Omitted columns become NULL. */
export async function replaceRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const columnNames = sql.raw(columns.map(([, column]) => column.name).join(', '));
  const columnValues = sql.raw(columns.map((_, index) => `cells ->> ${index}`).join(', '));
  const cellRows = rows.map((row: Record<string, unknown>) => columns.map(([propertyName]) => row[propertyName]));
  // Materializing parses each row once, instead of once for each column.
  await session.run(sql`
    with new_rows (cells) as materialized (select jsonb(value) from json_each(${JSON.stringify(cellRows)}))
    insert or replace into ${table} (${columnNames}) select ${columnValues} from new_rows`);
}
