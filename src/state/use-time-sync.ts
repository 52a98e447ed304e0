import { useEffect } from 'react';

import { checkpointTimers, getNextCheckpointAt } from '@/core/timer/checkpoint-timers';
import { rescheduleTimerNotifications } from '@/core/timer/timer-notifications';

import { useAppStatus } from './app-status';
import { useCore } from './core';
import { useProfileSummaries } from './profiles';
import { runDetached } from './run-detached';
import { useAppStateChange } from './use-app-state-change';

/**
 * Keeps the stored day and timers current: at midnight, while a timer runs, and when the app
 * changes state. The checkpoint is a command, so any due rollover runs first.
 */
export function useTimeSync(): void {
  const { services, runCommand } = useCore();
  const { today, timeZone } = useAppStatus();
  // `dataUpdatedAt` changes after every command, so each checkpoint schedules the next one.
  const { data: summaries, dataUpdatedAt } = useProfileSummaries();

  useEffect(() => {
    runDetached(services, runCommand(rescheduleTimerNotifications));
  }, [services, runCommand]);

  useEffect(() => {
    const now = services.clock.getTime();
    const sessions = summaries?.flatMap(({ timerSession }) => timerSession ?? []) ?? [];
    const timeoutId = setTimeout(
      () => {
        runDetached(services, runCommand(checkpointTimers));
      },
      getNextCheckpointAt(sessions, { now, today, timeZone }) - now,
    );
    return () => clearTimeout(timeoutId);
  }, [services, runCommand, summaries, today, timeZone, dataUpdatedAt]);

  useAppStateChange((status) => {
    if (status === 'active') {
      runDetached(services, runCommand(rescheduleTimerNotifications));
    }
    runDetached(services, runCommand(checkpointTimers));
  });
}
