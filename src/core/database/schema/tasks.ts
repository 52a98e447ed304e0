import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { IconName } from '@/core/pictures';
import type { ReportStatus } from '@/core/reports/report';
import type { StreakSnapshot } from '@/core/streaks/calculate-streak';
import type { TimeOfDay } from '@/core/tasks/task';
import type { Weekday } from '@/core/time/day';

import { profiles } from './';

export const tasks = sqliteTable('Task', {
  id: text().primaryKey(),
  title: text().notNull(),
  icon: text().$type<IconName>().notNull(),
  valueMin: integer().notNull(),
  countable: integer({ mode: 'boolean' }).notNull(),
  dailyLimit: integer().notNull(),
  weekdays: text({ mode: 'json' }).$type<Weekday[]>().notNull(),
  timeOfDay: text().$type<TimeOfDay>().notNull(),
  /** Empty means every profile. */
  assignedProfileIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  /** A shared task has one `dailyLimit` for the whole family. */
  isShared: integer({ mode: 'boolean' }).notNull(),
  isCustom: integer({ mode: 'boolean' }).notNull(),
  packId: text(),
  packTaskKey: text(),
  active: integer({ mode: 'boolean' }).notNull(),
  createdAt: integer().notNull(),
  deletedAt: integer(),
});

/** Copies the task's title, icon and value, so that editing the task never changes an award. */
export const reports = sqliteTable(
  'Report',
  {
    id: text().primaryKey(),
    profileId: text()
      .notNull()
      .references(() => profiles.id),
    taskId: text()
      .notNull()
      .references(() => tasks.id),
    title: text().notNull(),
    icon: text().$type<IconName>().notNull(),
    valueMin: integer().notNull(),
    countable: integer({ mode: 'boolean' }).notNull(),
    quantity: integer().notNull(),
    note: text(),
    /** A file name in the photo directory. */
    photoUri: text(),
    status: text().$type<ReportStatus>().notNull(),
    awardedMin: integer(),
    parentComment: text(),
    /** The `parentComment` at the last resubmission, which undoing a later review restores. */
    retryComment: text(),
    day: text().notNull(),
    createdAt: integer().notNull(),
    reviewedAt: integer(),
  },
  (table) => [
    index('Report_day').on(table.day),
    index('Report_status_reviewedAt').on(table.status, table.reviewedAt),
    index('Report_status_day_photoUri')
      .on(table.status, table.day, table.photoUri)
      .where(sql`photoUri IS NOT NULL`),
  ],
);

export const restDays = sqliteTable(
  'RestDay',
  {
    profileId: text()
      .notNull()
      .references(() => profiles.id),
    day: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.day] })],
);

/** A cache of what `calculateStreak` derives from reports and rest days. */
export const streaks = sqliteTable('Streak', {
  profileId: text()
    .primaryKey()
    .references(() => profiles.id),
  current: integer().notNull().default(0),
  best: integer().notNull().default(0),
  lastDay: text(),
  /** The streak a week ago, from which a recalculation resumes without reading older reports. */
  checkpoint: text({ mode: 'json' }).$type<StreakSnapshot>(),
});
