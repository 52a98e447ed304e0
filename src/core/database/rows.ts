import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './database';

/** Sorts by order of creation, which `createdAt` does not give after a clock change. */
export const INSERTION_ORDER = sql`rowid`;

const INSERT_BATCH_SIZE = 2000;

/**
 * Inserts any number of rows, with one JSON parameter per batch. Binding each value separately
 * is several times slower and limited to 32,766 values. An omitted column becomes NULL.
 */
export async function insertRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const columnNames = Object.keys(getTableColumns(table));
  const columnList = sql.raw(columnNames.map((name) => `"${name}"`).join(', '));
  const valueList = sql.raw(columnNames.map((_, index) => `value ->> ${index}`).join(', '));

  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    const batch: Record<string, unknown>[] = rows.slice(offset, offset + INSERT_BATCH_SIZE);
    const json = JSON.stringify(batch.map((row) => columnNames.map((name) => row[name])));
    // Without the materialized JSONB, each column would have to look up its row's JSON text again.
    await db.run(sql`INSERT INTO ${table} (${columnList})
      WITH batch AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(${json}))
      SELECT ${valueList} FROM batch`);
  }
}
