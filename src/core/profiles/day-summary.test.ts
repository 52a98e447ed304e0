import { approveReports, undoReviews } from '@/core/reports/review-commands';
import { setRestDays } from '@/core/streaks/rest-days';
import { startTimer, stopTimer } from '@/core/timer/timer-commands';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { getYesterdaySummary } from './day-summary';

const EMPTY_SUMMARY = { taskCount: 0, earnedMin: 0, usedMin: 0, isRestDay: false };

let family: TestFamily;

beforeEach(async () => {
  family = await createTestFamily({ plan: 'premium' });
});

function getSummary(profileId = family.profileId) {
  return family.runQuery(getYesterdaySummary, profileId);
}

async function runTimer({ debitMin, elapsedMin }: { debitMin: number; elapsedMin: number }) {
  await family.addMinutes({ todayMin: debitMin });
  await family.runCommand(startTimer, family.profileId, debitMin);
  await family.advanceTime({ minutes: elapsedMin });
  await family.runCommand(stopTimer, family.profileId);
}

it("counts yesterday's approved tasks, also when they are approved today", async () => {
  await family.addApprovedReport(await family.addTask({ valueMin: 20 }));
  const lateReportId = await family.addReport(await family.addTask({ valueMin: 5 }));
  await family.addReport(await family.addTask({ valueMin: 100 }));
  await family.advanceTime({ days: 1 });

  await family.runCommand(approveReports, [lateReportId]);

  expect(await getSummary()).toEqual({ taskCount: 2, earnedMin: 25, usedMin: 0, isRestDay: false });
});

it('leaves out an approval that was undone', async () => {
  const reportId = await family.addApprovedReport(await family.addTask());
  await family.advanceTime({ days: 1 });

  await family.runCommand(undoReviews, [reportId]);

  expect(await getSummary()).toEqual(EMPTY_SUMMARY);
});

it("leaves out a sibling's tasks and timers", async () => {
  await family.addApprovedReport(await family.addTask());
  await runTimer({ debitMin: 30, elapsedMin: 12 });
  await family.advanceTime({ days: 1 });

  expect(await getSummary(await family.addProfile())).toEqual(EMPTY_SUMMARY);
});

it('counts the timer minutes that were not returned', async () => {
  await runTimer({ debitMin: 30, elapsedMin: 12 });
  await family.advanceTime({ days: 1 });

  expect(await getSummary()).toMatchObject({ usedMin: 12 });
});

describe('a timer that is stopped after midnight', () => {
  beforeEach(async () => {
    family.services.clock.setTime('2027-01-04T23:55:00Z');
    await runTimer({ debitMin: 60, elapsedMin: 10 });
  });

  it('counts its elapsed minutes on the day of its start', async () => {
    expect(await getSummary()).toMatchObject({ usedMin: 10 });
  });

  it("does not reduce the next day's minutes", async () => {
    await runTimer({ debitMin: 30, elapsedMin: 25 });
    await family.advanceTime({ days: 1 });

    expect(await getSummary()).toMatchObject({ usedMin: 25 });
  });
});

it('reports a rest day', async () => {
  const range = { startDay: '2027-01-03', endDay: '2027-01-03' };

  await family.runCommand(setRestDays, {
    ...range,
    profileIds: [family.profileId],
    isRestDay: true,
  });

  expect(await getSummary()).toMatchObject({ isRestDay: true });
});
