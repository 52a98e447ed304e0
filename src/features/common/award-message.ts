import type { Award } from '@/core/reports/review-commands';

/** Says where the minutes of an approval went. */
export function describeAward({ awardedMin, toTodayMin }: Award): string {
  if (awardedMin === 0) {
    return 'Closed with no minutes';
  }
  if (toTodayMin === 0) {
    return `${awardedMin} min added to the bank`;
  }
  return toTodayMin === awardedMin
    ? `${awardedMin} min added to today`
    : `${toTodayMin} min added to today, ${awardedMin - toTodayMin} to the bank`;
}
