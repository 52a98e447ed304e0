import type { LedgerEntry } from '@/core/ledger/ledger-entry';
import { type Day, getLaterDay, getLocalDay } from '@/core/time/day';

/**
 * Returns the day on which `entry` was written. An undo, an award and a timer's return have the
 * `day` of the original entry, the report and the timer's start, which can be earlier.
 */
export function getActualDay(
  entry: Pick<LedgerEntry, 'type' | 'reversedEntryId' | 'day' | 'at'>,
  timeZone: string,
): Day {
  const { type, reversedEntryId, day, at } = entry;
  const canBeBackdated = reversedEntryId !== null || type === 'earn' || type === 'timerReturn';
  return canBeBackdated ? getLaterDay(day, getLocalDay(at, timeZone)) : day;
}
