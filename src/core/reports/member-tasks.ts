import type { Context } from '@/core/context';
import { isAvailableTo, isScheduledOn, type Task } from '@/core/tasks/task';
import { listTasks } from '@/core/tasks/task-queries';
import { addDays, type Day } from '@/core/time/day';

import { type Report, selectCountedReports } from './report';
import { listDayReports, listOpenReports, listPartialReports } from './report-queries';

/** `claimed` means that other members used up a shared task's limit. */
export type TaskStatus = 'available' | 'retry' | 'pending' | 'reviewed' | 'claimed';

export interface TaskProgress {
  profileId: string;
  task: Task;
  status: TaskStatus;
  /** The member's own reports of the task on that day. */
  ownReports: Report[];
  /** The reports that use up the daily limit, which for a shared task include other members'. */
  countedReports: Report[];
}

export interface MemberTasks {
  todayTasks: TaskProgress[];
  /**
   * The reports outside `todayTasks` that are open, or that were partly approved since yesterday and
   * so have an outcome that the member may not have seen.
   */
  otherReports: Report[];
}

function getTaskStatus({
  task,
  ownReports,
  countedReports,
}: Omit<TaskProgress, 'status'>): TaskStatus {
  const statuses = ownReports.map((report) => report.status);
  if (statuses.includes('retry')) {
    return 'retry';
  }
  if (countedReports.length < task.dailyLimit) {
    return 'available';
  }
  if (statuses.includes('pending')) {
    return 'pending';
  }
  return statuses.length > 0 ? 'reviewed' : 'claimed';
}

/** Lists each task that the profile may do with its progress on `day`, whatever its schedule. */
export async function listTaskProgress(
  context: Context,
  profileId: string,
  day: Day,
): Promise<TaskProgress[]> {
  const dayReports = await listDayReports(context, day);
  const tasks = (await listTasks(context)).filter((task) => isAvailableTo(task, profileId));

  return tasks.map((task) => {
    const ownReports = dayReports.filter(
      (report) => report.taskId === task.id && report.profileId === profileId,
    );
    const progress = {
      profileId,
      task,
      ownReports,
      countedReports: selectCountedReports(dayReports, task, profileId),
    };
    return { ...progress, status: getTaskStatus(progress) };
  });
}

export async function getMemberTasks(context: Context, profileId: string): Promise<MemberTasks> {
  const allTasks = await listTaskProgress(context, profileId, context.today);
  const todayTasks = allTasks.filter(({ task }) => isScheduledOn(task, context.today));
  const listedIds = new Set(todayTasks.flatMap(({ ownReports }) => ownReports.map(({ id }) => id)));
  const openReports = await listOpenReports(context, ['pending', 'retry']);
  const partialReports = await listPartialReports(context, addDays(context.today, -1));

  return {
    todayTasks,
    otherReports: [...openReports, ...partialReports].filter(
      (report) => report.profileId === profileId && !listedIds.has(report.id),
    ),
  };
}

/** A task that may be repeated is done once the member has sent it once. */
export function isIncomplete({ status, ownReports }: TaskProgress): boolean {
  return status === 'retry' || (status === 'available' && ownReports.length === 0);
}
