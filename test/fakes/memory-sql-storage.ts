import initSqlJs from 'sql.js';

import type { SqlConnection, SqlStorage, SqlValue } from '@/core/services/sql';

const sqlite = initSqlJs();

/** Real SQLite, compiled to WebAssembly. `bytes` stands for the file between connections. */
export class MemorySqlStorage implements SqlStorage {
  bytes: Uint8Array | null = null;
  /** Runs before each statement. A test throws from it to inject a failure. */
  onExecute: ((sql: string) => void) | null = null;

  async openConnection(): Promise<SqlConnection> {
    const database = new (await sqlite).Database(this.bytes?.slice());
    return {
      execute: async (sql, params = []) => {
        this.onExecute?.(sql);
        const [result] = database.exec(sql, params);
        return (result?.values ?? []) as SqlValue[][];
      },
      close: async () => {
        this.bytes = database.export();
        database.close();
      },
    };
  }

  async deleteDatabase() {
    this.bytes = null;
  }
}
