import type { entitlements } from '@/core/database/schema';
import { DEFAULT_THEME_NAME, type ThemeName } from '@/core/family/appearance';
import { RefusalError } from '@/core/refusal';
import { addDays, type Day, getLocalDay } from '@/core/time/day';

export type Entitlement = typeof entitlements.$inferSelect;

export type Plan = 'free' | 'premium';

export const FREE_LIMITS = { profiles: 1, customTasks: 5, customRewards: 1 } as const;
export const FREE_HISTORY_DAY_COUNT = 15;

export type LimitedFeature = keyof typeof FREE_LIMITS;

export const PREMIUM_FEATURES = [
  'profiles',
  'customTasks',
  'customRewards',
  'ruleSets',
  'calendarExceptions',
  'history',
  'exports',
  'themes',
] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

const FEATURES_BY_PLAN: Record<Plan, readonly PremiumFeature[]> = {
  free: [],
  premium: PREMIUM_FEATURES,
};

/** For a `LimitedFeature`, true means that `plan` has no limit. */
export function hasFeature(plan: Plan, feature: PremiumFeature): boolean {
  return FEATURES_BY_PLAN[plan].includes(feature);
}

export function getPlan(entitlement: Entitlement | null, now: number): Plan {
  return entitlement?.isPremium && now < (entitlement.expiresAt ?? Infinity) ? 'premium' : 'free';
}

/** Returns the plan at the start of `day`, for rollovers that run days later. */
export function getPlanOnDay(entitlement: Entitlement | null, day: Day, timeZone: string): Plan {
  if (!entitlement?.expiresAt) {
    return entitlement?.isPremium ? 'premium' : 'free';
  }
  return day <= getLocalDay(entitlement.expiresAt, timeZone) ? 'premium' : 'free';
}

export function requirePremium(plan: Plan, feature: PremiumFeature): void {
  if (!hasFeature(plan, feature)) {
    throw new RefusalError({ code: 'premiumRequired', feature });
  }
}

export function isAtLimit(plan: Plan, feature: LimitedFeature, itemCount: number): boolean {
  return !hasFeature(plan, feature) && itemCount >= FREE_LIMITS[feature];
}

/** Refuses unless one more item fits beside the `itemCount` that already count. */
export function requireBelowLimit(plan: Plan, feature: LimitedFeature, itemCount: number): void {
  if (isAtLimit(plan, feature, itemCount)) {
    throw new RefusalError({ code: 'premiumRequired', feature });
  }
}

/** Marks as read-only the counted `items` beyond the plan's limit. `items` are oldest first. */
export function markReadOnly<Item>(
  plan: Plan,
  feature: LimitedFeature,
  items: Item[],
  isCounted: (item: Item) => boolean,
): (Item & { isReadOnly: boolean })[] {
  const readOnlyItems = new Set(
    items.filter(isCounted).filter((_, index) => isAtLimit(plan, feature, index)),
  );
  return items.map((item) => ({ ...item, isReadOnly: readOnlyItems.has(item) }));
}

/** Returns the first day of visible history, or `null` when all of it is visible. */
export function getHistoryStartDay(plan: Plan, today: Day): Day | null {
  return hasFeature(plan, 'history') ? null : addDays(today, 1 - FREE_HISTORY_DAY_COUNT);
}

export function isThemeAvailable(plan: Plan, theme: ThemeName): boolean {
  return hasFeature(plan, 'themes') || theme === DEFAULT_THEME_NAME;
}
