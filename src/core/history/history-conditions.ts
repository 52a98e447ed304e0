import { and, between, eq, inArray, min, not, type SQL, sql } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { ledgerEntries } from '@/core/database/schema';
import { LEDGER_ENTRY_TYPES } from '@/core/ledger/ledger-entry';
import { getHistoryStartDay } from '@/core/plans/plan';
import { type Day, type DayRange, getEarlierDay, getLaterDay } from '@/core/time/day';
import { daySchema, parseInput } from '@/core/validation';

import { GROUPS_BY_TYPE, type HistoryFilter } from './history-filter';

// A transfer or carry-over is listed by its receiving entry, and its undo by that entry's reversal.
const IS_LISTED = sql`(counterBucket IS NULL OR (minutes > 0) = (reversedEntryId IS NULL))`;

// After a date correction a day rolls over a second time, and only its last rollover is listed.
const IS_SUPERSEDED = sql`(type IN ('allowance', 'carryOver', 'expire') AND EXISTS (
  SELECT 1 FROM ${ledgerEntries} AS later
  WHERE later.type = ${ledgerEntries.type} AND later.day = ${ledgerEntries.day}
    AND later.profileId = ${ledgerEntries.profileId} AND later.sequence > ${ledgerEntries.sequence}
    AND (later.minutes > 0) = (${ledgerEntries.minutes} > 0)))`;

/** Returns the day of the oldest entry, whether or not the plan shows it. */
export async function findFirstHistoryDay({ db }: Context): Promise<Day | null> {
  const [first] = await db.select({ day: min(ledgerEntries.day) }).from(ledgerEntries);
  return first?.day ?? null;
}

/**
 * Limits `range`, or the whole history without one, to the plan's window and to today. Entries
 * after today exist after a date correction.
 */
export async function getVisibleRange(context: Context, range?: DayRange): Promise<DayRange> {
  const { plan, today } = context;
  const startDay = range?.startDay ?? (await findFirstHistoryDay(context)) ?? today;
  const endDay = parseInput(daySchema, range?.endDay ?? today);
  return {
    startDay: getLaterDay(
      parseInput(daySchema, startDay),
      getHistoryStartDay(plan, today) ?? startDay,
    ),
    endDay: getEarlierDay(endDay, today),
  };
}

/** Matches one entry per History row. The list, the insights and the exports all use it. */
export function buildHistoryCondition(
  { profileId, typeGroup }: HistoryFilter,
  visibleRange: DayRange,
): SQL | undefined {
  const types = LEDGER_ENTRY_TYPES.filter((type) => GROUPS_BY_TYPE[type] === typeGroup);
  return and(
    between(ledgerEntries.day, visibleRange.startDay, visibleRange.endDay),
    profileId === undefined ? undefined : eq(ledgerEntries.profileId, profileId),
    typeGroup === undefined ? undefined : inArray(ledgerEntries.type, types),
    IS_LISTED,
    not(IS_SUPERSEDED),
  );
}
