import { getTableColumns } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { memoizeQuery } from '@/core/database/memoize-query';
import { familySpaces } from '@/core/database/schema';
import { isThemeAvailable, type Plan } from '@/core/plans/plan';
import { requireFound } from '@/core/refusal';
import type { Locale } from '@/core/services/device-info';
import type { Day } from '@/core/time/day';

import { DEFAULT_THEME_NAME, type ThemeName } from './appearance';

const { pinHash, pinSalt, recoveryHash, recoverySalt, ...publicColumns } =
  getTableColumns(familySpaces);

export const secretColumns = { pinHash, pinSalt, recoveryHash, recoverySalt };

/** The family space without its hashes and salts, which only the PIN check reads. */
export type Family = Omit<typeof familySpaces.$inferSelect, keyof typeof secretColumns>;

export interface AppStatus {
  /** `null` before onboarding. */
  family: Family | null;
  plan: Plan;
  /** The family's theme, or the default one while the plan does not include it. */
  themeName: ThemeName;
  today: Day;
  deviceDay: Day;
  timeZone: string;
  locale: Locale;
}

const prepareFamilyQuery = memoizeQuery((db) =>
  db.select(publicColumns).from(familySpaces).prepare(),
);

export async function findFamily({ db }: Context): Promise<Family | undefined> {
  const [family] = await prepareFamilyQuery(db).all();
  return family;
}

export async function requireFamily(context: Context): Promise<Family> {
  return requireFound(await findFamily(context));
}

export async function getAppStatus(context: Context): Promise<AppStatus> {
  const { services, plan, today, deviceDay, timeZone } = context;
  const family = (await findFamily(context)) ?? null;
  const themeName =
    family && isThemeAvailable(plan, family.theme) ? family.theme : DEFAULT_THEME_NAME;
  const locale = services.deviceInfo.getLocale();
  return { family, plan, themeName, today, deviceDay, timeZone, locale };
}
