import type { Context } from '@/core/context';
import { entitlements } from '@/core/database/schema';
import { refuseOnFailure } from '@/core/refusal';
import type { StoreEntitlement } from '@/core/services/billing';
import { withTimeout } from '@/core/time/timeout';

const ENTITLEMENT_ROW_ID = 1;
const STORE_QUERY_TIMEOUT_MS = 10_000;

/** Awaits a call that has no timeout, because the user can stay in the store's sheet for minutes. */
export function awaitStoreCall<Result>(call: Promise<Result>): Promise<Result> {
  return refuseOnFailure(call, { code: 'storeUnavailable' });
}

/** Awaits a store query, and refuses with `storeUnavailable` on an error or after the timeout. */
export function awaitStoreQuery<Result>(query: Promise<Result>): Promise<Result> {
  return awaitStoreCall(withTimeout(query, STORE_QUERY_TIMEOUT_MS));
}

export async function saveEntitlement(context: Context, answer: StoreEntitlement): Promise<void> {
  const { db, now, entitlement } = context;
  // After a downgrade, `expiresAt` still tells a late rollover which of its days were Premium.
  const endedAt = entitlement?.expiresAt ? Math.min(entitlement.expiresAt, now) : null;
  const fields = {
    isPremium: answer.isPremium,
    productId: answer.productId,
    expiresAt: answer.isPremium ? answer.expiresAt : endedAt,
    renewsAt: answer.renewsAt,
    lastVerifiedAt: now,
  };
  await db
    .insert(entitlements)
    .values({ id: ENTITLEMENT_ROW_ID, ...fields })
    .onConflictDoUpdate({ target: entitlements.id, set: fields });
}

/** True when the stored subscription has run out and the store has not been asked about it. */
export function needsExpiryConfirmation({ entitlement, plan }: Context): boolean {
  return (
    plan === 'free' &&
    entitlement?.isPremium === true &&
    entitlement.queriedExpiresAt !== entitlement.expiresAt
  );
}

/** Asks the store before a rollover, so that a renewal never costs a Premium day. */
export async function confirmExpiry(context: Context): Promise<void> {
  const { db, services, entitlement } = context;
  await db.update(entitlements).set({ queriedExpiresAt: entitlement?.expiresAt });
  // Without an answer the stored `expiresAt` stands.
  const answer = await awaitStoreQuery(services.billing.getEntitlement()).catch(() => null);
  if (answer) {
    await saveEntitlement(context, answer);
  }
}
