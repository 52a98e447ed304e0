export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns each row as an array of column values. */
  execute(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface SqlStorage {
  /** Opens the database, creating an empty one when none exists. */
  openConnection(): Promise<SqlConnection>;
  /** Deletes the database and its journal files. The connection must be closed. */
  deleteDatabase(): Promise<void>;
}
