import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlStorage, SqlValue } from '@/core/services/sql';

const sqlite = initSqlJs();

/**
 * Real SQLite, compiled to WebAssembly. All connections share one database, so that a test can
 * read what the running app has written.
 */
export class MemorySqlStorage implements SqlStorage {
  /** Runs before each statement. A test throws from it to inject a failure. */
  onExecute: ((sql: string) => void) | null = null;
  private database: Database | null = null;

  /** Replaces the database with the content of a database file. */
  async importFile(bytes: Uint8Array) {
    await this.deleteDatabase();
    this.database = new (await sqlite).Database(Uint8Array.from(bytes));
  }

  /** Returns the content of the database file. It resets the connection's pragmas. */
  async exportFile() {
    return (await this.getDatabase()).export();
  }

  async openConnection(): Promise<SqlConnection> {
    await this.getDatabase();
    return {
      execute: async (sql, params = []) => {
        this.onExecute?.(sql);
        const [result] = (await this.getDatabase()).exec(sql, params);
        return (result?.values ?? []) as SqlValue[][];
      },
      close: async () => undefined,
    };
  }

  async deleteDatabase() {
    this.database?.close();
    this.database = null;
  }

  private async getDatabase() {
    const { Database } = await sqlite;
    this.database ??= new Database();
    return this.database;
  }
}
