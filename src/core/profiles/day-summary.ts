import { and, eq, inArray } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { ledgerEntries } from '@/core/database/schema';
import { sumByBucket } from '@/core/ledger/ledger-entry';
import { listDayReports } from '@/core/reports/report-queries';
import { addDays } from '@/core/time/day';

export interface DaySummary {
  taskCount: number;
  earnedMin: number;
  /** Timer minutes, less what was returned. */
  usedMin: number;
}

/** Tasks count on the day on which they were done, even when a parent approved them later. */
export async function getYesterdaySummary(
  context: Context,
  profileId: string,
): Promise<DaySummary> {
  const day = addDays(context.today, -1);
  const awardsMin = (await listDayReports(context, day))
    .filter((report) => report.profileId === profileId)
    .map((report) => report.awardedMin ?? 0)
    .filter((awardedMin) => awardedMin > 0);
  const timerEntries = await context.db
    .select({ bucket: ledgerEntries.bucket, minutes: ledgerEntries.minutes })
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.day, day),
        eq(ledgerEntries.profileId, profileId),
        inArray(ledgerEntries.type, ['timerUse', 'timerReturn']),
      ),
    );

  return {
    taskCount: awardsMin.length,
    earnedMin: awardsMin.reduce((total, awardedMin) => total + awardedMin, 0),
    // A timer that was started before midnight and stopped after it leaves only a return on this day.
    usedMin: Math.max(0, -sumByBucket(timerEntries).todayMin),
  };
}
