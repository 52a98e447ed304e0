import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import { advanceSession, type TimerSession } from '@/core/timer/timer-session';

import { useServices } from './services';

const POLL_INTERVAL_MS = 100;

/** Applies `select` to the session as the clock advances, and renders again only when the result changes. */
export function useSessionValue<Value extends string | number>(
  session: TimerSession,
  select: (currentSession: TimerSession) => Value,
): Value {
  const { clock } = useServices();
  // A screen behind the current one stays mounted, and would render every second.
  const isPolling = useIsFocused() && session.state === 'running';
  const subscribe = useCallback(
    (onPoll: () => void) => {
      const intervalId = isPolling ? setInterval(onPoll, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(intervalId);
    },
    [isPolling],
  );
  return useSyncExternalStore(subscribe, () => select(advanceSession(session, clock.getTime())));
}

export function useRemainingSec(session: TimerSession): number {
  return useSessionValue(session, ({ remainingSec }) => remainingSec);
}
