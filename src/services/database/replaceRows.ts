import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit';
import type { SqlValue } from '@/services/device/sqlite';
import type { Database } from './database';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
export const ROWS_PER_STATEMENT = 250;

type ColumnValues = Record<string, unknown>;

/**
 * `FAIL` is for new rows inside a transaction. It is faster, because SQLite does not copy each page
 * that the statement changes in order to undo it.
 */
export type ConflictResolution = 'REPLACE' | 'FAIL';

/** Inserts `rows`, replacing those with the same key. */
export function replaceRows(database: Database, table: SQLiteTable, rows: object[]): Promise<void> {
  return insertRows(database, table, rows, 'REPLACE');
}

/**
 * A missing column becomes NULL. The statement is built here because Drizzle's insert builder
 * allocates several objects per value.
 */
export async function insertRows<Row extends object>(
  database: Database,
  table: SQLiteTable,
  rows: Row[],
  onConflict: ConflictResolution,
  deriveColumns?: (row: Row) => ColumnValues,
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([, column]) => column.name).join(',');
  const rowPlaceholders = `(${columns.map(() => '?').join(',')})`;

  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const parameters: SqlValue[] = [];
    for (const row of batch) {
      const derivedValues = deriveColumns?.(row) ?? {};
      for (const [field, column] of columns) {
        const values = field in derivedValues ? derivedValues : (row as ColumnValues);
        const value = values[field] ?? null;
        parameters.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
      }
    }
    const placeholders = batch.map(() => rowPlaceholders).join(',');
    await database.execute(
      `INSERT OR ${onConflict} INTO ${getTableName(table)} (${columnNames}) VALUES ${placeholders}`,
      parameters,
    );
  }
}
