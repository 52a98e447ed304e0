import type { UseQueryResult } from '@tanstack/react-query';

import { loadFamilyRestDays, type RestDaysByProfileId } from '@/core/streaks/family-rest-days';
import type { DayRange } from '@/core/time/day';

import { useCoreQuery } from './core';

export function useRestDays(range: DayRange): UseQueryResult<RestDaysByProfileId> {
  return useCoreQuery('restDays', loadFamilyRestDays, range);
}
