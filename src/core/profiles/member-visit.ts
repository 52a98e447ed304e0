import { and, eq, gt, inArray, max, sql } from 'drizzle-orm';

import type { Context } from '@/core/context';
import type { Core } from '@/core/core';
import { ledgerEntries, rewardRequests, streaks } from '@/core/database/schema';
import type { RewardRequest } from '@/core/rewards/reward';
import type { Services } from '@/core/services';
import { type FieldValidators, isString, readStoredJson } from '@/core/storage/stored-json';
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
  /** The reward requests that parents have given or declined since the last visit. */
  decidedRequests: RewardRequest[];
}

const VISIT_VALIDATORS: FieldValidators<Visit> = {
  lastRolloverDay: isString,
  lastSequence: Number.isInteger,
  streakDayCount: Number.isInteger,
};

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
  // When `lastVisit` is `null`, only entries of `today` are summed.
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

async function listDecidedRequests(
  { db }: Context,
  profileId: string,
  lastVisit: Visit,
): Promise<RewardRequest[]> {
  // Every decision writes a ledger entry whose `refId` is the request's id.
  const newRefIds = db
    .select({ refId: ledgerEntries.refId })
    .from(ledgerEntries)
    .where(gt(ledgerEntries.sequence, lastVisit.lastSequence));
  const requests = await db
    .select()
    .from(rewardRequests)
    .where(inArray(rewardRequests.id, newRefIds));
  return requests.filter(
    (request) =>
      request.profileId === profileId &&
      (request.status === 'given' || request.status === 'declined'),
  );
}

async function getChangesSinceVisit(
  context: Context,
  profileId: string,
  lastVisit: Visit | null,
): Promise<{ visit: Visit; changes: VisitChanges }> {
  const { db, today } = context;

  const [ledger] = await db
    .select({ lastSequence: max(ledgerEntries.sequence) })
    .from(ledgerEntries);
  const [streak] = await db.select().from(streaks).where(eq(streaks.profileId, profileId));
  const visit: Visit = {
    lastRolloverDay: today,
    lastSequence: ledger?.lastSequence ?? 0,
    streakDayCount: streak?.current ?? 0,
  };
  const changes = {
    isFirstVisitToday: lastVisit?.lastRolloverDay !== today,
    earnedMin: await sumEarnedMin(context, profileId, lastVisit),
    previousStreakDayCount: lastVisit?.streakDayCount ?? visit.streakDayCount,
    decidedRequests: lastVisit ? await listDecidedRequests(context, profileId, lastVisit) : [],
  };
  return { visit, changes };
}

/** Stores the current visit of `profileId` and returns the changes since the previous one. */
export async function recordMemberVisit(
  { services: { keyValueStorage }, runQuery }: Core,
  profileId: string,
): Promise<VisitChanges> {
  const storageKey = getStorageKey(profileId);
  const lastVisit = await readStoredJson<Visit>(keyValueStorage, storageKey, VISIT_VALIDATORS);
  const { visit, changes } = await runQuery(getChangesSinceVisit, profileId, lastVisit);
  await keyValueStorage.setItem(storageKey, JSON.stringify(visit));
  return changes;
}
