import { sql } from 'drizzle-orm';

import type { Db } from './database/database';
import { memoizeQuery } from './database/memoize-query';
import { balances, entitlements } from './database/schema';
import { type Entitlement, getPlan, type Plan } from './plans/plan';
import type { Services } from './services';
import { type Day, getLaterDay, getLocalDay } from './time/day';

/** The database and the facts that stay fixed for the duration of one query or command. */
export interface Context {
  db: Db;
  services: Services;
  now: number;
  timeZone: string;
  /** The date that the device shows. */
  deviceDay: Day;
  /** The last day that a rollover opened. */
  balanceDay: Day;
  /** The family's current day. It never moves backwards, so no allowance is repeated. */
  today: Day;
  entitlement: Entitlement | null;
  plan: Plan;
}

export interface CommandContext extends Context {
  /** Defers a change outside the database, which a rollback could not undo, until after the commit. */
  afterCommit: (effect: () => Promise<void>) => void;
}

// The join is a full one because either table can be empty.
const prepareContextQuery = memoizeQuery((db) =>
  db
    .select({ balanceDay: balances.day, entitlement: entitlements })
    .from(balances)
    .fullJoin(entitlements, sql`true`)
    .limit(1)
    .prepare(),
);

export async function loadContext(db: Db, services: Services): Promise<Context> {
  const [row] = await prepareContextQuery(db).all();
  const entitlement = row?.entitlement ?? null;
  const now = services.clock.getTime();
  const timeZone = services.clock.getTimeZone();
  const deviceDay = getLocalDay(now, timeZone);
  const balanceDay = row?.balanceDay ?? deviceDay;
  const today = getLaterDay(deviceDay, balanceDay);
  const plan = getPlan(entitlement, now);

  return { db, services, now, timeZone, deviceDay, balanceDay, today, entitlement, plan };
}
