import { archiveProfile } from '@/core/profiles/profile-commands';
import { requireFound } from '@/core/refusal';
import { approveReports, requestRetry } from '@/core/reports/review-commands';
import { setRewardGoal } from '@/core/rewards/reward-commands';
import { REWARD_IDEAS } from '@/core/rewards/reward-ideas';
import { declineReward } from '@/core/rewards/reward-requests';
import { saveCalendarExceptions } from '@/core/rules/calendar-exceptions';
import { saveRuleSet } from '@/core/rules/rule-set-commands';
import { NO_ENTITLEMENT } from '@/core/services/billing';
import { PACKS } from '@/core/tasks/packs';
import { addDays } from '@/core/time/day';
import { startTimer } from '@/core/timer/timer-commands';
import {
  buildProfile,
  buildReward,
  buildRuleSet,
  buildTask,
  TEST_PIN,
  TEST_RECOVERY,
} from '@test/builders';
import type { CommandArgs, CommandName } from '@test/properties/commands';

import { type Fixture, FIXTURE_DAY } from './fixture';

type Scenario<Args> = (fixture: Fixture) => Args | Promise<Args>;

const FUTURE_RANGE = { startDay: addDays(FIXTURE_DAY, 2), endDay: addDays(FIXTURE_DAY, 4) };

async function arrangeApprovedReport({ family, reportId }: Fixture) {
  await family.runCommand(approveReports, [reportId]);
  return reportId;
}

/** An undo is refused after a rollover that expires minutes, so the rules carry all of them. */
function arrangeFullCarryOver({ family }: Fixture) {
  return family.setDefaultRules({ carryMode: 'all' });
}

/** Starts a timer and lets it run for 1 minute. */
async function arrangeTimer({ family, profileId }: Fixture, debitMin = 30) {
  await family.runCommand(startTimer, profileId, debitMin);
  family.services.clock.advance({ minutes: 1 });
  return profileId;
}

async function arrangeRuleSetWithExceptions({ family }: Fixture) {
  const ruleSet = buildRuleSet({ dayType: 'weekend' });
  await family.runCommand(saveRuleSet, ruleSet);
  await family.runCommand(saveCalendarExceptions, { ...FUTURE_RANGE, ruleSetId: ruleSet.id });
  return ruleSet.id;
}

/** Each scenario arranges what its command needs, and returns arguments with which it succeeds. */
export const SCENARIOS: { [Name in CommandName]: Scenario<CommandArgs<Name>> } = {
  // Family, PIN and plan
  createFamily: async ({ family }) => {
    await family.core.eraseDatabase();
    const credentials = { pin: TEST_PIN, recovery: TEST_RECOVERY };
    return [{ name: 'The Okafor family', credentials, profile: buildProfile() }];
  },
  updateSettings: async (fixture) => {
    await arrangeTimer(fixture);
    return [{ timerEndAlert: false }];
  },
  changePin: () => [{ currentPin: TEST_PIN, newPin: '1357' }],
  changeRecovery: () => [{ currentPin: TEST_PIN, recovery: { ...TEST_RECOVERY, answer: 'Baker' } }],
  resetPin: () => [{ recoveryAnswer: TEST_RECOVERY.answer, newPin: '1357' }],
  saveEntitlement: () => [NO_ENTITLEMENT],

  // Profiles
  saveProfile: () => [buildProfile()],
  archiveProfile: ({ siblingId }) => [siblingId],
  unarchiveProfile: async ({ family, siblingId }) => {
    await family.runCommand(archiveProfile, siblingId);
    return [siblingId];
  },
  setRestDays: ({ profileId, siblingId }) => [
    { ...FUTURE_RANGE, profileIds: [profileId, siblingId], isRestDay: true },
  ],

  // Tasks, reports and reviews
  saveTask: () => [buildTask()],
  deleteTask: ({ taskId }) => [taskId],
  importPack: () => {
    const { id, tasks } = requireFound(PACKS[0]);
    return [{ packId: id, taskKeys: tasks.map(({ key }) => key), assignedProfileIds: [] }];
  },
  submitReport: ({ family, profileId, taskId }) => {
    const photoUri = family.services.photos.addPhoto();
    return [{ id: 'new', profileId, taskId, quantity: 1, note: '', photoUri }];
  },
  resubmitReport: async ({ family, reportId }) => {
    await family.runCommand(requestRetry, reportId, 'Try again');
    return [reportId, { quantity: 1, note: '', photoUri: family.services.photos.addPhoto() }];
  },
  deleteReport: ({ reportId }) => [reportId],
  removeReportPhoto: async (fixture) => [await arrangeApprovedReport(fixture)],
  removeOldPhotos: async (fixture) => {
    await arrangeApprovedReport(fixture);
    await fixture.family.advanceTime({ days: 8 });
    return ['week'];
  },
  approveReports: async ({ family, taskId, reportId, siblingId }) => [
    [reportId, await family.addReport(taskId, { profileId: siblingId })],
  ],
  approveReportPartially: ({ reportId }) => [{ reportId, awardedMin: 12, comment: 'Nearly' }],
  requestRetry: ({ reportId }) => [reportId, 'Try again'],
  undoReviews: async (fixture) => {
    await arrangeFullCarryOver(fixture);
    return [[await arrangeApprovedReport(fixture)]];
  },
  logTask: ({ profileId, taskId }) => [
    { id: 'new', profileId, taskId, quantity: 1, day: addDays(FIXTURE_DAY, -1) },
  ],
  undoLoggedTask: async (fixture) => {
    await arrangeFullCarryOver(fixture);
    return [await arrangeApprovedReport(fixture)];
  },

  // Transfers
  transferMinutes: ({ profileId }) => [{ refId: 'new', profileId, type: 'toToday', minutes: 10 }],
  adjustMinutes: ({ profileId }) => [
    { refId: 'new', profileId, bucket: 'bank', direction: 'remove', minutes: 10, reason: 'Typo' },
  ],
  undoTransfer: async (fixture) => {
    await arrangeFullCarryOver(fixture);
    return [fixture.transferId];
  },

  // Rewards
  saveReward: () => [buildReward()],
  deleteReward: ({ rewardId }) => [rewardId],
  addRewardIdeas: () => [{ ideaKeys: REWARD_IDEAS.map(({ key }) => key), assignedProfileIds: [] }],
  setRewardGoal: ({ siblingId, rewardId }) => [siblingId, rewardId],
  requestReward: async ({ family, profileId }) => {
    const rewardId = await family.addReward();
    await family.runCommand(setRewardGoal, profileId, rewardId);
    return [profileId, rewardId];
  },
  giveReward: ({ requestId }) => [requestId],
  declineReward: ({ requestId }) => [requestId],
  withdrawRewardRequest: ({ requestId }) => [requestId],
  undoRewardDecision: async ({ family, requestId }) => {
    await family.runCommand(declineReward, requestId);
    return [requestId];
  },

  // Rules and days
  saveRuleSet: ({ profileId }) => [buildRuleSet({ dayType: 'weekend', profileId })],
  deleteRuleSet: async (fixture) => [await arrangeRuleSetWithExceptions(fixture)],
  saveCalendarExceptions: async (fixture) => {
    await arrangeRuleSetWithExceptions(fixture);
    return [{ ...FUTURE_RANGE, ruleSetId: null }];
  },
  deleteCalendarExceptions: async (fixture) => {
    await arrangeRuleSetWithExceptions(fixture);
    return [FUTURE_RANGE];
  },
  grantMissingAllowances: ({ profileId, siblingId }) => [[profileId, siblingId]],
  resetToDeviceDay: async ({ family }) => {
    await family.advanceTime({ days: 3 });
    await family.advanceTime({ days: -3 });
    return [];
  },

  // Timer
  startTimer: async (fixture) => [await arrangeTimer(fixture, 1), 20],
  pauseTimer: async (fixture) => [await arrangeTimer(fixture)],
  resumeTimer: ({ siblingId }) => [siblingId],
  stopTimer: async (fixture) => [await arrangeTimer(fixture)],
  dismissEndedTimer: async (fixture) => [await arrangeTimer(fixture, 1)],
  checkpointTimers: async (fixture) => {
    await arrangeTimer(fixture);
    return [];
  },
  rescheduleTimerNotifications: async (fixture) => {
    await arrangeTimer(fixture);
    return [];
  },
};
