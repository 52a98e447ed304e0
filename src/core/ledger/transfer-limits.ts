import type { Context } from '@/core/context';
import type { Refusal } from '@/core/refusal';
import { calculateCarryOver } from '@/core/rollover/calculate-rollover';
import { getTodayRules } from '@/core/rules/rule-config';
import { calculateFitMin, type DayRules } from '@/core/rules/rule-set';

import { type Balance, getAvailableByBucket, getBalance } from './balances';
import type { Bucket, BucketMinutes } from './ledger-entry';
import type { AdjustmentInput } from './transfer-schema';

export interface TransferLimits {
  balance: Balance;
  available: BucketMinutes;
  rules: DayRules;
}

/** An adjustment has only a `source` (it removes minutes) or only a `target` (it adds them). */
export interface BalanceChange {
  source?: Bucket;
  target?: Bucket;
  minutes: number;
}

export function getAdjustmentChange({
  direction,
  bucket,
  minutes,
}: Pick<AdjustmentInput, 'direction' | 'bucket' | 'minutes'>): BalanceChange {
  return direction === 'add' ? { target: bucket, minutes } : { source: bucket, minutes };
}

export async function getTransferLimits(
  context: Context,
  profileId: string,
): Promise<TransferLimits> {
  const balance = await getBalance(context, profileId);
  return {
    balance,
    available: await getAvailableByBucket(context, balance),
    rules: await getTodayRules(context, profileId),
  };
}

/** Returns why `change` is not possible, naming the lower limit when it exceeds both. */
export function findTransferRefusal(
  limits: TransferLimits,
  change: BalanceChange,
): Extract<Refusal, { code: 'insufficientMinutes' | 'exceedsMaxAvailable' }> | null {
  const { source, target, minutes } = change;
  const fitMin =
    target === 'today' ? calculateFitMin(limits.balance.todayMin, limits.rules) : Infinity;
  if (source) {
    const availableMin = limits.available[`${source}Min`];
    if (minutes > availableMin && availableMin < fitMin) {
      return { code: 'insufficientMinutes', bucket: source, availableMin };
    }
  }
  return minutes > fitMin ? { code: 'exceedsMaxAvailable', fitMin } : null;
}

/** Returns how many of the minutes that `change` adds to today would expire at midnight. */
export function calculateExpiringMin(
  { balance, rules }: TransferLimits,
  change: BalanceChange,
): number {
  const { expiredMin } = calculateCarryOver(balance.todayMin + change.minutes, rules);
  return change.target === 'today' ? Math.min(change.minutes, expiredMin) : 0;
}
