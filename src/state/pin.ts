import { useQuery } from '@tanstack/react-query';

import { advanceLockout, type SecretKind } from '@/core/pin/attempts';

import { getQueryOptions, useCore } from './core';

const POLL_INTERVAL_MS = 500;

interface Lockout {
  /** Counts down to 0, at which attempts are allowed. */
  remainingSec: number;
  /** Reads the lockout again after an attempt. */
  refresh: () => Promise<unknown>;
}

export function useLockout(kind: SecretKind): Lockout {
  const { data: remainingSec = 0, refetch } = useQuery({
    ...getQueryOptions(useCore(), 'lockout', advanceLockout, kind),
    gcTime: 0,
    refetchInterval: (query) => (query.state.data ? POLL_INTERVAL_MS : false),
  });
  return { remainingSec, refresh: () => refetch() };
}
