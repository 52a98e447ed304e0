import type { CommandContext } from '@/core/context';
import { RefusalError } from '@/core/refusal';
import { addDays, type Day, listDays } from '@/core/time/day';

import { deleteReport, insertReport, requireAvailableTask } from './report-commands';
import type { NewReport } from './report-schema';
import { approveReports, type Award, undoReviews } from './review-commands';

const PAST_DAY_COUNT = 7;

export type LoggedTask = Omit<NewReport, 'note' | 'photoUri'> & { day: Day };

/** Lists today and the days before it for which a parent can log a task, newest first. */
export function listLoggableDays(today: Day): Day[] {
  return listDays({ startDay: addDays(today, -PAST_DAY_COUNT), endDay: today }).reverse();
}

/** Records a task as done and approved on a member's behalf, also outside the task's schedule. */
export async function logTask(
  context: CommandContext,
  { day, ...report }: LoggedTask,
): Promise<Award> {
  if (!listLoggableDays(context.today).includes(day)) {
    throw new RefusalError({ code: 'dayNotLoggable', pastDayCount: PAST_DAY_COUNT });
  }
  const task = await requireAvailableTask(context, report);
  await insertReport(context, { ...report, note: '', photoUri: null }, task, day);
  return approveReports(context, [report.id]);
}

/** Takes back the award and deletes the report, which the member never sent. */
export async function undoLoggedTask(context: CommandContext, reportId: string): Promise<void> {
  await undoReviews(context, [reportId]);
  await deleteReport(context, reportId);
}
