import type { Context } from '@/core/context';
import { getBalance } from '@/core/ledger/balances';
import { buildTransfer, type LedgerEntry } from '@/core/ledger/ledger-entry';
import { listEffectiveEntries } from '@/core/ledger/reverse-entries';
import { writeLedger } from '@/core/ledger/write-ledger';
import { requireFound } from '@/core/refusal';
import type { DayRules } from '@/core/rules/rule-set';

import { calculateRefund, type TimerRefund, type TimerSession } from './timer-session';
import { updateSession } from './update-session';

/**
 * Stops `session` and returns its unused minutes. The `timerReturn` entry has the `day` of the
 * session's `timerUse` entry, so that no day's used minutes are negative.
 */
export async function refundSession(
  context: Context,
  session: TimerSession,
  rules: DayRules,
  timestamp: Pick<LedgerEntry, 'day' | 'at'>,
): Promise<TimerRefund> {
  const { todayMin } = await getBalance(context, session.profileId);
  const refund = calculateRefund(session, todayMin, rules);
  const entries = await listEffectiveEntries(context, session.id);
  const { day } = requireFound(entries.find(({ type }) => type === 'timerUse'));
  const origin = { profileId: session.profileId, refId: session.id, ...timestamp };

  await updateSession(context, { ...session, state: 'stopped', dismissed: true });
  await writeLedger(context, [
    { ...origin, type: 'timerReturn', bucket: 'today', minutes: refund.refundMin, day },
    ...buildTransfer({ ...origin, type: 'toBank', minutes: refund.toBankMin }),
  ]);
  return refund;
}
