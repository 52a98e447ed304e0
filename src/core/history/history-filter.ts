import type { LedgerEntryType } from '@/core/ledger/ledger-entry';
import type { DayRange } from '@/core/time/day';

export const TYPE_GROUPS = [
  'tasks',
  'timer',
  'rewards',
  'transfers',
  'allowance',
  'adjustments',
] as const;
export type TypeGroup = (typeof TYPE_GROUPS)[number];

export const GROUPS_BY_TYPE: Record<LedgerEntryType, TypeGroup> = {
  earn: 'tasks',
  timerUse: 'timer',
  timerReturn: 'timer',
  toReserve: 'rewards',
  reserveSpend: 'rewards',
  reserveRefund: 'rewards',
  toToday: 'transfers',
  toBank: 'transfers',
  allowance: 'allowance',
  carryOver: 'allowance',
  expire: 'allowance',
  adjust: 'adjustments',
};

/** An omitted field matches everything that the plan shows. */
export interface HistoryFilter {
  profileId?: string;
  typeGroup?: TypeGroup;
  range?: DayRange;
}
