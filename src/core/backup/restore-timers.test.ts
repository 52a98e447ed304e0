import { pauseTimer, startTimer } from '@/core/timer/timer-commands';
import { createBackupBytes, restoreBackupBytes } from '@test/backup-helpers';
import { createTestFamily } from '@test/test-family';

async function createFamilyWithTimer(debitMin: number) {
  const family = await createTestFamily();
  await family.addMinutes({ todayMin: debitMin });
  await family.runCommand(startTimer, family.profileId, debitMin);
  return family;
}

describe('a timer in the backup', () => {
  it('is paused with the time that remained when the backup was made', async () => {
    const family = await createFamilyWithTimer(30);
    family.services.clock.advance({ minutes: 10 });
    const bytes = await createBackupBytes(family);
    await family.advanceTime({ days: 3 });

    await restoreBackupBytes(family, bytes);

    const { timerSession } = await family.getSummary();
    expect(timerSession).toMatchObject({ state: 'paused', remainingSec: 20 * 60 });
  });

  it('is refunded at the next midnight', async () => {
    const family = await createFamilyWithTimer(30);
    await family.runCommand(pauseTimer, family.profileId);
    await restoreBackupBytes(family, await createBackupBytes(family));

    await family.advanceTime({ days: 1 });

    expect(await family.listEntries('timerReturn')).toMatchObject([{ minutes: 30 }]);
  });

  it('stays ended when it ran out before the backup', async () => {
    const family = await createFamilyWithTimer(30);
    family.services.clock.advance({ minutes: 31 });

    await restoreBackupBytes(family, await createBackupBytes(family));

    expect((await family.getSummary()).timerSession?.state).toBe('ended');
  });
});

describe('a timer that runs on the device during a restore', () => {
  it('has its notification cancelled', async () => {
    const family = await createFamilyWithTimer(30);

    await restoreBackupBytes(family, await createBackupBytes(await createTestFamily()));

    expect(family.services.notifications.listScheduled()).toEqual([]);
  });

  it('does not fail the restore when its notification cannot be cancelled', async () => {
    const family = await createFamilyWithTimer(30);
    jest.spyOn(family.services.notifications, 'cancel').mockRejectedValue(new Error('Unavailable'));

    await restoreBackupBytes(family, await createBackupBytes(await createTestFamily()));

    expect(await family.listEntries()).toEqual([]);
  });
});
