import { deleteReport } from '@/core/reports/report-commands';
import {
  approveReportPartially,
  approveReports,
  undoReviews,
} from '@/core/reports/review-commands';
import { createTestFamily, type TestFamily } from '@test/test-family';

let family: TestFamily;

beforeEach(async () => {
  family = await createTestFamily();
});

/**
 * Runs one day per status from Monday 4 January, and ends on the day after the last. The report
 * of each day has the id `day-<index>`.
 */
async function runDays(statuses: ('approved' | 'pending' | 'none')[]) {
  const taskId = await family.addTask();
  for (const [index, status] of statuses.entries()) {
    if (status === 'approved') {
      await family.addApprovedReport(taskId, { id: `day-${index}` });
    } else if (status === 'pending') {
      await family.addReport(taskId, { id: `day-${index}` });
    }
    await family.advanceTime({ days: 1 });
  }
}

async function getStreak() {
  return (await family.getSummary()).streak;
}

it('counts a day with several approved reports once', async () => {
  await family.addApprovedReport(await family.addTask());
  await family.addApprovedReport(await family.addTask());

  expect(await getStreak()).toMatchObject({ current: 1, best: 1, lastDay: '2027-01-04' });
});

it('keeps the streak while today has no report', async () => {
  await runDays(['approved', 'approved']);

  expect(await getStreak()).toMatchObject({ current: 2 });
});

it('resets the current streak after a missed day and keeps the best', async () => {
  await runDays(['approved', 'approved', 'none']);

  expect(await getStreak()).toMatchObject({ current: 0, best: 2 });
});

it('starts again from 1 after a missed day', async () => {
  await runDays(['approved', 'approved', 'none', 'approved']);

  expect(await getStreak()).toMatchObject({ current: 1, best: 2 });
});

it.each([
  ['day-0', 'day-1'],
  ['day-1', 'day-0'],
])("counts by the report's day when %s is approved before %s", async (...reportIds) => {
  await runDays(['pending', 'pending']);

  await family.runCommand(approveReports, reportIds);

  expect(await getStreak()).toMatchObject({ current: 2, best: 2, lastDay: '2027-01-05' });
});

describe('a pending report between two approved days', () => {
  beforeEach(() => runDays(['approved', 'pending', 'approved']));

  it('neither counts nor ends the streak', async () => {
    expect(await getStreak()).toMatchObject({ current: 2 });
  });

  it.each([
    { awardedMin: 1, current: 3 },
    { awardedMin: 0, current: 1 },
  ])('gives a streak of $current with an award of $awardedMin', async ({ awardedMin, current }) => {
    await family.runCommand(approveReportPartially, { reportId: 'day-1', awardedMin, comment: '' });

    expect(await getStreak()).toMatchObject({ current });
  });

  it('leaves a missed day when it is withdrawn', async () => {
    await family.runCommand(deleteReport, 'day-1');

    expect(await getStreak()).toMatchObject({ current: 1, best: 1 });
  });
});

describe('a streak that is older than the cached checkpoint', () => {
  beforeEach(() => runDays(Array<'approved'>(12).fill('approved')));

  it('counts every day', async () => {
    expect(await getStreak()).toMatchObject({ current: 12, best: 12 });
  });

  it('is recalculated when the review of its third day is undone and deleted', async () => {
    await family.runCommand(undoReviews, ['day-2']);
    await family.runCommand(deleteReport, 'day-2');

    expect(await getStreak()).toMatchObject({ current: 9, best: 9 });
  });

  it('stays the best after a month with the app closed', async () => {
    await family.advanceTime({ days: 30 });

    expect(await getStreak()).toMatchObject({ current: 0, best: 12 });
  });
});
