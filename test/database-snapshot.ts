import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Core } from '@/core/core';
import type { Db } from '@/core/database/database';
import * as tables from '@/core/database/schema';

export type DatabaseSnapshot = {
  [Name in keyof typeof tables]: (typeof tables)[Name]['$inferSelect'][];
};

// `db.select()` gives the same rows, but is too slow for tests that take thousands of snapshots.
async function readRows(db: Db, table: SQLiteTable) {
  const columns = Object.values(getTableColumns(table));
  const columnList = columns.map(({ name }) => `"${name}"`).join(', ');
  const rows = await db.values(
    sql.raw(`SELECT ${columnList} FROM ${getTableName(table)} ORDER BY rowid`),
  );

  return rows.map((values) => {
    const row: Record<string, unknown> = {};
    columns.forEach((column, index) => {
      row[column.name] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return row;
  });
}

/** Returns the rows of every table in insertion order, without running a due rollover. */
export function readDatabaseSnapshot(core: Pick<Core, 'runQuery'>) {
  return core.runQuery(async ({ db }) => {
    const snapshot: Record<string, unknown[]> = {};
    for (const [name, table] of Object.entries(tables)) {
      snapshot[name] = await readRows(db, table);
    }
    return snapshot as DatabaseSnapshot;
  });
}
