import type { Day } from '@/core/time/day';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { listRestDays, setRestDays } from './rest-days';

let family: TestFamily;
let taskId: string;

// The streak is 1 on Monday 4 January.
beforeEach(async () => {
  family = await createTestFamily({ plan: 'premium' });
  taskId = await family.addTask();
  await family.addApprovedReport(taskId);
});

function markDays(startDay: Day, endDay: Day, { isRestDay = true } = {}) {
  const profileIds = [family.profileId];
  return family.runCommand(setRestDays, { profileIds, startDay, endDay, isRestDay });
}

async function getCurrentStreak() {
  return (await family.getSummary()).streak.current;
}

it('restores the streak when yesterday is marked afterwards', async () => {
  await family.advanceTime({ days: 2 });
  expect(await getCurrentStreak()).toBe(0);

  await markDays('2027-01-05', '2027-01-05');

  expect(await getCurrentStreak()).toBe(1);
});

it('continues the streak after 14 rest days that were marked in advance', async () => {
  await markDays('2027-01-05', '2027-01-18');
  await family.advanceTime({ days: 15 });

  await family.addApprovedReport(taskId);

  expect(await getCurrentStreak()).toBe(2);
});

it('counts a rest day that has an approved report', async () => {
  await markDays('2027-01-04', '2027-01-04');

  expect(await getCurrentStreak()).toBe(1);
});

it('ends the streak when a past rest day is unmarked', async () => {
  await markDays('2027-01-05', '2027-01-06');
  await family.advanceTime({ days: 3 });

  await markDays('2027-01-05', '2027-01-05', { isRestDay: false });

  expect(await getCurrentStreak()).toBe(0);
});

it('stores each day of overlapping ranges once, for the chosen profile only', async () => {
  const january = { startDay: '2027-01-01', endDay: '2027-01-31' };
  const siblingId = await family.addProfile();

  await markDays('2027-01-05', '2027-01-06');
  await markDays('2027-01-06', '2027-01-07');

  const days = await family.runQuery(listRestDays, family.profileId, january);
  expect(days).toEqual(['2027-01-05', '2027-01-06', '2027-01-07']);
  expect(await family.runQuery(listRestDays, siblingId, january)).toEqual([]);
});
