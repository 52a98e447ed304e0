import { THEME_NAMES } from '@/core/family/appearance';
import type { Settings } from '@/core/family/family-schema';
import { BUCKETS } from '@/core/ledger/ledger-entry';
import { REWARD_IDEAS } from '@/core/rewards/reward-ideas';
import { CARRY_MODES, DAY_TYPES } from '@/core/rules/rule-set';
import { NO_ENTITLEMENT } from '@/core/services/billing';
import { PACKS } from '@/core/tasks/packs';
import { WEEKDAYS } from '@/core/time/day';
import { MS_PER_HOUR } from '@/core/time/duration';
import { buildProfile, buildReward, buildTask, TEST_PIN, TEST_RECOVERY } from '@test/builders';

import type { CommandArgs, CommandName } from './commands';
import type { RandomInput } from './random-input';

const VALID_TEXTS = ['Maya', 'ليلى', '宿題 🌱', `O'Neil "Jr", <b>`, '007', 'null'];
const INVALID_TEXTS = [' ', 'x'.repeat(501)];
const INVALID_NUMBERS = [0, -1, 1.5, NaN, 10_000];
const INVALID_INPUT_PERCENT = 4;

function pickText(input: RandomInput) {
  return input.pickOne(input.pickBoolean(INVALID_INPUT_PERCENT) ? INVALID_TEXTS : VALID_TEXTS);
}

function pickNumber(input: RandomInput, max: number) {
  return input.pickBoolean(INVALID_INPUT_PERCENT)
    ? input.pickOne(INVALID_NUMBERS)
    : input.pickInteger(1, max);
}

function pickPin(input: RandomInput) {
  return input.pickBoolean(80) ? TEST_PIN : input.pickOne(['135790', '12']);
}

function pickReportDetails(input: RandomInput) {
  const photoUri = input.pickBoolean(80) ? input.services.photos.addPhoto() : null;
  return { quantity: pickNumber(input, 3), note: pickText(input), photoUri };
}

function pickReportIds(input: RandomInput) {
  const id = input.pickNewOrStoredId('report', input.snapshot.reports, 5);
  return { id, profileId: input.pickProfileId(), taskId: input.pickTaskId() };
}

/** Lists the `refId` of each entry that `transferMinutes` or `adjustMinutes` wrote. */
function listTransfers({ snapshot }: RandomInput) {
  return snapshot.ledgerEntries.flatMap(({ refId }) =>
    refId?.startsWith('transfer') ? [{ id: refId }] : [],
  );
}

function pickBalanceChange(input: RandomInput, maxMin: number) {
  const refId = input.pickNewOrStoredId('transfer', listTransfers(input), 5);
  return { refId, profileId: input.pickProfileId(), minutes: pickNumber(input, maxMin) };
}

function pickRuleSet(input: RandomInput) {
  const { id, dayType, profileId } = input.pickBoolean()
    ? input.pickOne(input.snapshot.ruleSets)
    : {
        id: input.createId('ruleSet'),
        dayType: input.pickOne(DAY_TYPES),
        profileId: input.pickOne([null, input.pickProfileId()]),
      };
  return {
    id,
    dayType,
    profileId,
    name: pickText(input),
    allowanceMin: input.pickOne([0, 20, 45, 90]),
    maxAvailableMin: input.pickOne([15, 60, 120]),
    carryMode: input.pickOne(CARRY_MODES),
    carryCapMin: pickNumber(input, 40),
    specialRanges: [{ ...input.pickDayRange(-2, 5), isYearly: input.pickBoolean() }],
  };
}

function pickTask(input: RandomInput) {
  return buildTask({
    id: input.pickNewOrStoredId('task', input.snapshot.tasks, 40),
    title: pickText(input),
    valueMin: pickNumber(input, 60),
    countable: input.pickBoolean(),
    dailyLimit: pickNumber(input, 3),
    weekdays: input.pickSubset(WEEKDAYS, 90),
    assignedProfileIds: input.pickProfileIds(15),
    isShared: input.pickBoolean(),
    active: input.pickBoolean(90),
  });
}

function pickSettings(input: RandomInput): Partial<Settings> {
  const settings: Partial<Settings> = {
    name: pickText(input),
    theme: input.pickOne(THEME_NAMES),
    weekendDays: input.pickSubset(WEEKDAYS),
    straightToToday: input.pickBoolean(80),
    timerEndAlert: input.pickBoolean(),
    timerWarningAlert: input.pickBoolean(),
    reviewReminderHour: input.pickOne([null, 0, 18]),
  };
  return Object.fromEntries(input.pickSubset(Object.entries(settings)));
}

/** The arguments of each command: mostly valid for the current data, sometimes stale or invalid. */
export const COMMAND_GENERATORS: {
  [Name in CommandName]: (input: RandomInput) => CommandArgs<Name>;
} = {
  // Family, PIN and plan
  createFamily: (input) => [
    {
      name: 'The Okafor family',
      credentials: { pin: TEST_PIN, recovery: TEST_RECOVERY },
      profile: buildProfile({ id: input.createId('profile') }),
    },
  ],
  updateSettings: (input) => [pickSettings(input)],
  changePin: (input) => [{ currentPin: pickPin(input), newPin: pickPin(input) }],
  changeRecovery: (input) => [{ currentPin: pickPin(input), recovery: TEST_RECOVERY }],
  resetPin: (input) => [
    { recoveryAnswer: input.pickOne([TEST_RECOVERY.answer, 'Wrong']), newPin: pickPin(input) },
  ],
  saveEntitlement: (input) => {
    const expiresAt = input.services.clock.time + input.pickInteger(1, 240) * MS_PER_HOUR;
    return [{ ...NO_ENTITLEMENT, isPremium: true, expiresAt }];
  },

  // Profiles
  saveProfile: (input) => {
    const id = input.pickNewOrStoredId('profile', input.snapshot.profiles, 25);
    return [buildProfile({ id, name: pickText(input) })];
  },
  archiveProfile: (input) => [input.pickProfileId()],
  unarchiveProfile: (input) => [input.pickId(input.snapshot.profiles, ({ archived }) => archived)],
  setRestDays: (input) => [
    {
      ...input.pickDayRange(-12, 2),
      profileIds: input.pickProfileIds(70),
      isRestDay: input.pickBoolean(70),
    },
  ],

  // Tasks, reports and reviews
  saveTask: (input) => [pickTask(input)],
  deleteTask: (input) => [input.pickTaskId()],
  importPack: (input) => {
    const pack = input.pickOne(PACKS);
    const taskKeys = input.pickSubset(pack.tasks, 25).map(({ key }) => key);
    return [{ packId: pack.id, taskKeys, assignedProfileIds: input.pickProfileIds(15) }];
  },
  submitReport: (input) => [{ ...pickReportIds(input), ...pickReportDetails(input) }],
  resubmitReport: (input) => [input.pickReportId('retry'), pickReportDetails(input)],
  deleteReport: (input) => [input.pickReportId('pending', 'retry')],
  removeReportPhoto: (input) => [
    input.pickId(input.snapshot.reports, ({ photoUri, awardedMin }) =>
      Boolean(photoUri && awardedMin),
    ),
  ],
  removeOldPhotos: (input) => [input.pickOne(['week', 'month'])],
  approveReports: (input) => [
    Array.from({ length: input.pickOne([1, 1, 2]) }, () => input.pickReportId('pending')),
  ],
  approveReportPartially: (input) => {
    const awardedMin = input.pickOne([0, pickNumber(input, 20)]);
    return [{ reportId: input.pickReportId('pending'), awardedMin, comment: pickText(input) }];
  },
  requestRetry: (input) => [input.pickReportId('pending'), pickText(input)],
  undoReviews: (input) => [
    Array.from({ length: input.pickOne([1, 1, 2]) }, () =>
      input.pickReportId('approved', 'partial', 'retry'),
    ),
  ],
  logTask: (input) => [
    { ...pickReportIds(input), quantity: pickNumber(input, 3), day: input.pickDay(-8, 0) },
  ],
  undoLoggedTask: (input) => [input.pickReportId('approved')],

  // Transfers
  transferMinutes: (input) => {
    const type = input.pickOne(['toToday', 'toBank', 'toReserve', 'reserveRefund']);
    return [{ ...pickBalanceChange(input, 30), type }];
  },
  adjustMinutes: (input) => [
    {
      ...pickBalanceChange(input, 60),
      bucket: input.pickOne(BUCKETS),
      direction: input.pickBoolean(70) ? 'add' : 'remove',
      reason: pickText(input),
    },
  ],
  undoTransfer: (input) => [input.pickId(listTransfers(input))],

  // Rewards
  saveReward: (input) => [
    buildReward({
      id: input.pickNewOrStoredId('reward', input.snapshot.rewards, 40),
      name: pickText(input),
      costMin: pickNumber(input, 30),
      assignedProfileIds: input.pickProfileIds(15),
    }),
  ],
  deleteReward: (input) => [input.pickRewardId()],
  addRewardIdeas: (input) => [
    { ideaKeys: [input.pickOne(REWARD_IDEAS).key], assignedProfileIds: input.pickProfileIds(15) },
  ],
  setRewardGoal: (input) => [input.pickProfileId(), input.pickOne([null, input.pickRewardId()])],
  requestReward: (input) => [input.pickProfileId(), input.pickRewardId()],
  giveReward: (input) => [input.pickRequestId('requested')],
  declineReward: (input) => [input.pickRequestId('requested')],
  withdrawRewardRequest: (input) => [input.pickRequestId('requested')],
  undoRewardDecision: (input) => [input.pickRequestId('given', 'declined')],

  // Rules and days
  saveRuleSet: (input) => [pickRuleSet(input)],
  deleteRuleSet: (input) => [
    input.pickId(input.snapshot.ruleSets, ({ dayType }) => dayType !== 'default'),
  ],
  saveCalendarExceptions: (input) => {
    const ruleSetId = input.pickOne([null, input.pickId(input.snapshot.ruleSets)]);
    return [{ ...input.pickDayRange(-1, 5), ruleSetId }];
  },
  deleteCalendarExceptions: (input) => [input.pickDayRange(-1, 5)],
  grantMissingAllowances: (input) => [input.pickProfileIds(80)],
  resetToDeviceDay: () => [],

  // Timer
  startTimer: (input) => {
    const balances = input.snapshot.balances.map((row) => ({ ...row, id: row.profileId }));
    return [input.pickId(balances, ({ todayMin }) => todayMin > 0), pickNumber(input, 15)];
  },
  pauseTimer: (input) => [input.pickTimerProfileId('running')],
  resumeTimer: (input) => [input.pickTimerProfileId('paused')],
  stopTimer: (input) => [input.pickTimerProfileId('running', 'paused')],
  dismissEndedTimer: (input) => [input.pickTimerProfileId('running', 'ended')],
  checkpointTimers: () => [],
  rescheduleTimerNotifications: () => [],
};
