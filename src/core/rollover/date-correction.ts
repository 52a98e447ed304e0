import { gt } from 'drizzle-orm';

import type { CommandContext, Context } from '@/core/context';
import { balances, rolloverEffects } from '@/core/database/schema';
import type { NewLedgerEntry } from '@/core/ledger/ledger-entry';
import { writeLedger } from '@/core/ledger/write-ledger';
import { RefusalError } from '@/core/refusal';
import { rebuildStreak } from '@/core/streaks/refresh-streak';
import { countDaysBetween } from '@/core/time/day';

// A flight west can put the device one day behind, which the next morning corrects.
const MIN_CORRECTABLE_DAY_COUNT = 2;

export function isDeviceDateBehind({
  deviceDay,
  today,
}: Pick<Context, 'deviceDay' | 'today'>): boolean {
  return countDaysBetween(deviceDay, today) >= MIN_CORRECTABLE_DAY_COUNT;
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
      return { profileId, type: 'adjust', bucket, minutes, reason: 'The date was corrected' };
    });
    await writeLedger(correctedContext, entries);
    await rebuildStreak(correctedContext, profileId);
  }
}
