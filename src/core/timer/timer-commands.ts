import type { CommandContext } from '@/core/context';
import { timerSessions } from '@/core/database/schema';
import { TRANSFER_MIN_RANGE } from '@/core/ledger/transfer-schema';
import { writeLedger } from '@/core/ledger/write-ledger';
import { requireUsableProfile } from '@/core/profiles/profile-queries';
import { RefusalError } from '@/core/refusal';
import { getTodayRules } from '@/core/rules/rule-config';
import { SEC_PER_MIN } from '@/core/time/duration';
import { createWholeNumberSchema, parseInput } from '@/core/validation';

import { refundSession } from './refund-session';
import { syncTimerNotifications } from './timer-notifications';
import { findCurrentSession } from './timer-queries';
import {
  isActiveSession,
  type TimerRefund,
  type TimerSession,
  type TimerState,
} from './timer-session';
import { updateSession } from './update-session';

const debitMinSchema = createWholeNumberSchema(TRANSFER_MIN_RANGE);

async function requireSession(
  context: CommandContext,
  profileId: string,
  states: TimerState[],
): Promise<TimerSession> {
  await requireUsableProfile(context, profileId);
  const session = await findCurrentSession(context, profileId);
  if (!session || !states.includes(session.state)) {
    throw new RefusalError({ code: 'alreadyHandled' });
  }
  return session;
}

/** Debits `minutes` from today and starts counting them down. */
export async function startTimer(
  context: CommandContext,
  profileId: string,
  minutes: number,
): Promise<void> {
  const { db, services, now } = context;
  const debitMin = parseInput(debitMinSchema, minutes);
  await requireUsableProfile(context, profileId);

  const previousSession = await findCurrentSession(context, profileId);
  if (previousSession && isActiveSession(previousSession)) {
    throw new RefusalError({ code: 'timerAlreadyActive' });
  }
  if (previousSession) {
    await updateSession(context, { ...previousSession, dismissed: true });
  }

  const session: TimerSession = {
    id: services.crypto.createUuid(),
    profileId,
    state: 'running',
    debitMin,
    remainingSec: debitMin * SEC_PER_MIN,
    checkpointAt: now,
    startedAt: now,
    pausedAt: null,
    notificationId: `timer-${profileId}`,
    dismissed: false,
  };
  await writeLedger(context, [
    { profileId, type: 'timerUse', bucket: 'today', minutes: -debitMin, refId: session.id },
  ]);
  await db.insert(timerSessions).values(session);
  await syncTimerNotifications(context, session);
}

export async function pauseTimer(context: CommandContext, profileId: string): Promise<void> {
  const runningSession = await requireSession(context, profileId, ['running']);
  const session: TimerSession = { ...runningSession, state: 'paused', pausedAt: context.now };
  await updateSession(context, session);
  await syncTimerNotifications(context, session);
}

export async function resumeTimer(context: CommandContext, profileId: string): Promise<void> {
  const pausedSession = await requireSession(context, profileId, ['paused']);
  const session: TimerSession = {
    ...pausedSession,
    state: 'running',
    pausedAt: null,
    checkpointAt: context.now,
  };
  await updateSession(context, session);
  await syncTimerNotifications(context, session);
}

export async function stopTimer(context: CommandContext, profileId: string): Promise<TimerRefund> {
  const session = await requireSession(context, profileId, ['running', 'paused']);
  const rules = await getTodayRules(context, profileId);
  await syncTimerNotifications(context, { ...session, state: 'stopped' });
  return refundSession(context, session, rules, { day: context.today, at: context.now });
}

export async function dismissEndedTimer(context: CommandContext, profileId: string): Promise<void> {
  const session = await requireSession(context, profileId, ['ended']);
  await updateSession(context, { ...session, dismissed: true });
  await syncTimerNotifications(context, session);
}
