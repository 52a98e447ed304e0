import { and, eq, gt, max, sql } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { ledgerEntries, streaks } from '@/core/database/schema';
import type { Services } from '@/core/services';
import type { Day } from '@/core/time/day';

interface Visit {
  lastRolloverDay: Day;
  lastSequence: number;
  streakDayCount: number;
}

export interface VisitChanges {
  isFirstVisitToday: boolean;
  /** The minutes that parents have approved since the last visit. */
  earnedMin: number;
  previousStreakDayCount: number;
}

function getStorageKey(profileId: string): string {
  return `visit.${profileId}`;
}

export function clearMemberVisit({ keyValueStorage }: Services, profileId: string): Promise<void> {
  return keyValueStorage.removeItem(getStorageKey(profileId));
}

async function sumEarnedMin(
  { db, today }: Context,
  profileId: string,
  lastVisit: Visit | null,
): Promise<number> {
  // Without a visit, as after a restore, only today's entries are news.
  const isNew = lastVisit
    ? gt(ledgerEntries.sequence, lastVisit.lastSequence)
    : eq(ledgerEntries.day, today);
  const isAward = and(eq(ledgerEntries.profileId, profileId), eq(ledgerEntries.type, 'earn'));
  // With `isAward` in the WHERE clause, SQLite would read the profile's whole history by its index.
  const [row] = await db
    .select({ earnedMin: sql<number | null>`sum(minutes) FILTER (WHERE ${isAward})` })
    .from(ledgerEntries)
    .where(isNew);
  return row?.earnedMin ?? 0;
}

/** Returns what happened since the member last opened their screens, and marks it as seen. */
export async function recordMemberVisit(
  context: Context,
  profileId: string,
): Promise<VisitChanges> {
  const { db, services, today } = context;
  const storageKey = getStorageKey(profileId);
  const json = await services.keyValueStorage.getItem(storageKey);
  const lastVisit = json ? (JSON.parse(json) as Visit) : null;

  const [ledger] = await db
    .select({ lastSequence: max(ledgerEntries.sequence) })
    .from(ledgerEntries);
  const [streak] = await db.select().from(streaks).where(eq(streaks.profileId, profileId));
  const visit: Visit = {
    lastRolloverDay: today,
    lastSequence: ledger?.lastSequence ?? 0,
    streakDayCount: streak?.current ?? 0,
  };
  await services.keyValueStorage.setItem(storageKey, JSON.stringify(visit));

  return {
    isFirstVisitToday: lastVisit?.lastRolloverDay !== today,
    earnedMin: await sumEarnedMin(context, profileId, lastVisit),
    previousStreakDayCount: lastVisit?.streakDayCount ?? visit.streakDayCount,
  };
}
