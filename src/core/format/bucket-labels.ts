import type { Bucket } from '@/core/ledger/ledger-entry';

export const BUCKET_LABELS: Record<Bucket, string> = {
  today: 'Today',
  bank: 'Bank',
  reserved: 'Reserved',
};
