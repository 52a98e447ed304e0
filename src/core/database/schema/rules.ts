import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CarryMode, DayType, SpecialRange } from '@/core/rules/rule-set';

import { profiles } from './family';

export const ruleSets = sqliteTable('RuleSet', {
  id: text().primaryKey(),
  name: text().notNull(),
  dayType: text().$type<DayType>().notNull(),
  /** `null` means the whole family. */
  profileId: text().references(() => profiles.id),
  allowanceMin: integer().notNull(),
  maxAvailableMin: integer().notNull(),
  carryMode: text().$type<CarryMode>().notNull(),
  carryCapMin: integer().notNull(),
  /** Empty unless `dayType` is `special`. */
  specialRanges: text({ mode: 'json' }).$type<SpecialRange[]>().notNull(),
  createdAt: integer().notNull(),
});

export const calendarExceptions = sqliteTable('CalendarException', {
  date: text().primaryKey(),
  ruleSetId: text().references(() => ruleSets.id, { onDelete: 'cascade' }),
  noAllowance: integer({ mode: 'boolean' }).notNull(),
});
