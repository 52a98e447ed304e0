import { eq, sum } from 'drizzle-orm';

import type { Context } from '@/core/context';
import type { Db } from '@/core/database/database';
import { insertRows } from '@/core/database/rows';
import { balances, ledgerEntries, streaks, timerSessions } from '@/core/database/schema';
import { sumByBucket } from '@/core/ledger/ledger-entry';
import { listProfiles } from '@/core/profiles/profile-queries';
import { RefusalError } from '@/core/refusal';
import { rebuildStreak } from '@/core/streaks/refresh-streak';
import { getLaterDay } from '@/core/time/day';

import { type BackupArchive, readPages } from './backup-archive';
import { BACKUP_TABLES, type BackupTable } from './backup-tables';
import { requireConsistentData } from './consistency';
import type { CompleteStep } from './progress';

async function deleteRows(db: Db): Promise<void> {
  const referencingTablesFirst = BACKUP_TABLES.map(({ table }) => table).reverse();
  for (const table of [balances, streaks, ...referencingTablesFirst]) {
    await db.delete(table);
  }
}

// expo-sqlite gives SQLite's reason only in the message, and Drizzle wraps that error.
function isConstraintError(error: unknown): boolean {
  return error instanceof Error && String(error.cause).includes('constraint failed');
}

async function insertPage(
  db: Db,
  { name, table }: BackupTable,
  rows: Record<string, unknown>[],
): Promise<void> {
  try {
    await insertRows(db, table, rows);
  } catch (error) {
    throw isConstraintError(error)
      ? new RefusalError({ code: 'backupInvalidData', tableName: name }, { cause: error })
      : error;
  }
}

async function rebuildBalancesAndStreaks(context: Context): Promise<void> {
  const { db, today } = context;
  for (const { id: profileId } of await listProfiles(context)) {
    const bucketSums = await db
      .select({ bucket: ledgerEntries.bucket, minutes: sum(ledgerEntries.minutes).mapWith(Number) })
      .from(ledgerEntries)
      .where(eq(ledgerEntries.profileId, profileId))
      .groupBy(ledgerEntries.bucket);
    await db.insert(balances).values({ profileId, day: today, ...sumByBucket(bucketSums) });
    await db.insert(streaks).values({ profileId });
    await rebuildStreak(context, profileId);
  }
}

/** Left running, a session would lose all the time that has passed since the backup. */
async function pauseRunningSessions({ db, now }: Context): Promise<void> {
  await db
    .update(timerSessions)
    .set({ state: 'paused', pausedAt: now })
    .where(eq(timerSessions.state, 'running'));
}

/** Replaces the rows of every table except `FamilySpace` and `Entitlement`. */
export async function restoreRows(
  context: Context,
  archive: BackupArchive,
  completeStep: CompleteStep,
): Promise<void> {
  const { db, deviceDay } = context;
  await deleteRows(db);
  for (const backupTable of BACKUP_TABLES) {
    await readPages(archive, backupTable, async (rows) => {
      await insertPage(db, backupTable, rows);
      await completeStep();
    });
  }
  await requireConsistentData(db);

  // A day before the backup's own would receive that day's allowance a second time.
  const today = getLaterDay(deviceDay, archive.manifest.day);
  await rebuildBalancesAndStreaks({ ...context, today, balanceDay: today });
  await pauseRunningSessions(context);
}
