import { BUCKET_LABELS, BUCKET_PHRASES } from '@/core/format/bucket-labels';
import type { DateFormatter } from '@/core/format/date-formatter';
import { formatSigned } from '@/core/format/quantities';
import type { Bucket } from '@/core/ledger/ledger-entry';

import { getActualDay } from './actual-day';
import { GROUPS_BY_TYPE, type TypeGroup } from './history-filter';
import type { HistoryRow } from './history-queries';

export const TYPE_GROUP_LABELS: Record<TypeGroup, string> = {
  tasks: 'Tasks',
  timer: 'Timer',
  rewards: 'Rewards',
  transfers: 'Moves',
  allowance: 'Allowance',
  adjustments: 'Adjustments',
};

/** Who reads the row: a parent, or the member whose minutes changed. */
export type Audience = 'parent' | 'member';

interface RowWording {
  title: string;
  detail: string | null;
}

const BUCKET_NAMES: Record<Audience, Record<Bucket, string>> = {
  parent: BUCKET_PHRASES,
  member: { today: 'today', bank: 'your bank', reserved: 'your reserved minutes' },
};

function isUndo(row: HistoryRow): boolean {
  return row.reversedEntryId !== null;
}

/** For an undo, describes the entry that was undone. */
function describeOriginalEntry(row: HistoryRow, audience: Audience): RowWording {
  const { bank } = BUCKET_NAMES[audience];
  const isForMember = audience === 'member';

  switch (row.type) {
    case 'earn':
      return { title: row.title ?? 'Task', detail: `to ${bank}` };
    case 'toToday':
      return { title: 'Moved to today', detail: `from ${bank}` };
    case 'toBank':
      return { title: `Moved to ${bank}`, detail: 'from today' };
    case 'toReserve':
      return { title: `Reserved for ${row.title ?? 'rewards'}`, detail: `from ${bank}` };
    case 'reserveSpend':
      return { title: row.title ?? 'Reward', detail: isForMember ? 'your reward' : 'reward given' };
    case 'reserveRefund':
      return { title: `Back in ${bank}`, detail: `was reserved for ${row.title ?? 'rewards'}` };
    case 'timerUse':
      return {
        title: isForMember ? 'You started a timer' : 'Started a timer',
        detail: 'from today',
      };
    case 'timerReturn':
      return {
        title: isForMember ? 'You stopped early' : 'Stopped a timer early',
        detail: 'back to today',
      };
    case 'allowance':
      return isForMember
        ? { title: 'Your daily minutes', detail: null }
        : { title: 'Daily allowance', detail: row.title };
    case 'carryOver':
      return {
        title: isForMember ? 'Minutes you kept' : 'Carried over',
        detail: 'from the day before',
      };
    case 'expire':
      return { title: isForMember ? 'The day ended' : 'Expired', detail: 'left at midnight' };
    case 'adjust': {
      const bucketName = BUCKET_NAMES[audience][row.bucket];
      const originalMin = isUndo(row) ? -row.minutes : row.minutes;
      return {
        title: `${originalMin > 0 ? 'Added to' : 'Taken from'} ${bucketName}`,
        detail: row.reason,
      };
    }
  }
}

export function describeHistoryRow(row: HistoryRow, audience: Audience = 'parent'): RowWording {
  const wording = describeOriginalEntry(row, audience);
  return isUndo(row) ? { title: `Undone: ${wording.title}`, detail: row.reason } : wording;
}

/** Gives "Bank", or "Bank to Today" for a transfer. */
export function describeRowBuckets({ bucket, counterBucket }: HistoryRow): string {
  return counterBucket === null || counterBucket === bucket
    ? BUCKET_LABELS[bucket]
    : `${BUCKET_LABELS[counterBucket]} to ${BUCKET_LABELS[bucket]}`;
}

/** True when the row raised the member's total. A transfer leaves the total unchanged. */
export function isCredit(row: HistoryRow): boolean {
  return row.counterBucket === null && row.minutes > 0;
}

/** Gives "+5" or "−20", and "25" for a transfer. */
export function formatRowMinutes(row: HistoryRow): string {
  return isCredit(row) || row.minutes < 0 ? formatSigned(row.minutes) : String(row.minutes);
}

/** Returns `null` for a rollover's rows, which belong to the whole day. */
export function formatRowTime(
  row: HistoryRow,
  { formatDay, formatTime }: DateFormatter,
  timeZone: string,
): string | null {
  if (GROUPS_BY_TYPE[row.type] === 'allowance') {
    return null;
  }
  const actualDay = getActualDay(row, timeZone);
  const time = formatTime(row.at);
  return actualDay === row.day ? time : `${formatDay(actualDay, 'short')}, ${time}`;
}
