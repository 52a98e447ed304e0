import { z } from 'zod/v3';

import { credentialsSchema } from '@/core/pin/pin-schema';
import { profileSchema } from '@/core/profiles/profile-schema';
import {
  createRequiredTextSchema,
  createWholeNumberSchema,
  weekdaysSchema,
} from '@/core/validation';

import { COLOR_SCHEME_SETTINGS, THEME_NAMES } from './appearance';

export const FAMILY_NAME_MAX_LENGTH = 40;

export const settingsSchema = z.object({
  name: createRequiredTextSchema(FAMILY_NAME_MAX_LENGTH, 'Enter a name for your family.'),
  theme: z.enum(THEME_NAMES),
  colorScheme: z.enum(COLOR_SCHEME_SETTINGS),
  analyticsOptIn: z.boolean(),
  weekendDays: weekdaysSchema,
  straightToToday: z.boolean(),
  timerEndAlert: z.boolean(),
  timerWarningAlert: z.boolean(),
  reviewReminderHour: createWholeNumberSchema({ min: 0, max: 23 }).nullable(),
  checklistDismissed: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const familyNameSchema = settingsSchema.pick({ name: true });

export const newFamilySchema = familyNameSchema.extend({
  credentials: credentialsSchema,
  profile: profileSchema,
});
export type NewFamily = z.infer<typeof newFamilySchema>;
