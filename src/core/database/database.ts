import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlStorage, SqlValue } from '@/core/services/sql';

import { migrateDatabase } from './migrate';
import { createSerialQueue } from './serial-queue';
import { runInTransaction } from './transaction';

export type Db = SqliteRemoteDatabase;

/**
 * One connection behind one queue, so that no read sees half a transaction. A callback must use
 * the `db` that it receives: a nested `read` or `transact` would wait for its own caller.
 */
export interface Database {
  read<Result>(callback: (db: Db) => Promise<Result>): Promise<Result>;
  transact<Result>(callback: (db: Db) => Promise<Result>): Promise<Result>;
  /** Deletes the database files and continues with an empty database. */
  erase(): Promise<void>;
  close(): Promise<void>;
}

async function openMigratedConnection(storage: SqlStorage): Promise<SqlConnection> {
  const connection = await storage.openConnection();
  try {
    // A migration that rebuilds a table needs foreign keys off, so they are turned on afterwards.
    await migrateDatabase(connection);
    await connection.execute('PRAGMA journal_mode = WAL');
    await connection.execute('PRAGMA foreign_keys = ON');
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export async function openDatabase(storage: SqlStorage): Promise<Database> {
  let connection = await openMigratedConnection(storage);
  const enqueue = createSerialQueue();
  const db = drizzle(async (sql, params: SqlValue[]) => ({
    rows: await connection.execute(sql, params),
  }));

  return {
    read: (callback) => enqueue(() => callback(db)),
    transact: (callback) => enqueue(() => runInTransaction(connection, () => callback(db))),
    erase: () =>
      enqueue(async () => {
        await connection.close();
        try {
          await storage.deleteDatabase();
        } finally {
          connection = await openMigratedConnection(storage);
        }
      }),
    close: () => enqueue(() => connection.close()),
  };
}
