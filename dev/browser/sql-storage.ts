import { deleteDatabaseAsync } from 'expo-sqlite';

import type { SqlStorage } from '@/core/services/sql';
import { DATABASE_FILE_NAME, JOURNAL_FILE_NAMES, sqlStorage } from '@/platform/sql-storage';

export const browserSqlStorage: SqlStorage = {
  ...sqlStorage,
  // expo-file-system cannot reach the browser's database files.
  async deleteDatabase() {
    for (const fileName of [DATABASE_FILE_NAME, ...JOURNAL_FILE_NAMES]) {
      await deleteDatabaseAsync(fileName);
    }
  },
};
