import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listMissingAllowances, type MissingAllowance } from '@/core/rollover/missing-allowances';
import { loadRuleBook } from '@/core/rules/rule-book';
import type { RuleBook } from '@/core/rules/select-rule-set';
import { loadFamilyRestDays, type RestDaysByProfileId } from '@/core/streaks/family-rest-days';
import type { DayRange } from '@/core/time/day';

import { useAppStatus } from './app-status';
import { getQueryOptions, useCore, useCoreQuery } from './core';

/** Holds the exceptions of today and later. */
export function useRuleBook(): UseQueryResult<RuleBook> {
  return useQuery({
    ...getQueryOptions(useCore(), 'ruleBook', loadRuleBook, useAppStatus().today),
    // The key changes at midnight. A loading state would unmount the editor and lose its input.
    placeholderData: keepPreviousData,
  });
}

export function useMissingAllowances(): UseQueryResult<MissingAllowance[]> {
  return useCoreQuery('missingAllowances', listMissingAllowances);
}

export function useRestDays(range: DayRange): UseQueryResult<RestDaysByProfileId> {
  return useCoreQuery('restDays', loadFamilyRestDays, range);
}
