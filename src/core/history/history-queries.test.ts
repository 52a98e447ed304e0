import { transferMinutes, undoTransfer } from '@/core/ledger/transfers';
import { approveReports } from '@/core/reports/review-commands';
import { resetToDeviceDay } from '@/core/rollover/date-correction';
import { startTimer, stopTimer } from '@/core/timer/timer-commands';
import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import type { HistoryFilter } from './history-filter';
import { countHistoryRows, getHistoryPage } from './history-queries';

async function listRows(family: TestFamily, filter: HistoryFilter = {}) {
  return (await family.runQuery(getHistoryPage, filter, 100)).rows;
}

async function listMinutes(family: TestFamily, filter: HistoryFilter = {}) {
  return (await listRows(family, filter)).map((row) => row.minutes);
}

/** Adds 1 minute on 2027-01-04, 2 minutes on the next day, and so on up to today. */
async function addDailyEntries(family: TestFamily, dayCount: number) {
  await family.addMinutes({ bankMin: 1 });
  for (let bankMin = 2; bankMin <= dayCount; bankMin += 1) {
    await family.advanceTime({ days: 1 });
    await family.addMinutes({ bankMin });
  }
}

async function createFamilyWithTransfer(refId: string, minutes: number) {
  const family = await createTestFamily();
  await family.addMinutes({ bankMin: minutes });
  await family.runCommand(transferMinutes, {
    refId,
    profileId: family.profileId,
    type: 'toToday',
    minutes,
  });
  return family;
}

describe('getHistoryPage', () => {
  it('lists a transfer as one row with its source and target', async () => {
    const family = await createFamilyWithTransfer('transfer', 25);

    expect(await listRows(family, { typeGroup: 'transfers' })).toMatchObject([
      { type: 'toToday', minutes: 25, counterBucket: 'bank', bucket: 'today' },
    ]);
  });

  it('lists the undo of a transfer as one row that nets it out', async () => {
    const family = await createFamilyWithTransfer('transfer', 25);

    await family.runCommand(undoTransfer, 'transfer');

    expect(await listRows(family, { typeGroup: 'transfers' })).toMatchObject([
      { minutes: -25, bucket: 'today' },
      { minutes: 25, bucket: 'today' },
    ]);
  });

  it('lists a carry-over as one row on the opening day', async () => {
    const family = await createTestFamily();
    await family.addMinutes({ todayMin: 10 });

    await family.advanceTime({ days: 1 });

    expect(await listRows(family, { typeGroup: 'allowance' })).toMatchObject([
      { type: 'carryOver', minutes: 10, day: '2027-01-05' },
    ]);
  });

  it('filters by profile', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    const profileId = await family.addProfile();
    await family.addMinutes({ bankMin: 5 });
    await family.addMinutes({ bankMin: 7 }, profileId);

    expect(await listMinutes(family, { profileId })).toEqual([7]);
  });

  it('filters by every type of a group', async () => {
    const family = await createTestFamily();
    await family.addMinutes({ todayMin: 30 });
    await family.runCommand(approveReports, [await family.addReport(await family.addTask())]);
    await family.runCommand(startTimer, family.profileId, 10);
    await family.runCommand(stopTimer, family.profileId);

    expect(await listRows(family, { typeGroup: 'timer' })).toMatchObject([
      { type: 'timerReturn' },
      { type: 'timerUse' },
    ]);
  });

  it('includes both ends of the range, newest first', async () => {
    const family = await createTestFamily();
    await addDailyEntries(family, 5);

    const range = { startDay: '2027-01-05', endDay: '2027-01-07' };

    expect(await listMinutes(family, { range })).toEqual([4, 3, 2]);
  });

  it('refuses a range with an invalid day', async () => {
    const range = { startDay: '2027-02-30', endDay: '2027-03-01' };

    const refusal = await catchRefusal(listRows(await createTestFamily(), { range }));

    expect(refusal).toMatchObject({ code: 'invalidInput' });
  });

  it.each([undefined, { startDay: '2020-01-01', endDay: '2030-01-01' }])(
    'limits the range %j to 15 days on Free',
    async (range) => {
      const family = await createTestFamily();
      await addDailyEntries(family, 16);

      expect(await listRows(family, { range })).toHaveLength(15);
    },
  );

  it('shows the hidden days after an upgrade', async () => {
    const family = await createTestFamily();
    await addDailyEntries(family, 16);

    await family.setPlan('premium');

    expect(await listRows(family)).toHaveLength(16);
  });

  it('hides the entries after today that a date correction leaves', async () => {
    const family = await createTestFamily();
    await addDailyEntries(family, 4);
    await family.advanceTime({ days: -3 });
    await family.runCommand(resetToDeviceDay);

    const range = { startDay: '2027-01-01', endDay: '2027-12-31' };

    expect(await listMinutes(family, { range })).toEqual([1]);
  });

  it('continues after the cursor, even when an entry is written between pages', async () => {
    const family = await createTestFamily();
    await addDailyEntries(family, 2);
    await family.addMinutes({ bankMin: 3, reservedMin: 4 });
    const firstPage = await family.runQuery(getHistoryPage, {}, 2);
    await family.addMinutes({ bankMin: 99 });

    const secondPage = await family.runQuery(getHistoryPage, {}, 2, firstPage.nextCursor);

    expect([...firstPage.rows, ...secondPage.rows].map((row) => row.minutes)).toEqual([4, 3, 2, 1]);
  });

  it('has no cursor when the last row fills the page exactly', async () => {
    const family = await createTestFamily();
    await addDailyEntries(family, 2);

    expect((await family.runQuery(getHistoryPage, {}, 2)).nextCursor).toBeNull();
  });

  it.each<[HistoryFilter, string]>([
    [{}, 'LedgerEntry_day'],
    [{ typeGroup: 'rewards' }, 'LedgerEntry_type_day'],
    [{ profileId: 'archived' }, 'LedgerEntry_profileId_day'],
  ])('searches %j with the index %s', async (filter, expectedIndexName) => {
    const family = await createTestFamily({ plan: 'premium' });
    const { sqlStorage } = family.services;
    const statements: string[] = [];
    sqlStorage.onExecute = (sql) => statements.push(sql);
    await listRows(family, filter);
    const connection = await sqlStorage.openConnection();

    const queryPlan = await connection.execute(`EXPLAIN QUERY PLAN ${statements.at(-1)}`);

    expect(queryPlan.join()).toContain(`SEARCH LedgerEntry USING INDEX ${expectedIndexName}`);
  });
});

describe('countHistoryRows', () => {
  it('counts a transfer once', async () => {
    const family = await createFamilyWithTransfer('transfer', 25);

    expect(await family.runQuery(countHistoryRows, { typeGroup: 'transfers' })).toBe(1);
  });
});
