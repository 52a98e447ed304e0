import type { Bucket } from '@/core/ledger/ledger-entry';

export const BUCKET_LABELS: Record<Bucket, string> = {
  today: 'Today',
  bank: 'Bank',
  reserved: 'Reserved',
};

/** The buckets inside a sentence, after "to" or "from". */
export const BUCKET_PHRASES: Record<Bucket, string> = {
  today: 'today',
  bank: 'the bank',
  reserved: 'reserved',
};
