import { type Day, listDays } from '@/core/time/day';
import type { DatabaseSnapshot } from '@test/database-snapshot';

/** Applies the streak rules to each day in turn. It shares no streak code with core. */
export function recalculateStreak(snapshot: DatabaseSnapshot, profileId: string, today: Day) {
  const reports = snapshot.reports.filter((report) => report.profileId === profileId);
  const restDays = snapshot.restDays.filter((restDay) => restDay.profileId === profileId);
  const [startDay = today] = reports.map(({ day }) => day).sort();
  let current = 0;
  let best = 0;
  let lastDay: Day | null = null;

  for (const day of listDays({ startDay, endDay: today })) {
    const dayReports = reports.filter((report) => report.day === day);
    const hasApproval = dayReports.some(
      ({ status, awardedMin }) =>
        status === 'approved' || (status === 'partial' && awardedMin !== 0),
    );
    const hasPendingReport = dayReports.some(({ status }) => status === 'pending');
    const isRestDay = restDays.some((restDay) => restDay.day === day);

    if (hasApproval) {
      current += 1;
      best = Math.max(best, current);
      lastDay = day;
    } else if (!hasPendingReport && !isRestDay && day !== today) {
      current = 0;
    }
  }
  return { current, best, lastDay };
}
