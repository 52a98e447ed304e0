import { formatCountdown } from '@/core/format/quantities';
import type { TimerSession } from '@/core/timer/timer-session';
import { useRemainingSec } from '@/state/timer';

/** The remaining time inside a `Text`. Only this component renders again each second. */
export function CountdownText({ session }: { session: TimerSession }): string {
  return formatCountdown(useRemainingSec(session));
}
