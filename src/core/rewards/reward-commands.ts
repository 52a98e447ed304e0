import { eq } from 'drizzle-orm';

import type { CommandContext } from '@/core/context';
import { profiles, rewards } from '@/core/database/schema';
import { exceedsCustomLimit, isCustomAfterSave } from '@/core/plans/custom-items';
import { requireProfiles, requireUsableProfile } from '@/core/profiles/profile-queries';
import { RefusalError } from '@/core/refusal';
import { parseInput } from '@/core/validation';

import { getMemberRewards, listRewards } from './reward-queries';
import { type RewardInput, rewardSchema } from './reward-schema';

/** Updates the reward with `input.id`, or creates it. */
export async function saveReward(context: CommandContext, input: RewardInput): Promise<void> {
  const { db, plan, now } = context;
  const { id, ...fields } = parseInput(rewardSchema, input);
  await requireProfiles(context, fields.assignedProfileIds);
  const allRewards = await listRewards(context);
  const storedReward = allRewards.find((reward) => reward.id === id);

  const isRenamed = storedReward?.name !== fields.name;
  const isCustom = isCustomAfterSave(storedReward, isRenamed);
  if (exceedsCustomLimit(plan, 'customRewards', allRewards, { id, isRenamed })) {
    throw new RefusalError({ code: 'premiumRequired', feature: 'customRewards' });
  }
  await db
    .insert(rewards)
    .values({ ...fields, id, isCustom, createdAt: now })
    .onConflictDoUpdate({ target: rewards.id, set: { ...fields, isCustom } });
}

/** The row stays, because requests refer to it. Open requests can still be decided. */
export async function deleteReward({ db, now }: CommandContext, rewardId: string): Promise<void> {
  await db.update(rewards).set({ deletedAt: now }).where(eq(rewards.id, rewardId));
  await db.update(profiles).set({ goalRewardId: null }).where(eq(profiles.goalRewardId, rewardId));
}

/** Sets the reward that the member is saving for, or clears it with `null`. No minutes move. */
export async function setRewardGoal(
  context: CommandContext,
  profileId: string,
  rewardId: string | null,
): Promise<void> {
  await requireUsableProfile(context, profileId);
  const memberRewards = await getMemberRewards(context, profileId);
  if (rewardId !== null && !memberRewards.rewards.some(({ id }) => id === rewardId)) {
    throw new RefusalError({ code: 'rewardUnavailable' });
  }
  await context.db
    .update(profiles)
    .set({ goalRewardId: rewardId })
    .where(eq(profiles.id, profileId));
}
