import { and, eq, gte, inArray, sql } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { memoizeQuery } from '@/core/database/memoize-query';
import { INSERTION_ORDER } from '@/core/database/rows';
import { reports, tasks } from '@/core/database/schema';
import { RefusalError, requireFound } from '@/core/refusal';
import type { Day } from '@/core/time/day';
import { getDayStart } from '@/core/time/day-start';

import { type Report, type ReportStatus, selectCountedReports } from './report';

const prepareReportQuery = memoizeQuery((db) =>
  db
    .select()
    .from(reports)
    .where(eq(reports.id, sql.placeholder('reportId')))
    .prepare(),
);

export async function findReport({ db }: Context, reportId: string): Promise<Report | null> {
  const [report = null] = await prepareReportQuery(db).all({ reportId });
  return report;
}

/** Refuses when the report has left `statuses`, as after a double tap or on a stale screen. */
export async function requireReport(
  context: Context,
  reportId: string,
  statuses: ReportStatus[],
): Promise<Report> {
  const report = await findReport(context, reportId);
  if (!report || !statuses.includes(report.status)) {
    throw new RefusalError({ code: 'alreadyHandled' });
  }
  return report;
}

export function listDayReports({ db }: Context, day: Day): Promise<Report[]> {
  return db.select().from(reports).where(eq(reports.day, day)).orderBy(INSERTION_ORDER);
}

/** Lists the reports with one of `statuses`, oldest first. */
export function listOpenReports(
  { db }: Context,
  statuses: ('pending' | 'retry')[],
): Promise<Report[]> {
  return db
    .select()
    .from(reports)
    .where(inArray(reports.status, statuses))
    .orderBy(reports.createdAt, INSERTION_ORDER);
}

/** Lists the `partial` reports that were reviewed on `startDay` or later, oldest first. */
export function listPartialReports({ db, timeZone }: Context, startDay: Day): Promise<Report[]> {
  return db
    .select()
    .from(reports)
    .where(
      and(eq(reports.status, 'partial'), gte(reports.reviewedAt, getDayStart(startDay, timeZone))),
    )
    .orderBy(INSERTION_ORDER);
}

/** Refuses unless the task's daily limit leaves room for one more report on `report.day`. */
export async function requireBelowDailyLimit(
  context: Context,
  report: Pick<Report, 'taskId' | 'profileId' | 'day'>,
): Promise<void> {
  const [row] = await context.db.select().from(tasks).where(eq(tasks.id, report.taskId));
  const task = requireFound(row);
  const countedReports = selectCountedReports(
    await listDayReports(context, report.day),
    task,
    report.profileId,
  );
  if (countedReports.length >= task.dailyLimit) {
    throw new RefusalError({ code: 'dailyLimitReached', dailyLimit: task.dailyLimit });
  }
}
