import { formatBytes, formatCount } from '@/core/format/quantities';
import type { Bucket } from '@/core/ledger/ledger-entry';
import { getRefusal, type Refusal } from '@/core/refusal';

const BUCKET_LOCATIONS: Record<Bucket, string> = {
  today: 'left today',
  bank: 'in the bank',
  reserved: 'reserved and not held for a reward',
};

const BACKUP_PARTS = {
  file: 'This file',
  data: 'The family data in this backup',
  photo: 'A photo in this backup',
};

function describeAvailable(availableMin: number, bucket: Bucket): string {
  const amount =
    availableMin === 0
      ? 'No minutes are'
      : `Only ${availableMin} min ${availableMin === 1 ? 'is' : 'are'}`;
  return `${amount} ${BUCKET_LOCATIONS[bucket]}.`;
}

function describeRemainingAttempts(attemptCount: number): string {
  return `${formatCount(attemptCount, 'try', 'tries')} left.`;
}

/** Turns a refusal into the family's words. */
export function describeRefusal(refusal: Refusal): string {
  switch (refusal.code) {
    case 'invalidInput':
      return refusal.message;
    case 'notFound':
      return 'That isn’t here any more.';
    case 'alreadyHandled':
      return 'That has already been done.';
    case 'databaseTooNew':
      return 'Your data was saved by a newer version of Pocket Thyme. It is untouched. Update the app to open it.';
    case 'wrongPin':
      return `Wrong PIN. ${describeRemainingAttempts(refusal.remainingAttemptCount)}`;
    case 'wrongRecoveryAnswer':
      return `That isn’t the answer you saved. ${describeRemainingAttempts(refusal.remainingAttemptCount)}`;
    case 'lockedOut':
      return `Too many tries. Wait ${formatCount(refusal.remainingSec, 'second')}.`;
    case 'premiumRequired':
      return 'This is part of Premium.';
    case 'storeUnavailable':
      return 'Store unavailable, try again';
    case 'profileUnavailable':
      return 'This profile is archived or read-only, so nothing was changed.';
    case 'lastActiveProfile':
      return 'A family needs at least one profile.';
    case 'insufficientMinutes':
      return describeAvailable(refusal.availableMin, refusal.bucket);
    case 'exceedsMaxAvailable':
      return refusal.fitMin === 0
        ? 'Today is full. No more minutes fit.'
        : `Only ${refusal.fitMin} min ${refusal.fitMin === 1 ? 'fits' : 'fit'} today.`;
    case 'minutesAlreadySpent':
      return `Can’t undo: those minutes have been used or moved. ${describeAvailable(refusal.availableMin, refusal.bucket)}`;
    case 'minutesExpired':
      return 'Can’t undo: those minutes were moved to a day that has ended, and its unused time has expired.';
    case 'taskUnavailable':
      return 'This task isn’t on today’s list any more.';
    case 'dailyLimitReached':
      return `This task has already been sent ${refusal.dailyLimit === 1 ? 'once' : `${refusal.dailyLimit} times`} for that day, which is its limit.`;
    case 'rewardUnavailable':
      return 'This reward isn’t on the list any more.';
    case 'rewardAlreadyRequested':
      return 'This reward has already been asked for.';
    case 'duplicateRuleSet':
      return 'Rules for these days already exist. Edit those instead.';
    case 'defaultRuleSetRequired':
      return 'The everyday rules always stay, for days that no other rules cover.';
    case 'dayInPast':
      return 'Choose today or a later day.';
    case 'dayNotLoggable':
      return `Choose today or one of the last ${refusal.pastDayCount} days.`;
    case 'timerAlreadyActive':
      return 'A timer is already on.';
    case 'notificationFailed':
      return 'The alert couldn’t be updated. The timer still works, so keep an eye on it.';
    case 'photoSaveFailed':
      return 'The photo couldn’t be saved. The device may be full. You can send this without a photo.';
    case 'fileWriteFailed':
      return 'The file couldn’t be saved. Your data is safe. Free up some space and try again.';
    case 'eraseIncomplete':
      return 'Your family’s data is erased, but some files are left. They go the next time the app starts.';
    case 'printFailed':
      return 'The PDF couldn’t be made. Your data is safe. Please try again.';
    case 'shareFailed':
      return 'The share sheet didn’t open, so nothing left this device. Please try again.';
    case 'pdfTooLong':
      return `A PDF holds up to ${refusal.maxRowCount} rows. Choose fewer days, or export a CSV.`;
    case 'notABackup':
      return 'This file isn’t a Pocket Thyme backup, or it was unzipped and zipped again. Choose the file made by “Save a backup”.';
    case 'backupTruncated':
      return 'This backup is incomplete or damaged. Copy or download it again.';
    case 'backupTooNew':
      return 'This backup comes from a newer version of Pocket Thyme. Update the app first.';
    case 'backupInvalidData':
      return 'Some of the information in this backup isn’t valid. Try another backup.';
    case 'backupInconsistentLedger':
      return 'The minutes in this backup don’t add up. Try another backup.';
    case 'backupUnexpectedEntry':
      return 'This backup holds a file that Pocket Thyme didn’t put there, as happens when it is unzipped and zipped again. Use the original backup.';
    case 'photosTooLargeForBackup':
      return `A backup holds up to ${formatBytes(refusal.maxBytes)}. Your data is safe. Remove old photos in Photo storage, then try again.`;
    case 'backupTooLarge':
      return `${BACKUP_PARTS[refusal.part]} is over the limit of ${formatBytes(refusal.maxBytes)}.`;
  }
}

export function describeError(error: unknown): string {
  const refusal = getRefusal(error);
  return refusal
    ? describeRefusal(refusal)
    : 'That didn’t work, and nothing was changed. Check that the device has free space, then try again.';
}
