import { and, eq, sql, sum } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { memoizeQuery } from '@/core/database/memoize-query';
import { balances, rewardRequests } from '@/core/database/schema';
import { requireFound } from '@/core/refusal';

import type { Bucket, BucketMinutes } from './ledger-entry';

export type Balance = typeof balances.$inferSelect;

const prepareBalanceQuery = memoizeQuery((db) =>
  db
    .select()
    .from(balances)
    .where(eq(balances.profileId, sql.placeholder('profileId')))
    .prepare(),
);

export async function getBalance({ db }: Context, profileId: string): Promise<Balance> {
  const [balance] = await prepareBalanceQuery(db).all({ profileId });
  return requireFound(balance);
}

/** Returns what may leave `bucket`: all of it, except reserved minutes that open requests hold. */
export async function getAvailableMin(
  { db }: Context,
  balance: Balance,
  bucket: Bucket,
): Promise<number> {
  if (bucket !== 'reserved') {
    return balance[`${bucket}Min`];
  }
  const [openRequests] = await db
    .select({ heldMin: sum(rewardRequests.costMin).mapWith(Number) })
    .from(rewardRequests)
    .where(
      and(eq(rewardRequests.status, 'requested'), eq(rewardRequests.profileId, balance.profileId)),
    );
  return balance.reservedMin - (openRequests?.heldMin ?? 0);
}

/** Returns the balance with `reservedMin` reduced to its unallocated part. */
export async function getAvailableByBucket(
  context: Context,
  balance: Balance,
): Promise<BucketMinutes> {
  const { todayMin, bankMin } = balance;
  return { todayMin, bankMin, reservedMin: await getAvailableMin(context, balance, 'reserved') };
}
