import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listMissingAllowances, type MissingAllowance } from '@/core/rollover/missing-allowances';
import { loadRuleConfig } from '@/core/rules/rule-config';
import type { RuleConfig } from '@/core/rules/select-rule-set';

import { useAppStatus } from './app-status';
import { getQueryOptions, useCore, useCoreQuery } from './core';

/** Holds the exceptions of today and later. */
export function useRuleConfig(): UseQueryResult<RuleConfig> {
  return useQuery({
    ...getQueryOptions(useCore(), 'ruleConfig', loadRuleConfig, useAppStatus().today),
    // The key changes at midnight. A loading state would unmount the editor and lose its input.
    placeholderData: keepPreviousData,
  });
}

export function useMissingAllowances(): UseQueryResult<MissingAllowance[]> {
  return useCoreQuery('missingAllowances', listMissingAllowances);
}
