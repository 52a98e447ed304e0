import { getHistoryPage } from '@/core/history/history-queries';
import { undoReviews } from '@/core/reports/review-commands';
import { startTimer } from '@/core/timer/timer-commands';
import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { isDeviceDateBehind, resetToDeviceDay } from './date-correction';

let family: TestFamily;

// Five rollovers grant 150 minutes: today rises from 20 to 60, and the bank from 5 to 115.
beforeEach(async () => {
  family = await createTestFamily();
  await family.setDefaultRules({ allowanceMin: 30, maxAvailableMin: 60 });
  await family.addMinutes({ todayMin: 20, bankMin: 5 });
});

function correctDate(dayCount: number) {
  family.services.clock.advance({ days: -dayCount });
  return family.runCommand(resetToDeviceDay);
}

it.each([
  ['2027-01-10', false],
  ['2027-01-09', false],
  ['2027-01-08', true],
])('reports a device date of %s as behind 10 January: %s', (deviceDay, isBehind) => {
  expect(isDeviceDateBehind({ deviceDay, today: '2027-01-10' })).toBe(isBehind);
});

it('keeps the later day until a parent corrects the date', async () => {
  await family.advanceTime({ days: 5 });

  await family.advanceTime({ days: -5 });
  await family.advanceTime({ days: 1 });

  expect(await family.getBalance()).toMatchObject({
    todayMin: 60,
    bankMin: 115,
    day: '2027-01-09',
  });
});

it('reverses the future rollovers with one adjust entry per bucket', async () => {
  await family.advanceTime({ days: 5 });

  await correctDate(5);

  expect(await family.getBalance()).toMatchObject({ todayMin: 20, bankMin: 5, day: '2027-01-04' });
  expect((await family.listEntries('adjust')).slice(2)).toMatchObject([
    { bucket: 'today', minutes: -40, day: '2027-01-04' },
    { bucket: 'bank', minutes: -110, day: '2027-01-04' },
  ]);
});

it('keeps the rollovers up to the device date', async () => {
  await family.advanceTime({ days: 5 });

  await correctDate(4);

  expect(await family.getBalance()).toMatchObject({ todayMin: 50, bankMin: 5, day: '2027-01-05' });
});

it('returns the minutes that a future rollover expired', async () => {
  await family.setDefaultRules({ allowanceMin: 0, carryMode: 'none' });
  await family.advanceTime({ days: 5 });

  await correctDate(5);

  expect(await family.getBalance()).toMatchObject({ todayMin: 20, bankMin: 5 });
});

it('takes no bucket below 0 when the future minutes are spent', async () => {
  await family.advanceTime({ days: 5 });
  await family.runCommand(startTimer, family.profileId, 50);
  await family.advanceTime({ minutes: 50 });

  await correctDate(5);

  expect(await family.getBalance()).toMatchObject({ todayMin: 0, bankMin: 5 });
});

describe('an award from a future day', () => {
  let reportId: string;

  beforeEach(async () => {
    await family.advanceTime({ days: 5 });
    reportId = await family.addApprovedReport(await family.addTask({ valueMin: 20 }));
    await correctDate(5);
  });

  it('stays in the bank and counts for the streak of the device day', async () => {
    expect(await family.getSummary()).toMatchObject({
      balance: { bankMin: 25 },
      streak: { current: 1, lastDay: '2027-01-04' },
    });
  });

  it('is listed in History on the device day', async () => {
    const { rows } = await family.runQuery(getHistoryPage, { typeGroup: 'tasks' }, 10);

    expect(rows).toMatchObject([{ minutes: 20, day: '2027-01-04' }]);
  });

  it('is debited once by an undo', async () => {
    await family.runCommand(undoReviews, [reportId]);

    expect(await family.getBalance()).toMatchObject({ bankMin: 5 });
  });
});

it('reverses the future minutes that an open request holds', async () => {
  await family.advanceTime({ days: 5 });
  await family.addRewardRequest(await family.addReward({ costMin: 100 }));

  await correctDate(5);

  expect(await family.getBalance()).toMatchObject({ bankMin: 5, reservedMin: 0 });
});

it('lists one allowance and one carry-over for a day that rolled over twice', async () => {
  await family.advanceTime({ days: 5 });
  await correctDate(5);
  await family.advanceTime({ days: 1 });

  const { rows } = await family.runQuery(getHistoryPage, { typeGroup: 'allowance' }, 10);

  expect(rows.map(({ type }) => type)).toEqual(['allowance', 'carryOver']);
});

it('rolls the corrected dates over again when they come', async () => {
  await family.advanceTime({ days: 5 });
  await correctDate(5);

  await family.advanceTime({ days: 5 });

  expect(await family.getBalance()).toMatchObject({ todayMin: 60, bankMin: 115 });
});

it('reverses each rollover once when the same dates are corrected twice', async () => {
  await family.advanceTime({ days: 5 });
  await correctDate(5);
  await family.advanceTime({ days: 3 });

  await correctDate(3);

  expect(await family.getBalance()).toMatchObject({ todayMin: 20, bankMin: 5 });
});

it('refuses a repeated correction', async () => {
  await family.advanceTime({ days: 5 });
  await correctDate(5);

  expect(await catchRefusal(correctDate(0))).toEqual({ code: 'alreadyHandled' });
});
