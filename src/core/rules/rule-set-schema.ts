import { z } from 'zod/v3';

import {
  createRequiredTextSchema,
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

export const ruleSetFieldsSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(RULE_SET_NAME_MAX_LENGTH, 'Give these rules a name.'),
  dayType: z.enum(DAY_TYPES),
  profileId: idSchema.nullable(),
  allowanceMin: createWholeNumberSchema(ALLOWANCE_MIN_RANGE),
  maxAvailableMin: createWholeNumberSchema(MAX_AVAILABLE_MIN_RANGE),
  carryMode: z.enum(CARRY_MODES),
  carryCapMin: createWholeNumberSchema(CARRY_CAP_MIN_RANGE),
  specialRanges: z
    .array(dayRangeSchema.and(z.object({ isYearly: z.boolean() })))
    .max(MAX_SPECIAL_RANGE_COUNT, `Use ${MAX_SPECIAL_RANGE_COUNT} date ranges or fewer.`),
});
export type RuleSetInput = z.infer<typeof ruleSetFieldsSchema>;

export function hasRequiredRanges(ruleSet: RuleSetInput): boolean {
  return ruleSet.dayType !== 'special' || ruleSet.specialRanges.length > 0;
}

export const ruleSetSchema = ruleSetFieldsSchema.refine(hasRequiredRanges, {
  path: ['specialRanges'],
  message: 'Add at least one date.',
});

/** A `ruleSetId` of `null` marks the days as having no allowance. */
export const calendarExceptionSchema = dayRangeSchema.and(
  z.object({ ruleSetId: idSchema.nullable() }),
);
export type CalendarExceptionInput = z.infer<typeof calendarExceptionSchema>;
