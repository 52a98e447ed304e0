import { saveEntitlement } from '@/core/billing/entitlement';
import type { Command, Core } from '@/core/core';
import { createFamily, updateSettings } from '@/core/family/family-commands';
import { adjustMinutes, transferMinutes, undoTransfer } from '@/core/ledger/transfers';
import { changePin, changeRecovery, resetPin } from '@/core/pin/pin-commands';
import { archiveProfile, saveProfile, unarchiveProfile } from '@/core/profiles/profile-commands';
import { logTask, undoLoggedTask } from '@/core/reports/log-task';
import {
  deleteReport,
  removeReportPhoto,
  resubmitReport,
  submitReport,
} from '@/core/reports/report-commands';
import {
  approveReportPartially,
  approveReports,
  requestRetry,
  undoReviews,
} from '@/core/reports/review-commands';
import { deleteReward, saveReward, setRewardGoal } from '@/core/rewards/reward-commands';
import { addRewardIdeas } from '@/core/rewards/reward-ideas';
import {
  declineReward,
  giveReward,
  requestReward,
  undoRewardDecision,
  withdrawRewardRequest,
} from '@/core/rewards/reward-requests';
import { resetToDeviceDay } from '@/core/rollover/date-correction';
import { grantMissingAllowances } from '@/core/rollover/missing-allowances';
import { deleteCalendarExceptions, saveCalendarExceptions } from '@/core/rules/calendar-exceptions';
import { deleteRuleSet, saveRuleSet } from '@/core/rules/rule-set-commands';
import { removeOldPhotos } from '@/core/storage/photo-usage';
import { setRestDays } from '@/core/streaks/rest-days';
import { importPack } from '@/core/tasks/packs';
import { deleteTask, saveTask } from '@/core/tasks/task-commands';
import { checkpointTimers } from '@/core/timer/checkpoint-timers';
import {
  dismissEndedTimer,
  pauseTimer,
  resumeTimer,
  startTimer,
  stopTimer,
} from '@/core/timer/timer-commands';
import { rescheduleTimerNotifications } from '@/core/timer/timer-notifications';

/**
 * Every command of core. commands.test.ts fails until a new command is listed here, and the
 * compiler then requires its entries in command-generators.ts and ../faults/scenarios.ts.
 */
const COMMANDS = {
  addRewardIdeas,
  adjustMinutes,
  resetToDeviceDay,
  approveReportPartially,
  approveReports,
  archiveProfile,
  changePin,
  changeRecovery,
  checkpointTimers,
  createFamily,
  declineReward,
  deleteCalendarExceptions,
  deleteReport,
  deleteReward,
  deleteRuleSet,
  deleteTask,
  dismissEndedTimer,
  giveReward,
  grantMissingAllowances,
  importPack,
  logTask,
  pauseTimer,
  removeOldPhotos,
  removeReportPhoto,
  requestRetry,
  requestReward,
  rescheduleTimerNotifications,
  resetPin,
  resubmitReport,
  resumeTimer,
  saveCalendarExceptions,
  saveEntitlement,
  saveProfile,
  saveReward,
  saveRuleSet,
  saveTask,
  setRestDays,
  setRewardGoal,
  startTimer,
  stopTimer,
  submitReport,
  transferMinutes,
  unarchiveProfile,
  undoLoggedTask,
  undoReviews,
  undoRewardDecision,
  undoTransfer,
  updateSettings,
  withdrawRewardRequest,
};

export type CommandName = keyof typeof COMMANDS;

/** The parameters of a command after its context. */
export type CommandArgs<Name extends CommandName> =
  (typeof COMMANDS)[Name] extends Command<infer Args, unknown> ? Args : never;

export const COMMAND_NAMES = Object.keys(COMMANDS) as CommandName[];

export function runNamedCommand(
  core: Pick<Core, 'runCommand'>,
  name: CommandName,
  args: unknown[],
) {
  return core.runCommand(COMMANDS[name] as Command<unknown[], unknown>, ...args);
}
