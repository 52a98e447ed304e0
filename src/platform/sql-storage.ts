import { File } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlStorage, SqlValue } from '@/core/services/sql';

import { deleteIfExists, getDirectory } from './directories';

export const DATABASE_FILE_NAME = 'pocket-thyme.db';
export const JOURNAL_FILE_NAMES = ['wal', 'shm', 'journal'].map(
  (suffix) => `${DATABASE_FILE_NAME}-${suffix}`,
);

function finalizeStatement(statement: SQLiteStatement): Promise<void> {
  // sqlite3_finalize fails only after a failed statement, whose own error it would replace.
  return statement.finalizeAsync().catch(() => undefined);
}

async function openConnection(): Promise<SqlConnection> {
  // When Android recreates the activity, a cached connection would be closed under its new user.
  const database = await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
  // Preparing and finalizing are native calls of their own, so each statement is kept for reuse.
  const statementsBySql = new Map<string, SQLiteStatement>();

  return {
    async execute(sql, params = []) {
      const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
      statementsBySql.set(sql, statement);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } catch (error) {
        statementsBySql.delete(sql);
        await finalizeStatement(statement);
        throw error;
      }
    },
    async close() {
      await Promise.all([...statementsBySql.values()].map(finalizeStatement));
      await database.closeAsync();
    },
  };
}

async function deleteDatabase(): Promise<void> {
  // deleteDatabaseAsync rejects when the file is missing. Opening a connection creates it.
  const connection = await openConnection();
  await connection.close();
  await deleteDatabaseAsync(DATABASE_FILE_NAME);

  // expo-sqlite leaves the journal files, which can still hold rows after a crash.
  for (const fileName of JOURNAL_FILE_NAMES) {
    deleteIfExists(new File(getDirectory('database'), fileName));
  }
}

export const sqlStorage: SqlStorage = { openConnection, deleteDatabase };
