import { and, eq, gt, sql } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { ledgerEntries } from '@/core/database/schema';
import { getRefusal, RefusalError } from '@/core/refusal';

import type { LedgerEntry, NewLedgerEntry } from './ledger-entry';
import { writeLedger } from './write-ledger';

/** Selects the `entries` that are neither undone nor an undo themselves. */
export function selectEffectiveEntries(entries: LedgerEntry[]): LedgerEntry[] {
  const reversedIds = new Set(entries.map((entry) => entry.reversedEntryId));
  return entries.filter((entry) => entry.reversedEntryId === null && !reversedIds.has(entry.id));
}

export async function listEffectiveEntries({ db }: Context, refId: string): Promise<LedgerEntry[]> {
  return selectEffectiveEntries(
    await db.select().from(ledgerEntries).where(eq(ledgerEntries.refId, refId)),
  );
}

// A reversal keeps the original's day, so that this day's totals net out.
export function buildReversal(entry: LedgerEntry): NewLedgerEntry {
  const { profileId, type, bucket, counterBucket, refId, title, icon, reason, day } = entry;
  const copiedFields = { profileId, type, bucket, counterBucket, refId, title, icon, reason, day };
  return { ...copiedFields, minutes: -entry.minutes, reversedEntryId: entry.id };
}

async function hasExpiryAfter({ db }: Context, entry: LedgerEntry): Promise<boolean> {
  const isExpiry = and(
    eq(ledgerEntries.profileId, entry.profileId),
    eq(ledgerEntries.type, 'expire'),
  );
  // With `isExpiry` in the WHERE clause, SQLite would read the whole history through an index.
  const [row] = await db
    .select({ expiryCount: sql<number>`count(*) FILTER (WHERE ${isExpiry})` })
    .from(ledgerEntries)
    .where(gt(ledgerEntries.sequence, entry.sequence));
  return Boolean(row?.expiryCount);
}

/** Undoes `entries`, newest first, by appending them again with the opposite sign. */
export async function reverseEntries(context: Context, entries: LedgerEntry[]): Promise<void> {
  // Reversing a credit to today after an `expire` entry would debit the same minutes twice.
  for (const entry of entries.filter(({ bucket, minutes }) => bucket === 'today' && minutes > 0)) {
    if (await hasExpiryAfter(context, entry)) {
      throw new RefusalError({ code: 'minutesExpired' });
    }
  }
  try {
    await writeLedger(context, entries.map(buildReversal).reverse());
  } catch (error) {
    const refusal = getRefusal(error);
    throw refusal?.code === 'insufficientMinutes'
      ? new RefusalError({ ...refusal, code: 'minutesAlreadySpent' })
      : error;
  }
}
