import type { timerSessions } from '@/core/database/schema';
import { calculateFitMin, type DayRules } from '@/core/rules/rule-set';
import { advanceCountdown, MS_PER_SEC, SEC_PER_MIN } from '@/core/time/duration';

export const TIMER_STATES = ['running', 'paused', 'ended', 'stopped'] as const;
export type TimerState = (typeof TIMER_STATES)[number];

export type TimerSession = typeof timerSessions.$inferSelect;

export interface TimerRefund {
  refundMin: number;
  /** The part of `refundMin` that exceeds today's maximum. */
  toBankMin: number;
}

/** Returns `session` as it stands at `now`. A running session with no time left has ended. */
export function advanceSession(session: TimerSession, now: number): TimerSession {
  if (session.state !== 'running') {
    return session;
  }
  const countdown = advanceCountdown(session, now);
  return { ...session, ...countdown, state: countdown.remainingSec > 0 ? 'running' : 'ended' };
}

export function isActiveSession(session: TimerSession): boolean {
  return session.state === 'running' || session.state === 'paused';
}

/** Returns the instant at which a running session ends, or at which an ended one did. */
export function getSessionEndAt(session: TimerSession): number {
  return session.checkpointAt + session.remainingSec * MS_PER_SEC;
}

export function calculateRefund(
  session: TimerSession,
  todayMin: number,
  rules: DayRules,
): TimerRefund {
  const refundMin = Math.min(session.debitMin, Math.round(session.remainingSec / SEC_PER_MIN));
  return { refundMin, toBankMin: Math.max(0, refundMin - calculateFitMin(todayMin, rules)) };
}

export function hasEndedBefore(session: TimerSession, instant: number): boolean {
  return session.state === 'ended' && getSessionEndAt(session) < instant;
}
