import type { Core } from '@/core/core';
import { INSERTION_ORDER } from '@/core/database/rows';
import * as tables from '@/core/database/schema';

export type DatabaseSnapshot = {
  [Name in keyof typeof tables]: (typeof tables)[Name]['$inferSelect'][];
};

/** Returns the rows of every table in insertion order, without running a due rollover. */
export function readDatabaseSnapshot(core: Pick<Core, 'runQuery'>) {
  return core.runQuery(async ({ db }) => {
    const snapshot: Record<string, unknown[]> = {};
    for (const [name, table] of Object.entries(tables)) {
      snapshot[name] = await db.select().from(table).orderBy(INSERTION_ORDER);
    }
    return snapshot as DatabaseSnapshot;
  });
}
