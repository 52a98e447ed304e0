import type { Context } from '@/core/context';
import { getBalance } from '@/core/ledger/balances';
import { buildTransfer, type LedgerEntry } from '@/core/ledger/ledger-entry';
import { writeLedger } from '@/core/ledger/write-ledger';
import type { DayRules } from '@/core/rules/rule-set';

import { calculateRefund, type TimerRefund, type TimerSession } from './timer-session';
import { updateSession } from './update-session';

/** Stops `session` and returns its unused minutes to the day of `timestamp`. */
export async function refundSession(
  context: Context,
  session: TimerSession,
  rules: DayRules,
  timestamp: Pick<LedgerEntry, 'day' | 'at'>,
): Promise<TimerRefund> {
  const { todayMin } = await getBalance(context, session.profileId);
  const refund = calculateRefund(session, todayMin, rules);
  const origin = { profileId: session.profileId, refId: session.id, ...timestamp };

  await updateSession(context, { ...session, state: 'stopped', dismissed: true });
  await writeLedger(context, [
    { ...origin, type: 'timerReturn', bucket: 'today', minutes: refund.refundMin },
    ...buildTransfer({ ...origin, type: 'toBank', minutes: refund.toBankMin }),
  ]);
  return refund;
}
