import type { reports } from '@/core/database/schema';
import type { Task } from '@/core/tasks/task';

export const REPORT_STATUSES = ['pending', 'approved', 'partial', 'retry'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export type Report = typeof reports.$inferSelect;

export function getFullValueMin(report: Pick<Report, 'valueMin' | 'quantity'>): number {
  return report.valueMin * report.quantity;
}

/** Selects those of one day's reports that use up the task's daily limit for `profileId`. */
export function selectCountedReports(
  dayReports: Report[],
  task: Pick<Task, 'id' | 'isShared'>,
  profileId: string,
): Report[] {
  return dayReports.filter(
    (report) =>
      report.taskId === task.id &&
      report.status !== 'retry' &&
      (task.isShared || report.profileId === profileId),
  );
}
