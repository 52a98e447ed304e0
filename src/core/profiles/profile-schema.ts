import { z } from 'zod/v3';

import { AVATAR_NAMES, COLOUR_NAMES } from '@/core/pictures';
import { createRequiredTextSchema, idSchema } from '@/core/validation';

export const PROFILE_NAME_MAX_LENGTH = 30;

export const profileSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(PROFILE_NAME_MAX_LENGTH, 'Enter a name.'),
  colour: z.enum(COLOUR_NAMES),
  avatar: z.enum(AVATAR_NAMES),
});
export type ProfileInput = z.infer<typeof profileSchema>;
