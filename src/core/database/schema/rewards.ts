import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { IconName } from '@/core/pictures';
import type { RewardKind, RewardRequestStatus } from '@/core/rewards/reward';

import { profiles } from './family';

export const rewards = sqliteTable('Reward', {
  id: text().primaryKey(),
  name: text().notNull(),
  icon: text().$type<IconName>().notNull(),
  costMin: integer().notNull(),
  kind: text().$type<RewardKind>().notNull(),
  /** Empty means every profile. */
  assignedProfileIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  isCustom: integer({ mode: 'boolean' }).notNull(),
  ideaKey: text(),
  createdAt: integer().notNull(),
  deletedAt: integer(),
});

/** Copies the reward's name, icon and cost, so that editing the reward never changes a request. */
export const rewardRequests = sqliteTable(
  'RewardRequest',
  {
    id: text().primaryKey(),
    profileId: text()
      .notNull()
      .references(() => profiles.id),
    rewardId: text()
      .notNull()
      .references(() => rewards.id),
    name: text().notNull(),
    icon: text().$type<IconName>().notNull(),
    costMin: integer().notNull(),
    status: text().$type<RewardRequestStatus>().notNull(),
    day: text().notNull(),
    at: integer().notNull(),
    decidedAt: integer(),
  },
  (table) => [index('RewardRequest_status').on(table.status)],
);
