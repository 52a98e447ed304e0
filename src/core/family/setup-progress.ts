import type { Context } from '@/core/context';
import { reports } from '@/core/database/schema';
import { listRewards } from '@/core/rewards/reward-queries';
import { listRuleSets } from '@/core/rules/rule-config';
import { INITIAL_RULES, type RuleSet } from '@/core/rules/rule-set';
import { listTasks } from '@/core/tasks/task-queries';

export interface SetupProgress {
  hasTasks: boolean;
  hasOwnRules: boolean;
  hasRewards: boolean;
  hasReports: boolean;
}

function differsFromInitialRules(ruleSet: RuleSet): boolean {
  return (
    ruleSet.allowanceMin !== INITIAL_RULES.allowanceMin ||
    ruleSet.maxAvailableMin !== INITIAL_RULES.maxAvailableMin ||
    ruleSet.carryMode !== INITIAL_RULES.carryMode
  );
}

export async function getSetupProgress(context: Context): Promise<SetupProgress> {
  const firstReports = await context.db.select({ id: reports.id }).from(reports).limit(1);
  return {
    hasTasks: (await listTasks(context)).length > 0,
    hasOwnRules: (await listRuleSets(context)).some(differsFromInitialRules),
    hasRewards: (await listRewards(context)).length > 0,
    hasReports: firstReports.length > 0,
  };
}
