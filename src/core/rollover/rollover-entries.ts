import type { Context } from '@/core/context';
import { insertRows } from '@/core/database/rows';
import { rolloverEffects } from '@/core/database/schema';
import { buildTransfer, type NewLedgerEntry, sumByBucket } from '@/core/ledger/ledger-entry';
import { writeLedger } from '@/core/ledger/write-ledger';
import type { Day } from '@/core/time/day';

import type { Allowance, CarryOver } from './calculate-rollover';

/** The fields that all entries on one side of a midnight have in common. */
export interface EntryOrigin {
  profileId: string;
  refId: string;
  day: Day;
  at: number;
}

/** The entries that open `day` for one profile. */
export interface DayOpening {
  profileId: string;
  day: Day;
  entries: NewLedgerEntry[];
}

export function buildCarryOverEntries(
  { expiredMin, carriedMin }: CarryOver,
  closing: EntryOrigin,
  opening: EntryOrigin,
): NewLedgerEntry[] {
  const carryOver = { type: 'carryOver', bucket: 'today', counterBucket: 'today' } as const;
  return [
    { ...closing, type: 'expire', bucket: 'today', minutes: -expiredMin },
    { ...closing, ...carryOver, minutes: -carriedMin },
    { ...opening, ...carryOver, minutes: carriedMin },
  ];
}

export function buildAllowanceEntries(
  { allowanceMin, toBankMin }: Allowance,
  opening: EntryOrigin,
  ruleSetName: string,
): NewLedgerEntry[] {
  return [
    { ...opening, type: 'allowance', bucket: 'today', minutes: allowanceMin, title: ruleSetName },
    ...buildTransfer({ ...opening, type: 'toBank', minutes: toBankMin }),
  ];
}

/** Writes the entries, and records each day's net effect for a later date correction. */
export async function writeDayOpenings(context: Context, openings: DayOpening[]): Promise<void> {
  const effects = openings
    .map(({ profileId, day, entries }) => ({ profileId, day, ...sumByBucket(entries) }))
    .filter(({ todayMin, bankMin }) => todayMin !== 0 || bankMin !== 0);
  await writeLedger(
    context,
    openings.flatMap(({ entries }) => entries),
  );
  await insertRows(context.db, rolloverEffects, effects);
}
