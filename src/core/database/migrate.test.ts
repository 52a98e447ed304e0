import { getTableColumns, getTableName } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import type { SqlConnection } from '@/core/services/sql';
import { MemorySqlStorage } from '@test/fakes/memory-sql-storage';
import { catchRefusal } from '@test/refusals';

import { migrateDatabase } from './migrate';
import migrations from './migrations.json';
import * as schema from './schema';

let storage: MemorySqlStorage;
let connection: SqlConnection;

beforeEach(async () => {
  storage = new MemorySqlStorage();
  connection = await storage.openConnection();
});

it('bundles the migrations in drizzle/, numbered from 1', () => {
  const expectedMigrations = readMigrationFiles({ migrationsFolder: 'drizzle' }).map(
    ({ sql }, index) => ({ version: index + 1, statements: sql.map((text) => text.trim()) }),
  );

  expect(migrations).toEqual(expectedMigrations);
});

it('creates exactly the columns that the schema declares', async () => {
  const expectedColumns = Object.values(schema).flatMap((table) =>
    Object.keys(getTableColumns(table)).map((name) => `${getTableName(table)}.${name}`),
  );

  await migrateDatabase(connection);

  const rows = await connection.execute(`
    SELECT tables.name || '.' || columns.name
    FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns`);
  expect(new Set(rows.flat())).toEqual(new Set(expectedColumns));
});

it('applies no migration twice', async () => {
  await migrateDatabase(connection);
  const statements: string[] = [];
  storage.onExecute = (sql) => statements.push(sql);

  await migrateDatabase(connection);

  expect(statements).toEqual(['PRAGMA user_version']);
});

it('completes an interrupted migration on the next attempt', async () => {
  storage.onExecute = (sql) => {
    if (sql === 'PRAGMA user_version = 1') {
      throw new Error('Disk full');
    }
  };
  await expect(migrateDatabase(connection)).rejects.toThrow('Disk full');
  storage.onExecute = null;

  await migrateDatabase(connection);

  expect(await connection.execute('PRAGMA user_version')).toEqual([[migrations.length]]);
});

it('refuses a database from a newer version of the app', async () => {
  await connection.execute(`PRAGMA user_version = ${migrations.length + 1}`);

  expect(await catchRefusal(migrateDatabase(connection))).toEqual({ code: 'databaseTooNew' });
});
