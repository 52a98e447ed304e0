import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import type { TransferInput } from './transfer-schema';
import { transferMinutes, undoTransfer } from './transfers';

function runTransfer(family: TestFamily, type: TransferInput['type'], minutes: number) {
  return family.runCommand(transferMinutes, {
    refId: 'transfer-1',
    profileId: family.profileId,
    type,
    minutes,
  });
}

describe('transferMinutes', () => {
  it('moves minutes from the bank to today', async () => {
    const family = await createTestFamily();
    await family.addMinutes({ bankMin: 60 });

    await runTransfer(family, 'toToday', 25);

    expect(await family.getBalance()).toMatchObject({ bankMin: 35, todayMin: 25 });
  });

  it('names the minutes that fit when the transfer exceeds maxAvailableMin', async () => {
    const family = await createTestFamily();
    await family.setDefaultRules({ maxAvailableMin: 45 });
    await family.addMinutes({ bankMin: 60, todayMin: 30 });

    const refusal = await catchRefusal(runTransfer(family, 'toToday', 30));

    expect(refusal).toEqual({ code: 'exceedsMaxAvailable', fitMin: 15 });
  });
});

describe('undoTransfer', () => {
  it('restores both buckets', async () => {
    const family = await createTestFamily();
    await family.addMinutes({ bankMin: 60 });
    await runTransfer(family, 'toToday', 25);

    await family.runCommand(undoTransfer, 'transfer-1');

    expect(await family.getBalance()).toMatchObject({ bankMin: 60, todayMin: 0 });
  });
});
