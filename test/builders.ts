import { randomUUID } from 'node:crypto';

import type { ProfileInput } from '@/core/profiles/profile-schema';
import type { RewardInput } from '@/core/rewards/reward-schema';
import { INITIAL_RULES, type RuleSet } from '@/core/rules/rule-set';
import { DEFAULT_TASK_OPTIONS, type TaskInput } from '@/core/tasks/task-schema';

export const TEST_PIN = '2468';
export const TEST_RECOVERY = { question: 'What was my first job?', answer: 'Paper round' };

export function buildProfile(overrides: Partial<ProfileInput> = {}): ProfileInput {
  return { id: randomUUID(), name: 'Maya', colour: 'orange', avatar: 'fox', ...overrides };
}

export function buildTask(overrides: Partial<TaskInput> = {}): TaskInput {
  return {
    id: randomUUID(),
    title: 'Tidy my room',
    icon: 'broom',
    valueMin: 20,
    ...DEFAULT_TASK_OPTIONS,
    ...overrides,
  };
}

export function buildReward(overrides: Partial<RewardInput> = {}): RewardInput {
  return {
    id: randomUUID(),
    name: 'Bake together',
    icon: 'cookie',
    costMin: 45,
    kind: 'nonScreen',
    assignedProfileIds: [],
    ...overrides,
  };
}

export function buildRuleSet(overrides: Partial<RuleSet> = {}): RuleSet {
  return {
    ...INITIAL_RULES,
    id: randomUUID(),
    name: 'Rules',
    dayType: 'default',
    profileId: null,
    specialRanges: [],
    createdAt: 0,
    ...overrides,
  };
}
