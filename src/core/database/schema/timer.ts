import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TimerState } from '@/core/timer/timer-session';

import { profiles } from './family';

export const timerSessions = sqliteTable(
  'TimerSession',
  {
    id: text().primaryKey(),
    profileId: text()
      .notNull()
      .references(() => profiles.id),
    state: text().$type<TimerState>().notNull(),
    debitMin: integer().notNull(),
    remainingSec: integer().notNull(),
    /** The instant at which `remainingSec` was true. */
    checkpointAt: integer().notNull(),
    startedAt: integer().notNull(),
    pausedAt: integer(),
    notificationId: text().notNull(),
    /** False until the member stops the session or leaves its ended screen. */
    dismissed: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('TimerSession_dismissed').on(table.dismissed)],
);
