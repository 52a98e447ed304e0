import type { CommandContext, Context } from '@/core/context';
import { addDays } from '@/core/time/day';
import { getDayStart } from '@/core/time/day-start';
import { MS_PER_HOUR, MS_PER_MIN } from '@/core/time/duration';

import { listCurrentSessions } from './timer-queries';
import { getSessionEndAt, hasEndedBefore, type TimerSession } from './timer-session';
import { updateSession } from './update-session';

const CHECKPOINT_INTERVAL_MS = MS_PER_MIN;
// With the device date far behind, the delay to the next midnight would overflow `setTimeout`.
const MAX_CHECKPOINT_DELAY_MS = 24 * MS_PER_HOUR;
const ENDED_SCREEN_TIMEOUT_MS = MS_PER_HOUR;

/** Stores each session's remaining time, so that setting the clock back cannot return minutes. */
export async function checkpointTimers(context: CommandContext): Promise<void> {
  for (const session of await listCurrentSessions(context)) {
    const dismissed = hasEndedBefore(session, context.now - ENDED_SCREEN_TIMEOUT_MS);
    await updateSession(context, { ...session, dismissed });
  }
}

/** Returns the next midnight, or while a session runs its end or the next minute if that is sooner. */
export function getNextCheckpointAt(
  sessions: TimerSession[],
  { now, today, timeZone }: Pick<Context, 'now' | 'today' | 'timeZone'>,
): number {
  const sessionInstants = sessions
    .filter((session) => session.state === 'running')
    .map((session) => Math.min(getSessionEndAt(session), now + CHECKPOINT_INTERVAL_MS));
  const midnightAt = getDayStart(addDays(today, 1), timeZone);
  return Math.min(midnightAt, now + MAX_CHECKPOINT_DELAY_MS, ...sessionInstants);
}
