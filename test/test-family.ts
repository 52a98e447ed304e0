import { randomUUID } from 'node:crypto';

import { saveEntitlement } from '@/core/billing/entitlement';
import { type Core, openCore } from '@/core/core';
import { ledgerEntries } from '@/core/database/schema';
import { createFamily } from '@/core/family/family-commands';
import { getBalance } from '@/core/ledger/balances';
import { type BucketMinutes, BUCKETS, type LedgerEntryType } from '@/core/ledger/ledger-entry';
import { adjustMinutes } from '@/core/ledger/transfers';
import type { Plan } from '@/core/plans/plan';
import { saveProfile } from '@/core/profiles/profile-commands';
import type { ProfileInput } from '@/core/profiles/profile-schema';
import { listProfileSummaries } from '@/core/profiles/profile-summaries';
import { requireFound } from '@/core/refusal';
import { submitReport } from '@/core/reports/report-commands';
import { findReport } from '@/core/reports/report-queries';
import type { NewReport } from '@/core/reports/report-schema';
import { approveReports } from '@/core/reports/review-commands';
import { saveReward } from '@/core/rewards/reward-commands';
import { listOpenRewardRequests } from '@/core/rewards/reward-queries';
import { requestReward } from '@/core/rewards/reward-requests';
import type { RewardInput } from '@/core/rewards/reward-schema';
import { listRuleSets } from '@/core/rules/rule-config';
import { type DayRules, isFamilyDefault, type RuleSet } from '@/core/rules/rule-set';
import { saveRuleSet } from '@/core/rules/rule-set-commands';
import { saveTask } from '@/core/tasks/task-commands';
import type { TaskInput } from '@/core/tasks/task-schema';
import { checkpointTimers } from '@/core/timer/checkpoint-timers';

import {
  buildProfile,
  buildReward,
  buildRuleSet,
  buildTask,
  TEST_PIN,
  TEST_RECOVERY,
} from './builders';
import type { Duration } from './fakes/fake-clock';
import { createTestServices, type TestServices } from './test-services';

/** A family on real SQLite, with shortcuts that arrange data through the real commands. */
export class TestFamily {
  core: Core;
  readonly services: TestServices;
  /** The first profile, Maya. */
  readonly profileId: string;

  constructor(core: Core, services: TestServices, profileId: string) {
    this.core = core;
    this.services = services;
    this.profileId = profileId;
  }

  runCommand: Core['runCommand'] = (command, ...args) => this.core.runCommand(command, ...args);

  runQuery: Core['runQuery'] = (query, ...args) => this.core.runQuery(query, ...args);

  async restart() {
    await this.core.close();
    this.core = await openCore(this.services);
  }

  /** Moves the clock, then runs the command that the app runs at launch. */
  async advanceTime(duration: Duration) {
    this.services.clock.advance(duration);
    await this.runCommand(checkpointTimers);
  }

  /** Buys a year of Premium, or revokes it at once. */
  async setPlan(plan: Plan) {
    const { billing } = this.services;
    const product = requireFound(
      (await billing.getProducts()).find(({ period }) => period === 'yearly'),
    );
    await (plan === 'premium' ? billing.purchase(product.productId) : billing.clearPurchases());
    await this.runCommand(saveEntitlement, await billing.getEntitlement());
  }

  async setDefaultRules(rules: Partial<DayRules>) {
    const ruleSet = requireFound((await this.runQuery(listRuleSets)).find(isFamilyDefault));
    await this.runCommand(saveRuleSet, { ...ruleSet, ...rules });
  }

  async addRuleSet(overrides: Partial<RuleSet>) {
    const ruleSet = buildRuleSet(overrides);
    await this.runCommand(saveRuleSet, ruleSet);
    return ruleSet.id;
  }

  async addProfile(overrides: Partial<ProfileInput> = {}) {
    const profile = buildProfile({ name: 'Theo', colour: 'blue', avatar: 'bear', ...overrides });
    await this.runCommand(saveProfile, profile);
    return profile.id;
  }

  async addTask(overrides: Partial<TaskInput> = {}) {
    const task = buildTask(overrides);
    await this.runCommand(saveTask, task);
    return task.id;
  }

  async addReward(overrides: Partial<RewardInput> = {}) {
    const reward = buildReward(overrides);
    await this.runCommand(saveReward, reward);
    return reward.id;
  }

  async addReport(taskId: string, overrides: Partial<NewReport> = {}) {
    const report = {
      id: randomUUID(),
      profileId: this.profileId,
      taskId,
      quantity: 1,
      note: '',
      photoUri: null,
      ...overrides,
    };
    await this.runCommand(submitReport, report);
    return report.id;
  }

  async addApprovedReport(taskId: string, overrides: Partial<NewReport> = {}) {
    const reportId = await this.addReport(taskId, overrides);
    await this.runCommand(approveReports, [reportId]);
    return reportId;
  }

  async addRewardRequest(rewardId: string, profileId = this.profileId) {
    await this.runCommand(requestReward, profileId, rewardId);
    return requireFound((await this.runQuery(listOpenRewardRequests)).at(-1)).id;
  }

  /** Writes one `adjust` entry per bucket. */
  async addMinutes(amounts: Partial<BucketMinutes>, profileId = this.profileId) {
    for (const bucket of BUCKETS) {
      const minutes = amounts[`${bucket}Min`];
      if (minutes) {
        const adjustment = { profileId, bucket, minutes, reason: 'Opening balance' };
        await this.runCommand(adjustMinutes, {
          ...adjustment,
          refId: randomUUID(),
          direction: 'add',
        });
      }
    }
  }

  getBalance(profileId = this.profileId) {
    return this.runQuery(getBalance, profileId);
  }

  getReport(reportId: string) {
    return this.runQuery(findReport, reportId);
  }

  /** Returns the profile with its balance, streak and timer session. */
  async getSummary(profileId = this.profileId) {
    const summaries = await this.runQuery(listProfileSummaries);
    return requireFound(summaries.find(({ profile }) => profile.id === profileId));
  }

  /** Lists the whole ledger in order, or only its entries of `type`. */
  async listEntries(type?: LedgerEntryType) {
    const entries = await this.runQuery(async ({ db }) =>
      db.select().from(ledgerEntries).orderBy(ledgerEntries.sequence),
    );
    return entries.filter((entry) => !type || entry.type === type);
  }
}

export async function createTestFamily({
  plan = 'free',
  services = createTestServices(),
}: { plan?: Plan; services?: TestServices } = {}) {
  const profile = buildProfile();
  const family = new TestFamily(await openCore(services), services, profile.id);
  await family.runCommand(createFamily, {
    name: 'The Okafor family',
    credentials: { pin: TEST_PIN, recovery: TEST_RECOVERY },
    profile,
  });
  if (plan === 'premium') {
    await family.setPlan(plan);
  }
  return family;
}
