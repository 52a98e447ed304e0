import { eq } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { ledgerEntries } from '@/core/database/schema';
import { getRefusal, RefusalError } from '@/core/refusal';

import type { LedgerEntry, NewLedgerEntry } from './ledger-entry';
import { writeLedger } from './write-ledger';

/** Lists the entries of `refId` that are neither undone nor an undo themselves. */
export async function listEffectiveEntries({ db }: Context, refId: string): Promise<LedgerEntry[]> {
  const entries = await db.select().from(ledgerEntries).where(eq(ledgerEntries.refId, refId));
  const reversedIds = new Set(entries.map((entry) => entry.reversedEntryId));
  return entries.filter((entry) => entry.reversedEntryId === null && !reversedIds.has(entry.id));
}

// A reversal keeps the original's day, so that this day's totals net out.
function buildReversal(entry: LedgerEntry): NewLedgerEntry {
  const { profileId, type, bucket, counterBucket, refId, title, icon, reason, day } = entry;
  const copiedFields = { profileId, type, bucket, counterBucket, refId, title, icon, reason, day };
  return { ...copiedFields, minutes: -entry.minutes, reversedEntryId: entry.id };
}

/** Undoes `entries`, newest first, by appending them again with the opposite sign. */
export async function reverseEntries(context: Context, entries: LedgerEntry[]): Promise<void> {
  try {
    await writeLedger(context, entries.map(buildReversal).reverse());
  } catch (error) {
    const refusal = getRefusal(error);
    throw refusal?.code === 'insufficientMinutes'
      ? new RefusalError({ ...refusal, code: 'minutesAlreadySpent' })
      : error;
  }
}
