import type { DateFormatter } from '@/core/format/date-formatter';
import type { HistoryFilter } from '@/core/history/history-filter';
import type { HistoryPeriod, PeriodPreset } from '@/core/history/history-period';

/** The state of the filter chips. */
export interface HistorySelection extends Omit<HistoryFilter, 'range'> {
  period: HistoryPeriod;
}

export const DEFAULT_PERIOD: PeriodPreset = '7days';

export const PRESET_LABELS: Record<PeriodPreset, { short: string; long: string }> = {
  '7days': { short: '7 days', long: 'Last 7 days' },
  '15days': { short: '15 days', long: 'Last 15 days' },
  '30days': { short: '30 days', long: 'Last 30 days' },
  '12months': { short: '12 months', long: 'Last 12 months' },
  allTime: { short: 'All time', long: 'All time' },
};

export function describePeriod(
  period: HistoryPeriod,
  width: 'short' | 'long',
  { formatDayRange }: DateFormatter,
): string {
  return typeof period === 'string' ? PRESET_LABELS[period][width] : formatDayRange(period);
}
