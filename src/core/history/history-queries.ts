import { and, count, desc, getTableColumns, lt, or, sql } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { ledgerEntries } from '@/core/database/schema';
import type { LedgerEntry } from '@/core/ledger/ledger-entry';

import { getActualDay } from './actual-day';
import { buildHistoryCondition, getVisibleRange } from './history-conditions';
import type { HistoryFilter } from './history-filter';

/** A ledger entry as History lists it. For a transfer, `counterBucket` is the source. */
export type HistoryRow = Omit<LedgerEntry, 'id' | 'refId'>;

/** The position of a page's last row. */
export type HistoryCursor = Pick<HistoryRow, 'day' | 'sequence'>;

export interface HistoryPage {
  rows: HistoryRow[];
  /** `null` on the last page. */
  nextCursor: HistoryCursor | null;
}

/** Bounds the search of `listRecentRows` when fewer than `rowCount` entries match. */
const RECENT_ENTRY_COUNT = 5000;

const { id, refId, ...rowColumns } = getTableColumns(ledgerEntries);

/** Lists up to `pageSize` rows after `cursor`, newest first. */
export async function getHistoryPage(
  context: Context,
  filter: HistoryFilter,
  pageSize: number,
  cursor: HistoryCursor | null = null,
): Promise<HistoryPage> {
  const { day, sequence } = ledgerEntries;
  const { startDay, endDay } = await getVisibleRange(context, filter.range);
  // Ending the range at the cursor keeps the index search from passing the earlier pages again.
  const remainingRange = { startDay, endDay: cursor?.day ?? endDay };
  const isAfterCursor = cursor ? or(lt(day, cursor.day), lt(sequence, cursor.sequence)) : undefined;
  const rows = await context.db
    .select(rowColumns)
    .from(ledgerEntries)
    .where(and(buildHistoryCondition(filter, remainingRange), isAfterCursor))
    .orderBy(desc(day), desc(sequence))
    .limit(pageSize + 1);

  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    rows: rows.slice(0, pageSize),
    nextCursor: lastRow ? { day: lastRow.day, sequence: lastRow.sequence } : null,
  };
}

export async function countHistoryRows(context: Context, filter: HistoryFilter): Promise<number> {
  const [result] = await context.db
    .select({ rowCount: count() })
    .from(ledgerEntries)
    .where(buildHistoryCondition(filter, await getVisibleRange(context, filter.range)));
  return result?.rowCount ?? 0;
}

/** Lists the last `rowCount` rows in reverse order of writing, with their actual day as `day`. */
export async function listRecentRows(
  context: Context,
  filter: HistoryFilter,
  rowCount: number,
): Promise<HistoryRow[]> {
  const condition = buildHistoryCondition(filter, await getVisibleRange(context, filter.range));
  const isRecent = sql`sequence > (SELECT max(sequence) FROM ${ledgerEntries}) - ${RECENT_ENTRY_COUNT}`;
  // Without `iif`, SQLite would read the whole range through an index on `day` and then sort it.
  const rows = await context.db
    .select(rowColumns)
    .from(ledgerEntries)
    .where(and(isRecent, sql`iif(${condition}, 1, 0) = 1`))
    .orderBy(desc(ledgerEntries.sequence))
    .limit(rowCount);
  return rows.map((row) => ({ ...row, day: getActualDay(row, context.timeZone) }));
}
