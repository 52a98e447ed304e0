import { startTimer } from '@/core/timer/timer-commands';
import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import type { AdjustmentInput, TransferInput } from './transfer-schema';
import { adjustMinutes, transferMinutes, undoTransfer } from './transfers';

let family: TestFamily;

beforeEach(async () => {
  family = await createTestFamily();
  await family.addMinutes({ todayMin: 30, bankMin: 60, reservedMin: 50 });
});

function runTransfer(type: TransferInput['type'], minutes: number) {
  const { profileId } = family;
  return family.runCommand(transferMinutes, { refId: 'change-1', profileId, type, minutes });
}

function runAdjustment(overrides: Partial<AdjustmentInput>) {
  return family.runCommand(adjustMinutes, {
    refId: 'change-1',
    profileId: family.profileId,
    direction: 'remove',
    bucket: 'bank',
    minutes: 10,
    reason: 'Counted twice',
    ...overrides,
  });
}

describe('transferMinutes', () => {
  it.each([
    { type: 'toToday', todayMin: 55, bankMin: 35, reservedMin: 50 },
    { type: 'toBank', todayMin: 5, bankMin: 85, reservedMin: 50 },
    { type: 'toReserve', todayMin: 30, bankMin: 35, reservedMin: 75 },
    { type: 'reserveRefund', todayMin: 30, bankMin: 85, reservedMin: 25 },
  ] as const)('moves 25 minutes as $type', async ({ type, ...expectedBalance }) => {
    await runTransfer(type, 25);

    expect(await family.getBalance()).toMatchObject(expectedBalance);
  });

  it('writes two entries that share a refId and sum to 0', async () => {
    await runTransfer('toToday', 25);

    expect(await family.listEntries('toToday')).toMatchObject([
      { refId: 'change-1', bucket: 'bank', minutes: -25 },
      { refId: 'change-1', bucket: 'today', minutes: 25 },
    ]);
  });

  it.each([
    [15, 45, null],
    [30, 45, { code: 'exceedsMaxAvailable', fitMin: 15 }],
    [1, 20, { code: 'exceedsMaxAvailable', fitMin: 0 }],
    [100, 45, { code: 'exceedsMaxAvailable', fitMin: 15 }],
    [100, 120, { code: 'insufficientMinutes', bucket: 'bank', availableMin: 60 }],
  ])(
    'gives %d minutes to today under a maximum of %d the refusal %j',
    async (minutes, maxAvailableMin, expectedRefusal) => {
      await family.setDefaultRules({ maxAvailableMin });

      expect(await catchRefusal(runTransfer('toToday', minutes))).toEqual(expectedRefusal);
    },
  );

  it.each([0, -5, 1.5])('refuses %d minutes', async (minutes) => {
    const refusal = await catchRefusal(runTransfer('toToday', minutes));

    expect(refusal).toMatchObject({ code: 'invalidInput' });
  });

  it('refuses a repeated transfer', async () => {
    await runTransfer('toToday', 25);

    expect(await catchRefusal(runTransfer('toToday', 25))).toEqual({ code: 'alreadyHandled' });
  });
});

describe('adjustMinutes', () => {
  it('writes one entry with the reason', async () => {
    await runAdjustment({ direction: 'remove', bucket: 'bank', minutes: 10, reason: 'Mistake' });

    expect((await family.listEntries()).at(-1)).toMatchObject({ minutes: -10, reason: 'Mistake' });
    expect(await family.getBalance()).toMatchObject({ todayMin: 30, bankMin: 50, reservedMin: 50 });
  });

  it.each<[Partial<AdjustmentInput>, string]>([
    [{ reason: ' ' }, 'invalidInput'],
    [{ direction: 'remove', bucket: 'bank', minutes: 61 }, 'insufficientMinutes'],
    [{ direction: 'add', bucket: 'today', minutes: 91 }, 'exceedsMaxAvailable'],
  ])('refuses %j with %s', async (overrides, code) => {
    expect(await catchRefusal(runAdjustment(overrides))).toMatchObject({ code });
  });
});

it('neither moves nor adjusts the minutes that an open request holds', async () => {
  await family.addRewardRequest(await family.addReward({ costMin: 45 }));

  const transferRefusal = await catchRefusal(runTransfer('reserveRefund', 6));
  const adjustmentRefusal = await catchRefusal(runAdjustment({ bucket: 'reserved', minutes: 6 }));

  const expectedRefusal = { code: 'insufficientMinutes', bucket: 'reserved', availableMin: 5 };
  expect([transferRefusal, adjustmentRefusal]).toEqual([expectedRefusal, expectedRefusal]);
});

describe('undoTransfer', () => {
  function runUndo() {
    return family.runCommand(undoTransfer, 'change-1');
  }

  beforeEach(() => runTransfer('toToday', 25));

  it('restores both buckets', async () => {
    await runUndo();

    expect(await family.getBalance()).toMatchObject({ todayMin: 30, bankMin: 60 });
  });

  it('refuses a repeated undo', async () => {
    await runUndo();

    expect(await catchRefusal(runUndo())).toEqual({ code: 'alreadyHandled' });
  });

  it('refuses after the minutes are spent', async () => {
    await family.runCommand(startTimer, family.profileId, 50);

    const refusal = await catchRefusal(runUndo());

    expect(refusal).toEqual({ code: 'minutesAlreadySpent', bucket: 'today', availableMin: 5 });
  });
});
