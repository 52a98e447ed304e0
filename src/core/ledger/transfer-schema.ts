import { z } from 'zod/v3';

import { createRequiredTextSchema, createWholeNumberSchema, idSchema } from '@/core/validation';

import { BUCKETS } from './ledger-entry';

export const TRANSFER_MIN_RANGE = { min: 1, max: 9999 };
export const REASON_MAX_LENGTH = 120;

const balanceChangeSchema = z.object({
  /** Chosen by the caller, so that a repeated command has one effect. */
  refId: idSchema,
  profileId: idSchema,
  minutes: createWholeNumberSchema(TRANSFER_MIN_RANGE),
});

export const transferSchema = balanceChangeSchema.extend({
  type: z.enum(['toToday', 'toBank', 'toReserve', 'reserveRefund']),
});
export type TransferInput = z.infer<typeof transferSchema>;

export const adjustmentSchema = balanceChangeSchema.extend({
  bucket: z.enum(BUCKETS),
  direction: z.enum(['add', 'remove']),
  reason: createRequiredTextSchema(REASON_MAX_LENGTH, 'Give a reason. It shows in History.'),
});
export type AdjustmentInput = z.infer<typeof adjustmentSchema>;
