import fc from 'fast-check';

import { ChunkShrinkingArbitrary } from './chunk-shrinking-arbitrary';
import { COMMAND_NAMES, type CommandName } from './commands';
import { type EventName, EVENTS } from './events';

export type StepName = CommandName | EventName;

/** A command or an event. `seed` selects its arguments from the data that exists when it runs. */
export interface Step {
  name: StepName;
  seed: number;
}

export const STEP_NAMES = [...COMMAND_NAMES, ...Object.keys(EVENTS)] as StepName[];

const GROUP_COUNT = 90;

/** Steps that depend on each other. Chosen one at a time, they would rarely come in this order. */
const RELATED_STEP_NAMES: StepName[][] = [
  ['saveTask', 'submitReport', 'submitReport', 'approveReportPartially', 'approveReports'],
  ['submitReport', 'requestRetry', 'advanceHours', 'resubmitReport', 'undoReviews'],
  ['importPack', 'submitReport', 'approveReports', 'removeOldPhotos', 'removeReportPhoto'],
  ['saveTask', 'logTask', 'logTask', 'logTask', 'transferMinutes'],
  ['adjustMinutes', 'transferMinutes', 'adjustMinutes', 'undoTransfer'],
  ['saveReward', 'requestReward', 'declineReward', 'requestReward', 'undoRewardDecision'],
  ['adjustMinutes', 'requestReward', 'transferMinutes', 'giveReward'],
  ['saveReward', 'transferMinutes', 'requestReward', 'withdrawRewardRequest'],
  ['saveRuleSet', 'grantMissingAllowances', 'startTimer', 'advanceMinutes', 'dismissEndedTimer'],
  ['startTimer', 'pauseTimer', 'advanceMinutes', 'resumeTimer', 'rewindMinutes', 'stopTimer'],
  ['saveRuleSet', 'startTimer', 'pauseTimer', 'advanceHours'],
  ['purchasePremium', 'saveProfile', 'archiveProfile', 'advanceHours', 'unarchiveProfile'],
  ['purchasePremium', 'saveRuleSet', 'saveRuleSet', 'saveCalendarExceptions', 'deleteRuleSet'],
  [
    'advanceDays',
    'submitReport',
    'approveReports',
    'requestReward',
    'rewindDays',
    'resetToDeviceDay',
  ],
];

function createStepArbitrary(name: StepName) {
  return fc.nat().map((seed): Step => ({ name, seed }));
}

const singleStepArbitrary = fc.tuple(fc.constantFrom(...STEP_NAMES).chain(createStepArbitrary));
const relatedStepsArbitrary = fc
  .constantFrom(...RELATED_STEP_NAMES)
  .chain((names) => fc.tuple(...names.map(createStepArbitrary)));
const groupArbitrary = fc.oneof(
  { arbitrary: singleStepArbitrary, weight: 3 },
  { arbitrary: relatedStepsArbitrary, weight: 1 },
);

export const sequenceArbitrary = new ChunkShrinkingArbitrary(
  fc
    .array(groupArbitrary, { minLength: GROUP_COUNT, maxLength: GROUP_COUNT })
    .map((groups) => groups.flat()),
);
