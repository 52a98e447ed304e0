import { RefusalError } from '@/core/refusal';
import type { SqlConnection } from '@/core/services/sql';

import migrations from './migrations.json';
import { runInTransaction } from './transaction';

/** Applies the migrations above the database's `user_version`, each in its own transaction. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [versionRow] = await connection.execute('PRAGMA user_version');
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new RefusalError({ code: 'databaseTooNew' });
  }

  for (const { version, statements } of migrations.slice(storedVersion)) {
    await runInTransaction(connection, async () => {
      for (const statement of statements) {
        await connection.execute(statement);
      }
      await connection.execute(`PRAGMA user_version = ${version}`);
    });
  }
}
