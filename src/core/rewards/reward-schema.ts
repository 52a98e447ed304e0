import { z } from 'zod';

import { ICON_NAMES } from '@/core/pictures';
import { createTextSchema, createWholeNumberSchema, idSchema } from '@/core/validation';

import { REWARD_KINDS } from './reward';

export const REWARD_NAME_MAX_LENGTH = 60;
export const REWARD_COST_MIN_RANGE = { min: 1, max: 9999 };

export const rewardSchema = z.object({
  id: idSchema,
  name: createTextSchema(REWARD_NAME_MAX_LENGTH).min(1, 'Give the reward a name.'),
  icon: z.enum(ICON_NAMES),
  costMin: createWholeNumberSchema(REWARD_COST_MIN_RANGE),
  kind: z.enum(REWARD_KINDS),
  assignedProfileIds: z.array(idSchema),
});
export type RewardInput = z.infer<typeof rewardSchema>;
