import { getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod/v3';

import * as tables from '@/core/database/schema';
import { BUCKETS, LEDGER_ENTRY_TYPES } from '@/core/ledger/ledger-entry';
import { adjustmentSchema, TRANSFER_MIN_RANGE } from '@/core/ledger/transfer-schema';
import { profileSchema } from '@/core/profiles/profile-schema';
import { getFullValueMin, REPORT_STATUSES } from '@/core/reports/report';
import { commentSchema, newReportSchema } from '@/core/reports/report-schema';
import { REWARD_REQUEST_STATUSES } from '@/core/rewards/reward';
import { rewardSchema } from '@/core/rewards/reward-schema';
import { hasRequiredRanges, ruleSetFieldsSchema } from '@/core/rules/rule-set-schema';
import { taskSchema } from '@/core/tasks/task-schema';
import { SEC_PER_MIN } from '@/core/time/duration';
import { TIMER_STATES } from '@/core/timer/timer-session';
import { createWholeNumberSchema, daySchema, idSchema } from '@/core/validation';

import { instantSchema } from './backup-format';

const int32Schema = createWholeNumberSchema({ min: -(2 ** 31), max: 2 ** 31 - 1 });

export interface BackupTable<Row = Record<string, unknown>> {
  name: string;
  table: SQLiteTable;
  rowSchema: z.ZodType<Row>;
}

/** Fails to compile when `rowSchema` lacks a column of `table`, which a restore would lose. */
function defineTable<Table extends SQLiteTable>(
  table: Table,
  rowSchema: z.ZodType<Table['$inferSelect']>,
): BackupTable<Table['$inferSelect']> {
  return { name: getTableName(table), table, rowSchema };
}

export const PROFILE_TABLE = defineTable(
  tables.profiles,
  profileSchema.extend({
    archived: z.boolean(),
    goalRewardId: idSchema.nullable(),
    createdAt: instantSchema,
  }),
);

export const TASK_TABLE = defineTable(
  tables.tasks,
  taskSchema.extend({
    isCustom: z.boolean(),
    packId: idSchema.nullable(),
    packTaskKey: idSchema.nullable(),
    createdAt: instantSchema,
    deletedAt: instantSchema.nullable(),
  }),
);

export const REWARD_TABLE = defineTable(
  tables.rewards,
  rewardSchema.extend({
    isCustom: z.boolean(),
    ideaKey: idSchema.nullable(),
    createdAt: instantSchema,
    deletedAt: instantSchema.nullable(),
  }),
);

const RULE_SET_TABLE = defineTable(
  tables.ruleSets,
  ruleSetFieldsSchema
    .extend({
      specialRanges: z.array(
        ruleSetFieldsSchema.shape.specialRanges.element.and(z.object({ createdAt: instantSchema })),
      ),
      createdAt: instantSchema,
    })
    .refine(hasRequiredRanges),
);

const CALENDAR_EXCEPTION_TABLE = defineTable(
  tables.calendarExceptions,
  z.object({ date: daySchema, ruleSetId: idSchema.nullable(), noAllowance: z.boolean() }),
);

const REST_DAY_TABLE = defineTable(
  tables.restDays,
  z.object({ profileId: idSchema, day: daySchema }),
);

export const REPORT_TABLE = defineTable(
  tables.reports,
  newReportSchema
    .extend({
      ...taskSchema.pick({ title: true, icon: true, valueMin: true, countable: true }).shape,
      note: newReportSchema.shape.note.nullable(),
      status: z.enum(REPORT_STATUSES),
      awardedMin: z.number().int().min(0).nullable(),
      parentComment: commentSchema.nullable(),
      retryComment: commentSchema.nullable(),
      day: daySchema,
      createdAt: instantSchema,
      reviewedAt: instantSchema.nullable(),
    })
    .refine((report) => (report.awardedMin ?? 0) <= getFullValueMin(report)),
);

const REWARD_REQUEST_TABLE = defineTable(
  tables.rewardRequests,
  rewardSchema.pick({ id: true, name: true, icon: true, costMin: true }).extend({
    profileId: idSchema,
    rewardId: idSchema,
    status: z.enum(REWARD_REQUEST_STATUSES),
    day: daySchema,
    at: instantSchema,
    decidedAt: instantSchema.nullable(),
  }),
);

const TIMER_SESSION_TABLE = defineTable(
  tables.timerSessions,
  z
    .object({
      id: idSchema,
      profileId: idSchema,
      state: z.enum(TIMER_STATES),
      debitMin: createWholeNumberSchema(TRANSFER_MIN_RANGE),
      remainingSec: z.number().int().min(0),
      checkpointAt: instantSchema,
      startedAt: instantSchema,
      pausedAt: instantSchema.nullable(),
      notificationId: z.string(),
      dismissed: z.boolean(),
    })
    .refine((session) => session.remainingSec <= session.debitMin * SEC_PER_MIN),
);

const LEDGER_ENTRY_TABLE = defineTable(
  tables.ledgerEntries,
  z.object({
    sequence: int32Schema.min(1),
    id: idSchema,
    profileId: idSchema,
    type: z.enum(LEDGER_ENTRY_TYPES),
    minutes: int32Schema,
    bucket: z.enum(BUCKETS),
    counterBucket: z.enum(BUCKETS).nullable(),
    refId: idSchema.nullable(),
    reversedEntryId: idSchema.nullable(),
    title: z
      .union([taskSchema.shape.title, rewardSchema.shape.name, ruleSetFieldsSchema.shape.name])
      .nullable(),
    icon: taskSchema.shape.icon.nullable(),
    reason: adjustmentSchema.shape.reason.nullable(),
    day: daySchema,
    at: instantSchema,
  }),
);

const ROLLOVER_EFFECT_TABLE = defineTable(
  tables.rolloverEffects,
  z.object({ profileId: idSchema, day: daySchema, bankMin: int32Schema, todayMin: int32Schema }),
);

/** Each table comes after the tables that its foreign keys refer to. */
export const BACKUP_TABLES: BackupTable[] = [
  PROFILE_TABLE,
  TASK_TABLE,
  REWARD_TABLE,
  RULE_SET_TABLE,
  CALENDAR_EXCEPTION_TABLE,
  REST_DAY_TABLE,
  REPORT_TABLE,
  REWARD_REQUEST_TABLE,
  TIMER_SESSION_TABLE,
  LEDGER_ENTRY_TABLE,
  ROLLOVER_EFFECT_TABLE,
];
