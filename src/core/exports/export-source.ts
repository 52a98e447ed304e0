import type { Context } from '@/core/context';
import { createDateFormatter, type DateFormatter } from '@/core/format/date-formatter';
import { getVisibleRange } from '@/core/history/history-conditions';
import type { HistoryFilter } from '@/core/history/history-filter';
import { countHistoryRows } from '@/core/history/history-queries';
import { requirePremium } from '@/core/plans/plan';
import { listProfiles } from '@/core/profiles/profile-queries';
import type { DayRange } from '@/core/time/day';

/** What both history exports need besides the rows. */
export interface ExportSource {
  range: DayRange;
  rowCount: number;
  /** The file name without its extension. */
  baseName: string;
  namesByProfileId: Map<string, string>;
  dateFormatter: DateFormatter;
  timeZone: string;
}

/** Refuses without Premium. */
export async function loadExportSource(
  context: Context,
  filter: HistoryFilter,
): Promise<ExportSource> {
  const { services, plan, timeZone, today } = context;
  requirePremium(plan, 'exports');
  const range = await getVisibleRange(context, filter.range);
  const profiles = await listProfiles(context);

  return {
    range,
    rowCount: await countHistoryRows(context, filter),
    baseName: `pocket-thyme-history-${range.startDay}-to-${range.endDay}`,
    namesByProfileId: new Map(profiles.map(({ id, name }) => [id, name])),
    dateFormatter: createDateFormatter(services.deviceInfo.getLocale(), timeZone, today),
    timeZone,
  };
}
