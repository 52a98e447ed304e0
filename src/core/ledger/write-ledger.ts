import { eq } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { insertRows } from '@/core/database/rows';
import { balances, ledgerEntries } from '@/core/database/schema';
import { RefusalError } from '@/core/refusal';

import { getAvailableMin, getBalance } from './balances';
import { type BucketMinutes, BUCKETS, type NewLedgerEntry, sumByBucket } from './ledger-entry';

async function changeBalance(
  context: Context,
  profileId: string,
  change: BucketMinutes,
): Promise<void> {
  const balance = await getBalance(context, profileId);
  for (const bucket of BUCKETS.filter((name) => change[`${name}Min`] < 0)) {
    const availableMin = await getAvailableMin(context, balance, bucket);
    if (availableMin + change[`${bucket}Min`] < 0) {
      throw new RefusalError({ code: 'insufficientMinutes', bucket, availableMin });
    }
  }
  await context.db
    .update(balances)
    .set({
      todayMin: balance.todayMin + change.todayMin,
      bankMin: balance.bankMin + change.bankMin,
      reservedMin: balance.reservedMin + change.reservedMin,
    })
    .where(eq(balances.profileId, profileId));
}

/**
 * Appends `newEntries` and updates the balances. Entries of 0 minutes are skipped. It refuses
 * when a bucket would fall below 0 or below what open reward requests hold.
 */
export async function writeLedger(context: Context, newEntries: NewLedgerEntry[]): Promise<void> {
  const { db, services, today, now } = context;
  const entries = newEntries
    .filter((entry) => entry.minutes !== 0)
    .map((entry) => ({
      day: today,
      at: now,
      ...entry,
      id: entry.id ?? services.crypto.createUuid(),
    }));

  for (const profileId of new Set(entries.map((entry) => entry.profileId))) {
    const change = sumByBucket(entries.filter((entry) => entry.profileId === profileId));
    await changeBalance(context, profileId, change);
  }
  await insertRows(db, ledgerEntries, entries);
}
