import type { Core } from '@/core/core';
import { getAppStatus } from '@/core/family/family-queries';
import { createDateFormatter } from '@/core/format/date-formatter';
import { requirePremium } from '@/core/plans/plan';
import type { ShareRequest } from '@/core/services/sharing';
import { isAvailableTo, type Task } from '@/core/tasks/task';
import { listWeekdays } from '@/core/time/day';

import { getContentHeightPt, printDocument } from './pdf-document';
import { buildChartPage, CHART_CSS, type TaskChart } from './task-chart-page';

/** With all four times of day, this many rows of two text lines fill a Letter page. */
export const CHART_MAX_TASK_COUNT = 16;

/** Selects the profile's tasks that fit on one page, oldest first. */
export function selectChartTasks(
  tasks: Task[],
  profileId: string,
): { chartTasks: Task[]; omittedCount: number } {
  const availableTasks = tasks.filter((task) => isAvailableTo(task, profileId));
  const chartTasks = availableTasks.slice(0, CHART_MAX_TASK_COUNT);
  return { chartTasks, omittedCount: availableTasks.length - chartTasks.length };
}

/** Prints `chart`, whose tasks come from `selectChartTasks`. */
export async function createTaskChartPdf(
  { services, runQuery }: Core,
  chart: TaskChart,
): Promise<ShareRequest> {
  const { plan, locale, timeZone, today } = await runQuery(getAppStatus);
  requirePremium(plan, 'exports');
  const { formatWeekday } = createDateFormatter(locale, timeZone, today);
  const columns = listWeekdays(locale.firstWeekday).map((weekday) => ({
    weekday,
    label: formatWeekday(weekday, 'short'),
  }));

  return printDocument(services, {
    title: chart.title,
    baseName: 'pocket-thyme-task-chart',
    css: CHART_CSS,
    pages: [buildChartPage(chart, columns, getContentHeightPt(services))],
  });
}
