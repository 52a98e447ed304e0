import type { SqlConnection } from '@/core/services/sql';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  callback: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await callback();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK's error would hide the cause.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
