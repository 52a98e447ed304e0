import { and, eq, gt } from 'drizzle-orm';

import type { CommandContext, Context } from '@/core/context';
import { balances, ledgerEntries, reports, rolloverEffects } from '@/core/database/schema';
import type { NewLedgerEntry } from '@/core/ledger/ledger-entry';
import { buildReversal, selectEffectiveEntries } from '@/core/ledger/reverse-entries';
import { writeLedger } from '@/core/ledger/write-ledger';
import { RefusalError } from '@/core/refusal';
import { listOpenRewardRequests } from '@/core/rewards/reward-queries';
import { refundRequest } from '@/core/rewards/reward-requests';
import { refreshStreak } from '@/core/streaks/refresh-streak';
import { countDaysBetween } from '@/core/time/day';

// A flight west can put the device one day behind, which the next morning corrects.
const MIN_CORRECTABLE_DAY_COUNT = 2;
const CORRECTION_REASON = 'The date was corrected';

export function isDeviceDateBehind({
  deviceDay,
  today,
}: Pick<Context, 'deviceDay' | 'today'>): boolean {
  return countDaysBetween(deviceDay, today) >= MIN_CORRECTABLE_DAY_COUNT;
}

/** An open request would keep the minutes of future allowances out of the bank's correction. */
async function refundFutureRequests(context: Context): Promise<void> {
  const requests = await listOpenRewardRequests(context);
  for (const request of requests.filter(({ day }) => day > context.today)) {
    await refundRequest(context, request);
  }
}

/** Moves the reports after `today` to `today`. Each award is reversed and written again there. */
async function moveFutureReports(context: Context): Promise<void> {
  const { db, today } = context;
  await db.update(reports).set({ day: today }).where(gt(reports.day, today));
  const futureAwards = await db
    .select()
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.type, 'earn'), gt(ledgerEntries.day, today)));
  const entries = selectEffectiveEntries(futureAwards).flatMap((award): NewLedgerEntry[] => {
    const { profileId, type, bucket, minutes, refId, title, icon } = award;
    return [
      { ...buildReversal(award), reason: CORRECTION_REASON },
      { profileId, type, bucket, minutes, refId, title, icon },
    ];
  });
  await writeLedger(context, entries);
}

/**
 * Makes the device's date the current day, and reverses the net effect of the rollovers after it
 * as far as each bucket allows. Those days roll over again when they come.
 */
export async function resetToDeviceDay(context: CommandContext): Promise<void> {
  if (!isDeviceDateBehind(context)) {
    throw new RefusalError({ code: 'alreadyHandled' });
  }
  const { db, deviceDay } = context;
  const correctedContext = { ...context, today: deviceDay, balanceDay: deviceDay };
  await refundFutureRequests(correctedContext);
  await moveFutureReports(correctedContext);
  const futureEffects = await db
    .delete(rolloverEffects)
    .where(gt(rolloverEffects.day, deviceDay))
    .returning();

  for (const balance of await db.update(balances).set({ day: deviceDay }).returning()) {
    const { profileId } = balance;
    const effects = futureEffects.filter((effect) => effect.profileId === profileId);
    const entries = (['today', 'bank'] as const).map((bucket): NewLedgerEntry => {
      const netMin = effects.reduce((total, effect) => total + effect[`${bucket}Min`], 0);
      const minutes = -Math.min(netMin, balance[`${bucket}Min`]);
      return { profileId, type: 'adjust', bucket, minutes, reason: CORRECTION_REASON };
    });
    await writeLedger(correctedContext, entries);
    await refreshStreak(correctedContext, profileId, deviceDay);
  }
}
