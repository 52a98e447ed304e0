import { eq } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { timerSessions } from '@/core/database/schema';

import { advanceSession, type TimerSession } from './timer-session';

/** Lists the sessions that are running, paused, or ended and not dismissed: at most one a profile. */
export async function listCurrentSessions({ db, now }: Context): Promise<TimerSession[]> {
  const sessions = await db.select().from(timerSessions).where(eq(timerSessions.dismissed, false));
  return sessions.map((session) => advanceSession(session, now));
}

export async function findCurrentSession(
  context: Context,
  profileId: string,
): Promise<TimerSession | null> {
  return (
    (await listCurrentSessions(context)).find((session) => session.profileId === profileId) ?? null
  );
}
