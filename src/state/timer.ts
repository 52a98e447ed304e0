import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import type { NotificationPermission } from '@/core/services/notifications';
import { advanceSession, type TimerSession } from '@/core/timer/timer-session';

import { getQueryKey } from './query-keys';
import { useServices } from './services';

const POLL_INTERVAL_MS = 100;

/** Applies `select` to the session as the clock advances, and renders again only when the result changes. */
export function useSessionValue<Value extends string | number>(
  session: TimerSession,
  select: (currentSession: TimerSession) => Value,
): Value {
  const { clock } = useServices();
  const isRunning = session.state === 'running';
  const subscribe = useCallback(
    (onPoll: () => void) => {
      const intervalId = isRunning ? setInterval(onPoll, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(intervalId);
    },
    [isRunning],
  );
  return useSyncExternalStore(subscribe, () => select(advanceSession(session, clock.getTime())));
}

export function useRemainingSec(session: TimerSession): number {
  return useSessionValue(session, ({ remainingSec }) => remainingSec);
}

interface AlertStatus {
  permission: NotificationPermission;
  canScheduleExactAlarms: boolean;
}

/** It is read again on each return to the foreground, as after a visit to the system settings. */
export function useAlertStatus(): UseQueryResult<AlertStatus> {
  const { notifications, deviceSettings } = useServices();
  return useQuery({
    queryKey: getQueryKey('alertStatus'),
    queryFn: async () => ({
      permission: await notifications.getPermission(),
      canScheduleExactAlarms: await deviceSettings.canScheduleExactAlarms(),
    }),
  });
}
