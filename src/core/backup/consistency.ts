import { type SQL, sql } from 'drizzle-orm';

import type { Db } from '@/core/database/database';
import {
  ledgerEntries,
  profiles,
  rewardRequests,
  rewards,
  ruleSets,
  tasks,
  timerSessions,
} from '@/core/database/schema';
import { TRANSFER_BUCKETS } from '@/core/ledger/ledger-entry';
import { type Refusal, RefusalError } from '@/core/refusal';

const ZERO_SUM_TYPES = [...Object.keys(TRANSFER_BUCKETS), 'carryOver'];

interface Violation {
  /** Returns a row when the data has this violation. */
  query: SQL;
  refusal: Refusal;
}

function selectUnknownAssignees(table: typeof tasks | typeof rewards): SQL {
  return sql`SELECT 1 FROM ${table}, json_each(assignedProfileIds) AS assignee
    WHERE assignee.value NOT IN (SELECT id FROM ${profiles})`;
}

/** The rules that span several rows and that no key of the database enforces. */
const VIOLATIONS: Record<string, Violation> = {
  noActiveProfile: {
    query: sql`SELECT 1 WHERE NOT EXISTS (SELECT 1 FROM ${profiles} WHERE NOT archived)`,
    refusal: { code: 'backupInvalidData', tableName: 'Profile' },
  },
  unknownGoalReward: {
    query: sql`SELECT 1 FROM ${profiles}
      WHERE goalRewardId IS NOT NULL AND goalRewardId NOT IN (SELECT id FROM ${rewards})`,
    refusal: { code: 'backupInvalidData', tableName: 'Profile' },
  },
  unknownTaskAssignee: {
    query: selectUnknownAssignees(tasks),
    refusal: { code: 'backupInvalidData', tableName: 'Task' },
  },
  unknownRewardAssignee: {
    query: selectUnknownAssignees(rewards),
    refusal: { code: 'backupInvalidData', tableName: 'Reward' },
  },
  noSingleDefaultRuleSet: {
    query: sql`SELECT 1 WHERE 1 <>
      (SELECT count(*) FROM ${ruleSets} WHERE dayType = 'default' AND profileId IS NULL)`,
    refusal: { code: 'backupInvalidData', tableName: 'RuleSet' },
  },
  concurrentTimerSessions: {
    query: sql`SELECT 1 FROM ${timerSessions} WHERE NOT dismissed
      GROUP BY profileId HAVING count(*) > 1`,
    refusal: { code: 'backupInvalidData', tableName: 'TimerSession' },
  },
  negativeBucket: {
    query: sql`SELECT 1 FROM ${ledgerEntries} GROUP BY profileId, bucket HAVING sum(minutes) < 0`,
    refusal: { code: 'backupInconsistentLedger' },
  },
  unbalancedTransfer: {
    query: sql`SELECT 1 FROM ${ledgerEntries} WHERE type IN ${ZERO_SUM_TYPES}
      GROUP BY refId, profileId, type HAVING sum(minutes) <> 0`,
    refusal: { code: 'backupInconsistentLedger' },
  },
  unknownReversedEntry: {
    query: sql`SELECT reversedEntryId FROM ${ledgerEntries} WHERE reversedEntryId IS NOT NULL
      EXCEPT SELECT id FROM ${ledgerEntries}`,
    refusal: { code: 'backupInconsistentLedger' },
  },
  uncoveredRequests: {
    query: sql`SELECT 1 FROM ${rewardRequests} AS request WHERE status = 'requested'
      GROUP BY profileId HAVING sum(costMin) > (SELECT total(minutes) FROM ${ledgerEntries}
        WHERE profileId = request.profileId AND bucket = 'reserved')`,
    refusal: { code: 'backupInconsistentLedger' },
  },
};

export async function requireConsistentData(db: Db): Promise<void> {
  for (const [violationName, { query, refusal }] of Object.entries(VIOLATIONS)) {
    const rows = await db.values(sql`${query} LIMIT 1`);
    if (rows.length > 0) {
      throw new RefusalError(refusal, { cause: violationName });
    }
  }
}
