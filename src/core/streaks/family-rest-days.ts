import type { Context } from '@/core/context';
import { listUsableProfiles } from '@/core/profiles/profile-queries';
import type { Day, DayRange } from '@/core/time/day';

import { listRestDays } from './rest-days';

export type RestDaysByProfileId = Map<string, Set<Day>>;

/** Loads the rest days in `range` of every usable profile. */
export async function loadFamilyRestDays(
  context: Context,
  range: DayRange,
): Promise<RestDaysByProfileId> {
  const restDays: RestDaysByProfileId = new Map();
  for (const { id } of await listUsableProfiles(context)) {
    restDays.set(id, new Set(await listRestDays(context, id, range)));
  }
  return restDays;
}
