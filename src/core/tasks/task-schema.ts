import { z } from 'zod/v3';

import { WEEKDAYS } from '@/core/time/day';
import {
  createRequiredTextSchema,
  createWholeNumberSchema,
  iconSchema,
  idSchema,
  weekdaysSchema,
} from '@/core/validation';

import { TIMES_OF_DAY } from './task';

export const TASK_TITLE_MAX_LENGTH = 60;
export const TASK_VALUE_MIN_RANGE = { min: 1, max: 240 };
export const DAILY_LIMIT_RANGE = { min: 1, max: 10 };

export const taskSchema = z.object({
  id: idSchema,
  title: createRequiredTextSchema(TASK_TITLE_MAX_LENGTH, 'Give the task a name.'),
  icon: iconSchema,
  valueMin: createWholeNumberSchema(TASK_VALUE_MIN_RANGE),
  countable: z.boolean(),
  dailyLimit: createWholeNumberSchema(DAILY_LIMIT_RANGE),
  weekdays: weekdaysSchema,
  timeOfDay: z.enum(TIMES_OF_DAY),
  assignedProfileIds: z.array(idSchema),
  isShared: z.boolean(),
  active: z.boolean(),
});
export type TaskInput = z.infer<typeof taskSchema>;

export const DEFAULT_TASK_OPTIONS: Omit<TaskInput, 'id' | 'title' | 'icon' | 'valueMin'> = {
  countable: false,
  dailyLimit: 1,
  weekdays: [...WEEKDAYS],
  timeOfDay: 'anyTime',
  assignedProfileIds: [],
  isShared: false,
  active: true,
};
