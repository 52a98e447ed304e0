import type { Context } from '@/core/context';
import { listTasks } from '@/core/tasks/task-queries';

import type { Report } from './report';
import { loadReportDraft } from './report-draft';
import { findReport } from './report-queries';
import type { NewReport } from './report-schema';

export type ReportIdentity = Pick<NewReport, 'id' | 'profileId' | 'taskId'>;

/** A task, or the copy of it that a report keeps. */
export type ReportedTask = Pick<Report, 'title' | 'icon' | 'valueMin' | 'countable'>;

export interface ReportFormData {
  task: ReportedTask;
  /** The report that a parent asked for again, when this is a resubmission. */
  retryReport: Report | null;
  defaultValues: NewReport;
  /** True when `defaultValues` is unsent input that a restart interrupted. */
  isDraft: boolean;
}

/** Returns what the report form starts with, or `null` when there is nothing to send. */
export async function getReportFormData(
  context: Context,
  identity: ReportIdentity,
): Promise<ReportFormData | null> {
  const storedReport = await findReport(context, identity.id);
  const task = storedReport ?? (await listTasks(context)).find(({ id }) => id === identity.taskId);
  if (!task || (storedReport && storedReport.status !== 'retry')) {
    return null;
  }

  const draft = await loadReportDraft(context.services);
  const isDraft = draft?.id === identity.id;
  const details = isDraft ? draft : storedReport;
  const defaultValues = {
    ...identity,
    quantity: details?.quantity ?? 1,
    note: details?.note ?? '',
    photoUri: details?.photoUri ?? null,
  };
  return { task, retryReport: storedReport, defaultValues, isDraft };
}
