import type { DateFormatter } from '@/core/format/date-formatter';
import { joinCaption } from '@/core/format/phrases';
import type { Task } from '@/core/tasks/task';
import { listWeekdays, MONDAY, type Weekday, WEEKDAYS } from '@/core/time/day';

/** Gives "Every day", "Mon to Fri" or "Tue, Thu". */
export function describeWeekdays(weekdays: Weekday[], { formatWeekday }: DateFormatter): string {
  if (weekdays.length === WEEKDAYS.length) {
    return 'Every day';
  }
  const week = listWeekdays(MONDAY);
  const orderedWeekdays = week.filter((weekday) => weekdays.includes(weekday));
  const names = orderedWeekdays.map((weekday) => formatWeekday(weekday, 'short'));
  const indexes = orderedWeekdays.map((weekday) => week.indexOf(weekday));
  const areConsecutive = Math.max(...indexes) - Math.min(...indexes) + 1 === indexes.length;
  return areConsecutive && names.length > 2 ? `${names[0]} to ${names.at(-1)}` : names.join(', ');
}

export function describeSchedule(
  task: Pick<Task, 'weekdays' | 'dailyLimit' | 'countable'>,
  dateFormatter: DateFormatter,
): string {
  return joinCaption(
    describeWeekdays(task.weekdays, dateFormatter),
    task.dailyLimit > 1 && `up to ${task.dailyLimit} times`,
    task.countable && 'counted',
  );
}
