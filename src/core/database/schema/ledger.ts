import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Bucket, LedgerEntryType } from '@/core/ledger/ledger-entry';
import type { IconName } from '@/core/pictures';

import { profiles } from './';

/** Only `writeLedger` appends. A restore replaces every row. */
export const ledgerEntries = sqliteTable(
  'LedgerEntry',
  {
    /** The order of writing, which `at` does not give after a clock change. */
    sequence: integer().primaryKey(),
    id: text().notNull(),
    profileId: text()
      .notNull()
      .references(() => profiles.id),
    type: text().$type<LedgerEntryType>().notNull(),
    minutes: integer().notNull(),
    bucket: text().$type<Bucket>().notNull(),
    /** The bucket of a transfer's other entry; `null` when the entry is not part of a transfer. */
    counterBucket: text().$type<Bucket>(),
    refId: text(),
    /** The `id` of the entry that this one undoes. */
    reversedEntryId: text(),
    /** The name of the task, reward or rule set at the time. */
    title: text(),
    icon: text().$type<IconName>(),
    reason: text(),
    day: text().notNull(),
    at: integer().notNull(),
  },
  (table) => [
    index('LedgerEntry_day').on(table.day),
    index('LedgerEntry_type_day').on(table.type, table.day),
    index('LedgerEntry_profileId_day').on(table.profileId, table.day),
    index('LedgerEntry_refId').on(table.refId),
  ],
);

/** The sums of a profile's ledger entries, written in the same transaction as they are. */
export const balances = sqliteTable(
  'Balance',
  {
    profileId: text()
      .primaryKey()
      .references(() => profiles.id),
    bankMin: integer().notNull().default(0),
    todayMin: integer().notNull().default(0),
    reservedMin: integer().notNull().default(0),
    /** The last day that a rollover opened. It is the same for every profile. */
    day: text().notNull(),
  },
  () => [check('Balance_nonNegative', sql`bankMin >= 0 AND todayMin >= 0 AND reservedMin >= 0`)],
);

/** The net change from opening `day`, which a date correction reverses and deletes. */
export const rolloverEffects = sqliteTable(
  'RolloverEffect',
  {
    profileId: text()
      .notNull()
      .references(() => profiles.id),
    day: text().notNull(),
    bankMin: integer().notNull(),
    todayMin: integer().notNull(),
  },
  (table) => [index('RolloverEffect_day').on(table.day)],
);
