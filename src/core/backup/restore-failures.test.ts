import { unzipSync, zipSync } from 'fflate';

import { openCore } from '@/core/core';
import { recordMemberVisit } from '@/core/profiles/member-visit';
import { cleanUpFiles } from '@/core/storage/clean-up';
import { resumeTimer } from '@/core/timer/timer-commands';
import {
  createBackupBytes,
  readDeviceState,
  restoreBackupBytes,
  updateRows,
} from '@test/backup-helpers';
import { createFullFamily } from '@test/fixtures/full-family';
import { catchRefusal } from '@test/refusals';
import type { TestFamily } from '@test/test-family';

let backupBytes: Uint8Array;
let family: TestFamily;
let initialState: Awaited<ReturnType<typeof readDeviceState>>;

/** Returns a family that also has a flag and a scheduled notification to lose. */
async function createTargetFamily() {
  const target = await createFullFamily();
  await target.runCommand(resumeTimer, target.profileId);
  await recordMemberVisit(target.core, target.profileId);
  return target;
}

async function countStatementsUntilCommit() {
  const target = await createTargetFamily();
  const statements: string[] = [];
  target.services.sqlStorage.onExecute = (sql) => statements.push(sql);
  await restoreBackupBytes(target, backupBytes);
  return statements.indexOf('COMMIT') + 1;
}

async function expectRefusalWithoutChange(bytes: Uint8Array, expectedRefusal: object) {
  expect(await catchRefusal(restoreBackupBytes(family, bytes))).toEqual(expectedRefusal);
  expect(await readDeviceState(family)).toEqual(initialState);
}

beforeAll(async () => {
  backupBytes = await createBackupBytes(await createFullFamily());
});
beforeEach(async () => {
  family = await createTargetFamily();
  initialState = await readDeviceState(family);
});

describe('restoreBackup changes nothing', () => {
  it.each([
    ['a name above its length limit', 'Profile', { name: 'x'.repeat(31) }],
    ['duplicate ids', 'Profile', { id: 'duplicate' }],
    ['no active profile', 'Profile', { archived: true }],
    ['a goal that is not a reward', 'Profile', { goalRewardId: 'unknown' }],
    ['a value out of range', 'Task', { valueMin: 241 }],
    ['a missing column', 'Task', { title: undefined }],
    ['a task of an unknown profile', 'Task', { assignedProfileIds: ['unknown'] }],
    ['a reward of an unknown profile', 'Reward', { assignedProfileIds: ['unknown'] }],
    ['no default rule set', 'RuleSet', { dayType: 'weekend' }],
    ['a report of an unknown task', 'Report', { taskId: 'unknown' }],
    ['an award above the full value', 'Report', { awardedMin: 9999 }],
    ['a photoUri outside the photo directory', 'Report', { photoUri: '../SQLite/a.jpg' }],
    ['more remaining time than the debit', 'TimerSession', { debitMin: 1, remainingSec: 61 }],
    ['a day that does not exist', 'LedgerEntry', { day: '2027-02-30' }],
    ['fractional minutes', 'LedgerEntry', { minutes: 1.5 }],
  ])('for a backup with %s', async (_, tableName, changes) => {
    const bytes = updateRows(backupBytes, tableName, changes);

    await expectRefusalWithoutChange(bytes, { code: 'backupInvalidData', tableName });
  });

  it.each([
    ['a negative bucket', 'LedgerEntry', { minutes: -999 }, { type: 'timerUse' }],
    ['a transfer that does not sum to 0', 'LedgerEntry', { minutes: 5 }, { type: 'toToday' }],
    ['a carry-over that does not sum to 0', 'LedgerEntry', { minutes: 5 }, { type: 'carryOver' }],
    ['an undo of an unknown entry', 'LedgerEntry', { reversedEntryId: 'unknown' }, {}],
    ['a request above the reserved minutes', 'RewardRequest', { costMin: 999 }, {}],
  ])('for a ledger with %s', async (_, tableName, changes, filter) => {
    const bytes = updateRows(backupBytes, tableName, changes, filter);

    await expectRefusalWithoutChange(bytes, { code: 'backupInconsistentLedger' });
  });

  it('when a page is missing', async () => {
    const entries = unzipSync(backupBytes, { filter: ({ name }) => name !== 'data/Report-0.json' });

    await expectRefusalWithoutChange(zipSync(entries), { code: 'backupTruncated' });
  });

  it('when one byte of the last photo is corrupted', async () => {
    const bytes = Buffer.from(backupBytes);
    bytes.writeUInt8(0, bytes.indexOf(Uint8Array.of(0xff, 0xd8, 2, 0xff, 0xd9)));

    await expectRefusalWithoutChange(bytes, { code: 'backupTruncated' });
  });

  it('when the disk is full after the first photo', async () => {
    const { photos } = family.services;
    jest
      .spyOn(photos, 'writePhoto')
      .mockImplementationOnce(async (fileName, bytes) => void photos.files.set(fileName, bytes))
      .mockRejectedValue(new Error('ENOSPC'));

    await expectRefusalWithoutChange(backupBytes, { code: 'fileWriteFailed' });
  });

  it('when onProgress cancels at the last step', async () => {
    const onProgress = (fraction: number) =>
      fraction < 1 ? Promise.resolve() : Promise.reject(new Error('Cancelled'));

    const restore = restoreBackupBytes(family, backupBytes, { onProgress });

    await expect(restore).rejects.toThrow('Cancelled');
    expect(await readDeviceState(family)).toEqual(initialState);
  });

  it('when the app is killed before the commit and launched again', async () => {
    await new Promise((notifyKilled) => {
      const onProgress = (fraction: number) =>
        new Promise<void>((resume) => (fraction < 1 ? resume() : notifyKilled(null)));
      void restoreBackupBytes(family, backupBytes, { onProgress });
    });

    // This stands in for SQLite's recovery, which discards the transaction of a killed process.
    await (await family.services.sqlStorage.openConnection()).execute('ROLLBACK');
    family.core = await openCore(family.services);
    await cleanUpFiles(family.core);

    expect(await readDeviceState(family)).toEqual(initialState);
  });

  it('when any one of its SQL statements fails', async () => {
    const statementCount = await countStatementsUntilCommit();
    expect(statementCount).toBeGreaterThan(0);

    for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
      let statementIndex = -1;
      family.services.sqlStorage.onExecute = () => {
        statementIndex += 1;
        if (statementIndex === failingIndex) {
          throw new Error(`Injected failure at statementIndex ${statementIndex}`);
        }
      };

      // An unexpected error, not a refusal that blames the backup.
      expect(await catchRefusal(restoreBackupBytes(family, backupBytes))).toBeInstanceOf(Error);
      expect(await readDeviceState(family)).toEqual(initialState);
    }
  });
});
