import type { ledgerEntries } from '@/core/database/schema';

export const BUCKETS = ['today', 'bank', 'reserved'] as const;
export type Bucket = (typeof BUCKETS)[number];

export const LEDGER_ENTRY_TYPES = [
  'earn',
  'toToday',
  'toBank',
  'toReserve',
  'reserveSpend',
  'reserveRefund',
  'timerUse',
  'timerReturn',
  'allowance',
  'carryOver',
  'expire',
  'adjust',
] as const;
export type LedgerEntryType = (typeof LEDGER_ENTRY_TYPES)[number];

export type LedgerEntry = typeof ledgerEntries.$inferSelect;

/** An entry before it is written. `id`, `day` and `at` default to a new UUID, today and now. */
export type NewLedgerEntry = Pick<LedgerEntry, 'profileId' | 'type' | 'bucket' | 'minutes'> &
  Partial<Omit<LedgerEntry, 'sequence'>>;

export type BucketMinutes = Record<`${Bucket}Min`, number>;

export const TRANSFER_BUCKETS = {
  toToday: { source: 'bank', target: 'today' },
  toBank: { source: 'today', target: 'bank' },
  toReserve: { source: 'bank', target: 'reserved' },
  reserveRefund: { source: 'reserved', target: 'bank' },
} as const satisfies Partial<Record<LedgerEntryType, { source: Bucket; target: Bucket }>>;

export type TransferType = keyof typeof TRANSFER_BUCKETS;

/** Returns the two entries of a transfer, which share `refId` and sum to 0. */
export function buildTransfer(
  transfer: Omit<NewLedgerEntry, 'bucket'> & { type: TransferType; refId: string },
): NewLedgerEntry[] {
  const { source, target } = TRANSFER_BUCKETS[transfer.type];
  return [
    { ...transfer, bucket: source, counterBucket: target, minutes: -transfer.minutes },
    { ...transfer, bucket: target, counterBucket: source },
  ];
}

export function sumByBucket(entries: Pick<LedgerEntry, 'bucket' | 'minutes'>[]): BucketMinutes {
  const sums = { todayMin: 0, bankMin: 0, reservedMin: 0 };
  for (const { bucket, minutes } of entries) {
    sums[`${bucket}Min`] += minutes;
  }
  return sums;
}
