import type { SqlStorage } from '@/core/services/sql';

import type { FaultName } from './dev-options';

const SLOW_QUERY_DELAY_MS = 5000;

/** Wraps `sqlStorage` so that each call fails or is delayed according to `getFault()`. */
export function injectSqlFaults(
  sqlStorage: SqlStorage,
  getFault: () => FaultName | null,
): SqlStorage {
  async function applyQueryFault(sql: string): Promise<void> {
    // A failed ROLLBACK would leave its transaction open after the fault is cleared.
    if (!/^\s*(select|with)\b/i.test(sql)) {
      return;
    }
    if (getFault() === 'queryError') {
      throw new Error('Injected fault: queryError');
    }
    if (getFault() === 'querySlow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_QUERY_DELAY_MS));
    }
  }

  return {
    ...sqlStorage,
    async openConnection() {
      if (getFault() === 'databaseOpen') {
        throw new Error('Injected fault: databaseOpen');
      }
      const connection = await sqlStorage.openConnection();
      return {
        ...connection,
        async execute(sql, params) {
          await applyQueryFault(sql);
          return connection.execute(sql, params);
        },
      };
    },
  };
}
