import { z } from 'zod/v3';

import type { CommandContext } from '@/core/context';
import { insertRows } from '@/core/database/rows';
import { rewards } from '@/core/database/schema';
import { requireProfiles } from '@/core/profiles/profile-queries';

import ideas from './ideas.json';
import type { Reward } from './reward';
import { listRewards } from './reward-queries';
import { rewardSchema } from './reward-schema';

const rewardIdeaSchema = rewardSchema
  .omit({ id: true, assignedProfileIds: true })
  .extend({ key: z.string() });

export type RewardIdea = z.infer<typeof rewardIdeaSchema>;

export const REWARD_IDEAS: RewardIdea[] = z.array(rewardIdeaSchema).parse(ideas);

export function isIdeaAdded(idea: RewardIdea, familyRewards: Reward[]): boolean {
  return familyRewards.some((reward) => !reward.isCustom && reward.ideaKey === idea.key);
}

/** Copies the ideas with `ideaKeys` that the family does not have, and returns their count. */
export async function addRewardIdeas(
  context: CommandContext,
  { ideaKeys, assignedProfileIds }: { ideaKeys: string[]; assignedProfileIds: string[] },
): Promise<number> {
  await requireProfiles(context, assignedProfileIds);
  const familyRewards = await listRewards(context);
  const newIdeas = REWARD_IDEAS.filter(
    (idea) => ideaKeys.includes(idea.key) && !isIdeaAdded(idea, familyRewards),
  );
  const rows = newIdeas.map(({ key, ...fields }) => ({
    ...fields,
    id: context.services.crypto.createUuid(),
    assignedProfileIds,
    isCustom: false,
    ideaKey: key,
    createdAt: context.now,
  }));
  await insertRows(context.db, rewards, rows);
  return rows.length;
}
