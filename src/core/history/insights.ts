import { and, desc, eq, gt, max, type SQL, sql } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { ledgerEntries } from '@/core/database/schema';
import type { IconName } from '@/core/pictures';
import { type Day, type DayRange, isDayInRange } from '@/core/time/day';

import { buildHistoryCondition, getVisibleRange } from './history-conditions';
import type { HistoryFilter } from './history-filter';
import { type IntervalUnit, selectIntervalUnit, splitRange } from './intervals';

const TOP_TASK_COUNT = 5;

interface Totals {
  earnedMin: number;
  /** Timer minutes less returns. */
  usedMin: number;
}

export interface TopTask {
  title: string;
  icon: IconName | null;
  doneCount: number;
}

export interface Insights extends Totals {
  unit: IntervalUnit;
  intervals: (DayRange & Totals)[];
  topTasks: TopTask[];
}

function listDayTotals(
  { db }: Context,
  condition: SQL | undefined,
): Promise<(Totals & { day: Day })[]> {
  return db
    .select({
      day: ledgerEntries.day,
      earnedMin: sql<number>`sum(iif(type = 'earn', minutes, 0))`,
      usedMin: sql<number>`sum(iif(type IN ('timerUse', 'timerReturn'), -minutes, 0))`,
    })
    .from(ledgerEntries)
    .where(condition)
    .groupBy(ledgerEntries.day);
}

function listTopTasks({ db }: Context, condition: SQL | undefined): Promise<TopTask[]> {
  // An undo is negative, so it cancels the count of its approval.
  const doneCount = sql<number>`sum(iif(minutes > 0, 1, -1))`;
  return db
    .select({ title: sql<string>`title`, icon: max(ledgerEntries.icon), doneCount })
    .from(ledgerEntries)
    .where(and(condition, eq(ledgerEntries.type, 'earn')))
    .groupBy(ledgerEntries.title)
    .having(gt(doneCount, 0))
    .orderBy(desc(doneCount), ledgerEntries.title)
    .limit(TOP_TASK_COUNT);
}

function sumTotals(totals: Totals[]): Totals {
  return {
    earnedMin: totals.reduce((sum, { earnedMin }) => sum + earnedMin, 0),
    usedMin: totals.reduce((sum, { usedMin }) => sum + usedMin, 0),
  };
}

export async function getInsights(context: Context, filter: HistoryFilter): Promise<Insights> {
  const range = await getVisibleRange(context, filter.range);
  const condition = buildHistoryCondition(filter, range);
  const dayTotals = await listDayTotals(context, condition);
  const unit = selectIntervalUnit(range);
  const { firstWeekday } = context.services.deviceInfo.getLocale();

  return {
    ...sumTotals(dayTotals),
    unit,
    intervals: splitRange(range, unit, firstWeekday).map((interval) => ({
      ...interval,
      ...sumTotals(dayTotals.filter(({ day }) => isDayInRange(day, interval))),
    })),
    topTasks: await listTopTasks(context, condition),
  };
}
