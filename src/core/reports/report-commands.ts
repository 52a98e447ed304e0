import { eq } from 'drizzle-orm';

import type { CommandContext, Context } from '@/core/context';
import { reports } from '@/core/database/schema';
import { requireUsableProfile } from '@/core/profiles/profile-queries';
import { RefusalError } from '@/core/refusal';
import { deletePhotoAfterCommit } from '@/core/storage/report-photos';
import { refreshStreak } from '@/core/streaks/refresh-streak';
import { isAvailableTo, isScheduledOn, type Task } from '@/core/tasks/task';
import { listTasks } from '@/core/tasks/task-queries';
import type { Day } from '@/core/time/day';
import { parseInput } from '@/core/validation';

import type { Report } from './report';
import { findReport, requireBelowDailyLimit, requireReport } from './report-queries';
import {
  type NewReport,
  newReportSchema,
  type ReportDetails,
  reportDetailsSchema,
} from './report-schema';

function buildDetailColumns(
  details: ReportDetails,
  countable: boolean,
): Pick<Report, keyof ReportDetails> {
  return {
    quantity: countable ? details.quantity : 1,
    note: details.note || null,
    photoUri: details.photoUri,
  };
}

export async function requireAvailableTask(
  context: Context,
  { taskId, profileId }: Pick<NewReport, 'taskId' | 'profileId'>,
): Promise<Task> {
  await requireUsableProfile(context, profileId);
  const task = (await listTasks(context)).find(({ id }) => id === taskId);
  if (!task || !isAvailableTo(task, profileId)) {
    throw new RefusalError({ code: 'taskUnavailable' });
  }
  return task;
}

/** Inserts a pending report of `task` for `day`. */
export async function insertReport(
  context: CommandContext,
  input: NewReport,
  task: Task,
  day: Day,
): Promise<void> {
  const { id, profileId, taskId, ...details } = parseInput(newReportSchema, input);
  if (await findReport(context, id)) {
    throw new RefusalError({ code: 'alreadyHandled' });
  }
  await requireBelowDailyLimit(context, { taskId, profileId, day });

  await context.db.insert(reports).values({
    id,
    profileId,
    taskId,
    title: task.title,
    icon: task.icon,
    valueMin: task.valueMin,
    countable: task.countable,
    ...buildDetailColumns(details, task.countable),
    status: 'pending',
    day,
    createdAt: context.now,
  });
}

export async function submitReport(context: CommandContext, input: NewReport): Promise<void> {
  const task = await requireAvailableTask(context, input);
  if (!isScheduledOn(task, context.today)) {
    throw new RefusalError({ code: 'taskUnavailable' });
  }
  await insertReport(context, input, task, context.today);
  await refreshStreak(context, input.profileId, context.today);
}

/** Changes `report` and the streak that depends on it. */
export async function updateReport(
  context: CommandContext,
  report: Report,
  changes: Partial<Report>,
): Promise<void> {
  await context.db.update(reports).set(changes).where(eq(reports.id, report.id));
  await refreshStreak(context, report.profileId, report.day);
}

/** Sends a report that a parent asked for again. It keeps its day, value and the parent's comment. */
export async function resubmitReport(
  context: CommandContext,
  reportId: string,
  input: ReportDetails,
): Promise<void> {
  const details = parseInput(reportDetailsSchema, input);
  const report = await requireReport(context, reportId, ['retry']);
  await requireUsableProfile(context, report.profileId);
  await requireBelowDailyLimit(context, report);

  await updateReport(context, report, {
    ...buildDetailColumns(details, report.countable),
    status: 'pending',
    awardedMin: null,
    retryComment: report.parentComment,
    reviewedAt: null,
  });
  if (report.photoUri !== details.photoUri) {
    deletePhotoAfterCommit(context, report.photoUri);
  }
}

/** Deletes a pending or retry report with its photo: a member's withdrawal or a parent's deletion. */
export async function deleteReport(context: CommandContext, reportId: string): Promise<void> {
  const report = await requireReport(context, reportId, ['pending', 'retry']);
  await context.db.delete(reports).where(eq(reports.id, reportId));
  await refreshStreak(context, report.profileId, report.day);
  deletePhotoAfterCommit(context, report.photoUri);
}

export async function removeReportPhoto(context: CommandContext, reportId: string): Promise<void> {
  const report = await requireReport(context, reportId, ['approved', 'partial']);
  await context.db.update(reports).set({ photoUri: null }).where(eq(reports.id, reportId));
  deletePhotoAfterCommit(context, report.photoUri);
}
