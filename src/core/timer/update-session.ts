import { eq } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { timerSessions } from '@/core/database/schema';

import type { TimerSession } from './timer-session';

export async function updateSession(
  { db }: Context,
  { id, ...fields }: TimerSession,
): Promise<void> {
  await db.update(timerSessions).set(fields).where(eq(timerSessions.id, id));
}
