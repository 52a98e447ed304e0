import type { tasks } from '@/core/database/schema';
import { isAssignedTo } from '@/core/profiles/profile';
import { type Day, getWeekday } from '@/core/time/day';

export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'anyTime'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

export type Task = typeof tasks.$inferSelect & { isReadOnly: boolean };

/** True when the profile may do the task on the days of its schedule. */
export function isAvailableTo(task: Task, profileId: string): boolean {
  return task.active && !task.isReadOnly && isAssignedTo(task, profileId);
}

export function isScheduledOn(task: Task, day: Day): boolean {
  return task.weekdays.includes(getWeekday(day));
}
