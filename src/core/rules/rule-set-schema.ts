import { z } from 'zod';

import {
  createTextSchema,
  createWholeNumberSchema,
  dayRangeSchema,
  idSchema,
} from '@/core/validation';

import { CARRY_MODES, DAY_TYPES } from './rule-set';

export const RULE_SET_NAME_MAX_LENGTH = 40;
export const ALLOWANCE_MIN_RANGE = { min: 0, max: 600 };
export const MAX_AVAILABLE_MIN_RANGE = { min: 15, max: 720 };
export const CARRY_CAP_MIN_RANGE = { min: 1, max: 720 };
const MAX_SPECIAL_RANGE_COUNT = 30;

export const ruleSetSchema = z
  .object({
    id: idSchema,
    name: createTextSchema(RULE_SET_NAME_MAX_LENGTH).min(1, 'Give these rules a name.'),
    dayType: z.enum(DAY_TYPES),
    profileId: idSchema.nullable(),
    allowanceMin: createWholeNumberSchema(ALLOWANCE_MIN_RANGE),
    maxAvailableMin: createWholeNumberSchema(MAX_AVAILABLE_MIN_RANGE),
    carryMode: z.enum(CARRY_MODES),
    carryCapMin: createWholeNumberSchema(CARRY_CAP_MIN_RANGE),
    specialRanges: z
      .array(dayRangeSchema.safeExtend({ isYearly: z.boolean() }))
      .max(MAX_SPECIAL_RANGE_COUNT, `Use ${MAX_SPECIAL_RANGE_COUNT} date ranges or fewer.`),
  })
  .refine((ruleSet) => ruleSet.dayType !== 'special' || ruleSet.specialRanges.length > 0, {
    path: ['specialRanges'],
    error: 'Add at least one date.',
  });
export type RuleSetInput = z.infer<typeof ruleSetSchema>;

/** A `ruleSetId` of `null` marks the days as having no allowance. */
export const calendarExceptionSchema = dayRangeSchema.safeExtend({
  ruleSetId: idSchema.nullable(),
});
export type CalendarExceptionInput = z.infer<typeof calendarExceptionSchema>;
