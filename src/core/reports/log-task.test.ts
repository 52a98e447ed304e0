import type { Day } from '@/core/time/day';
import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { logTask, undoLoggedTask } from './log-task';

let family: TestFamily;
let taskId: string;

// Today is Monday 4 January.
beforeEach(async () => {
  family = await createTestFamily();
  taskId = await family.addTask({ valueMin: 20, dailyLimit: 1 });
});

function logOnDay(day: Day, id = 'report-1') {
  return family.runCommand(logTask, { id, profileId: family.profileId, taskId, quantity: 1, day });
}

it.each(['2027-01-04', '2026-12-28'])('records an approved report on %s', async (day) => {
  await logOnDay(day);

  expect(await family.getReport('report-1')).toMatchObject({ status: 'approved', day });
  expect(await family.getBalance()).toMatchObject({ bankMin: 20 });
});

it.each(['2027-01-05', '2026-12-27'])('refuses %s', async (day) => {
  expect(await catchRefusal(logOnDay(day))).toEqual({ code: 'dayNotLoggable', pastDayCount: 7 });
});

it("uses the limit of the logged day and leaves today's", async () => {
  await logOnDay('2027-01-03');

  expect(await catchRefusal(logOnDay('2027-01-03', 'report-2'))).toMatchObject({
    code: 'dailyLimitReached',
  });
  expect(await catchRefusal(family.addReport(taskId))).toBeNull();
});

it('joins two streaks when the forgotten day lies between them', async () => {
  await logOnDay('2027-01-02');
  await family.addApprovedReport(taskId);

  await logOnDay('2027-01-03', 'report-2');

  expect((await family.getSummary()).streak).toMatchObject({ current: 3 });
});

it('leaves no report, minutes or streak after an undo', async () => {
  await logOnDay('2027-01-03');

  await family.runCommand(undoLoggedTask, 'report-1');

  expect(await family.getReport('report-1')).toBeNull();
  expect(await family.getSummary()).toMatchObject({ balance: { bankMin: 0 }, streak: { best: 0 } });
});
