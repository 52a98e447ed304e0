import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ColorSchemeSetting, ThemeName } from '@/core/family/appearance';
import type { AvatarName, ColourName } from '@/core/pictures';
import type { Weekday } from '@/core/time/day';

/** Has no row before onboarding and one row afterwards. */
export const familySpaces = sqliteTable('FamilySpace', {
  id: text().primaryKey(),
  name: text().notNull(),
  pinHash: text().notNull(),
  pinSalt: text().notNull(),
  pinLength: integer().notNull(),
  recoveryQ: text().notNull(),
  recoveryHash: text().notNull(),
  recoverySalt: text().notNull(),
  createdAt: integer().notNull(),
  theme: text().$type<ThemeName>().notNull().default('forest'),
  colorScheme: text().$type<ColorSchemeSetting>().notNull().default('system'),
  analyticsOptIn: integer({ mode: 'boolean' }).notNull().default(false),
  weekendDays: text({ mode: 'json' }).$type<Weekday[]>().notNull().default([0, 6]),
  straightToToday: integer({ mode: 'boolean' }).notNull().default(false),
  timerEndAlert: integer({ mode: 'boolean' }).notNull().default(true),
  timerWarningAlert: integer({ mode: 'boolean' }).notNull().default(false),
  /** The hour (0 to 23) of the daily review reminder; `null` turns it off. */
  reviewReminderHour: integer(),
  checklistDismissed: integer({ mode: 'boolean' }).notNull().default(false),
  lastBackupAt: integer(),
});

export const profiles = sqliteTable('Profile', {
  id: text().primaryKey(),
  name: text().notNull(),
  colour: text().$type<ColourName>().notNull(),
  avatar: text().$type<AvatarName>().notNull(),
  archived: integer({ mode: 'boolean' }).notNull().default(false),
  /** The reward that the member is saving for. */
  goalRewardId: text(),
  createdAt: integer().notNull(),
});

/** Has no row until the store first answers, and one row afterwards. */
export const entitlements = sqliteTable('Entitlement', {
  id: integer().primaryKey(),
  isPremium: integer({ mode: 'boolean' }).notNull(),
  productId: text(),
  expiresAt: integer(),
  /** The next billing date, when the store gives one. `expiresAt` can be later. */
  renewsAt: integer(),
  lastVerifiedAt: integer().notNull(),
  /** The `expiresAt` that a rollover has already asked the store about. */
  queriedExpiresAt: integer(),
});
