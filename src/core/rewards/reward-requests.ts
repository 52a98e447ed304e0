import { eq } from 'drizzle-orm';

import type { CommandContext, Context } from '@/core/context';
import { profiles, rewardRequests } from '@/core/database/schema';
import { buildTransfer, type LedgerEntry, sumByBucket } from '@/core/ledger/ledger-entry';
import { listEffectiveEntries, reverseEntries } from '@/core/ledger/reverse-entries';
import { writeLedger } from '@/core/ledger/write-ledger';
import { requireUsableProfile } from '@/core/profiles/profile-queries';
import { RefusalError } from '@/core/refusal';

import type { RewardRequest, RewardRequestStatus } from './reward';
import { getMemberRewards, listOpenRewardRequests } from './reward-queries';

type RequestEntryFields = Pick<LedgerEntry, 'profileId' | 'title' | 'icon'> & { refId: string };

function getRequestEntryFields(request: RewardRequest): RequestEntryFields {
  return {
    profileId: request.profileId,
    refId: request.id,
    title: request.name,
    icon: request.icon,
  };
}

/** A member has at most one open request per reward. */
async function requireNoOpenRequest(
  context: CommandContext,
  { profileId, rewardId }: Pick<RewardRequest, 'profileId' | 'rewardId'>,
): Promise<void> {
  const requests = await listOpenRewardRequests(context);
  if (requests.some((other) => other.profileId === profileId && other.rewardId === rewardId)) {
    throw new RefusalError({ code: 'rewardAlreadyRequested' });
  }
}

/** Holds the reward's cost: unallocated reserved minutes first, and the rest from the bank. */
export async function requestReward(
  context: CommandContext,
  profileId: string,
  rewardId: string,
): Promise<void> {
  const { db, services, today, now } = context;
  const profile = await requireUsableProfile(context, profileId);
  const { rewards, unallocatedMin } = await getMemberRewards(context, profileId);
  const reward = rewards.find(({ id }) => id === rewardId);
  if (!reward) {
    throw new RefusalError({ code: 'rewardUnavailable' });
  }
  await requireNoOpenRequest(context, { profileId, rewardId });

  const request: RewardRequest = {
    id: services.crypto.createUuid(),
    profileId,
    rewardId,
    name: reward.name,
    icon: reward.icon,
    costMin: reward.costMin,
    status: 'requested',
    day: today,
    at: now,
    decidedAt: null,
  };
  const minutes = Math.max(0, reward.costMin - unallocatedMin);
  await writeLedger(
    context,
    buildTransfer({ ...getRequestEntryFields(request), type: 'toReserve', minutes }),
  );
  await db.insert(rewardRequests).values(request);
  if (profile.goalRewardId === rewardId) {
    await db.update(profiles).set({ goalRewardId: null }).where(eq(profiles.id, profileId));
  }
}

/** Refuses when the request has left `statuses`, as after a double tap or on a stale screen. */
async function requireRequest(
  context: CommandContext,
  requestId: string,
  statuses: RewardRequestStatus[],
): Promise<RewardRequest> {
  const { db } = context;
  const [request] = await db.select().from(rewardRequests).where(eq(rewardRequests.id, requestId));
  if (!request || !statuses.includes(request.status)) {
    throw new RefusalError({ code: 'alreadyHandled' });
  }
  await requireUsableProfile(context, request.profileId);
  return request;
}

async function setRequestStatus(
  { db, now }: Context,
  requestId: string,
  status: RewardRequestStatus,
): Promise<void> {
  await db
    .update(rewardRequests)
    .set({ status, decidedAt: status === 'requested' ? null : now })
    .where(eq(rewardRequests.id, requestId));
}

export async function giveReward(context: CommandContext, requestId: string): Promise<void> {
  const request = await requireRequest(context, requestId, ['requested']);
  await setRequestStatus(context, requestId, 'given');
  await writeLedger(context, [
    {
      ...getRequestEntryFields(request),
      type: 'reserveSpend',
      bucket: 'reserved',
      minutes: -request.costMin,
    },
  ]);
}

/** Returns the request's full cost to the bank. */
export async function declineReward(context: CommandContext, requestId: string): Promise<void> {
  const request = await requireRequest(context, requestId, ['requested']);
  await setRequestStatus(context, requestId, 'declined');
  await writeLedger(
    context,
    buildTransfer({
      ...getRequestEntryFields(request),
      type: 'reserveRefund',
      minutes: request.costMin,
    }),
  );
}

export async function undoRewardDecision(
  context: CommandContext,
  requestId: string,
): Promise<void> {
  const request = await requireRequest(context, requestId, ['given', 'declined']);
  await requireNoOpenRequest(context, request);
  await setRequestStatus(context, requestId, 'requested');
  const entries = await listEffectiveEntries(context, requestId);
  await reverseEntries(
    context,
    entries.filter((entry) => entry.type !== 'toReserve'),
  );
}

/**
 * Closes an open `request` and refunds the minutes that it took from the bank. Its unallocated part
 * stays reserved, because only a parent can move it. Returns the refunded minutes.
 */
export async function refundRequest(context: Context, request: RewardRequest): Promise<number> {
  const { reservedMin } = sumByBucket(await listEffectiveEntries(context, request.id));
  await setRequestStatus(context, request.id, 'withdrawn');
  await writeLedger(
    context,
    buildTransfer({
      ...getRequestEntryFields(request),
      type: 'reserveRefund',
      minutes: reservedMin,
    }),
  );
  return reservedMin;
}

export async function withdrawRewardRequest(
  context: CommandContext,
  requestId: string,
): Promise<number> {
  return refundRequest(context, await requireRequest(context, requestId, ['requested']));
}
