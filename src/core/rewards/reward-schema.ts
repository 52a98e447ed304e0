import { z } from 'zod/v3';

import {
  createRequiredTextSchema,
  createWholeNumberSchema,
  iconSchema,
  idSchema,
} from '@/core/validation';

import { REWARD_KINDS } from './reward';

export const REWARD_NAME_MAX_LENGTH = 60;
export const REWARD_COST_MIN_RANGE = { min: 1, max: 9999 };

export const rewardSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(REWARD_NAME_MAX_LENGTH, 'Give the reward a name.'),
  icon: iconSchema,
  costMin: createWholeNumberSchema(REWARD_COST_MIN_RANGE),
  kind: z.enum(REWARD_KINDS),
  assignedProfileIds: z.array(idSchema),
});
export type RewardInput = z.infer<typeof rewardSchema>;
