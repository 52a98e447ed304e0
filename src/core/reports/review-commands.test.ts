import { updateSettings } from '@/core/family/family-commands';
import { deleteTask } from '@/core/tasks/task-commands';
import { startTimer } from '@/core/timer/timer-commands';
import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { resubmitReport } from './report-commands';
import {
  approveReportPartially,
  approveReports,
  requestRetry,
  undoReviews,
} from './review-commands';

let family: TestFamily;
let taskId: string;
let reportId: string;

// Each test starts with a pending report that is worth 15 minutes.
beforeEach(async () => {
  family = await createTestFamily();
  taskId = await family.addTask({ title: 'Feed the cat', valueMin: 15, dailyLimit: 1 });
  reportId = await family.addReport(taskId);
});

function runApproval(reportIds = [reportId]) {
  return family.runCommand(approveReports, reportIds);
}

function runPartialApproval(awardedMin: number) {
  return family.runCommand(approveReportPartially, { reportId, awardedMin, comment: '' });
}

function runUndo() {
  return family.runCommand(undoReviews, [reportId]);
}

describe('approveReports', () => {
  it('credits valueMin × quantity of each report to the bank', async () => {
    const countableId = await family.addTask({ valueMin: 4, countable: true });

    const award = await runApproval([
      reportId,
      await family.addReport(countableId, { quantity: 3 }),
    ]);

    expect(award).toEqual({ awardedMin: 15 + 4 * 3, toTodayMin: 0 });
    expect(await family.getBalance()).toMatchObject({ bankMin: 27, todayMin: 0 });
  });

  it('uses the title and value at submission after the task is edited and deleted', async () => {
    await family.addTask({ id: taskId, title: 'Feed the fish', valueMin: 1 });
    await family.runCommand(deleteTask, taskId);

    await runApproval();

    expect(await family.listEntries()).toMatchObject([{ minutes: 15, title: 'Feed the cat' }]);
  });

  it('credits once after a double tap', async () => {
    const refusals = await Promise.all([runApproval(), runApproval()].map(catchRefusal));

    expect(refusals).toEqual([null, { code: 'alreadyHandled' }]);
    expect(await family.getBalance()).toMatchObject({ bankMin: 15 });
  });

  it('approves none of several reports when one was withdrawn', async () => {
    await catchRefusal(runApproval([reportId, 'withdrawn']));

    expect(await family.getReport(reportId)).toMatchObject({ status: 'pending' });
    expect(await family.listEntries()).toEqual([]);
  });
});

describe('approveReportPartially', () => {
  it.each([
    { awardedMin: 12, status: 'partial', entries: [{ type: 'earn', minutes: 12 }] },
    { awardedMin: 15, status: 'approved', entries: [{ type: 'earn', minutes: 15 }] },
    { awardedMin: 0, status: 'partial', entries: [] },
  ])('closes the report as $status at $awardedMin of 15', async ({ entries, ...expected }) => {
    await runPartialApproval(expected.awardedMin);

    expect(await family.getReport(reportId)).toMatchObject(expected);
    expect(await family.listEntries()).toMatchObject(entries);
  });

  it.each([-1, 7.5, 16])('refuses an award of %d', async (awardedMin) => {
    const refusal = await catchRefusal(runPartialApproval(awardedMin));

    expect(refusal).toMatchObject({ code: 'invalidInput' });
  });
});

describe('requestRetry', () => {
  it('stores the comment and awards 0', async () => {
    await family.runCommand(requestRetry, reportId, 'Water too');

    expect(await family.getReport(reportId)).toMatchObject({
      status: 'retry',
      awardedMin: 0,
      parentComment: 'Water too',
    });
  });

  it('requires a comment', async () => {
    const refusal = await catchRefusal(family.runCommand(requestRetry, reportId, '  '));

    expect(refusal).toMatchObject({ code: 'invalidInput' });
  });
});

describe('undoReviews', () => {
  it('restores the report, the balance and the streak', async () => {
    const expectedReport = await family.getReport(reportId);
    const expectedSummary = await family.getSummary();
    await runApproval();

    await runUndo();

    expect(await family.getReport(reportId)).toEqual(expectedReport);
    expect(await family.getSummary()).toEqual(expectedSummary);
  });

  it("appends the opposite entry on the original's day", async () => {
    await runApproval();
    await family.advanceTime({ days: 2 });

    await runUndo();

    expect(await family.listEntries()).toMatchObject([
      { type: 'earn', minutes: 15, day: '2027-01-04' },
      { type: 'earn', minutes: -15, day: '2027-01-04' },
    ]);
  });

  it('takes back only the latest award of a report that was reviewed twice', async () => {
    await family.addMinutes({ bankMin: 100 });
    await runApproval();
    await runUndo();
    await runPartialApproval(6);

    await runUndo();

    expect(await family.getBalance()).toMatchObject({ bankMin: 100 });
  });

  it('refuses a repeated undo', async () => {
    await runApproval();
    await runUndo();

    expect(await catchRefusal(runUndo())).toEqual({ code: 'alreadyHandled' });
  });

  it('changes nothing and names the bucket after the minutes are spent', async () => {
    await runApproval();
    await family.addRewardRequest(await family.addReward({ costMin: 10 }));

    const refusal = await catchRefusal(runUndo());

    expect(refusal).toEqual({ code: 'minutesAlreadySpent', bucket: 'bank', availableMin: 5 });
    expect(await family.getReport(reportId)).toMatchObject({ status: 'approved' });
  });

  it('makes a retry pending again without its comment', async () => {
    await family.runCommand(requestRetry, reportId, 'Water too');

    await runUndo();

    expect(await family.getReport(reportId)).toMatchObject({
      status: 'pending',
      parentComment: null,
    });
  });

  it('refuses to make a retry pending above dailyLimit', async () => {
    await family.runCommand(requestRetry, reportId, 'Water too');
    await family.addReport(taskId);

    expect(await catchRefusal(runUndo())).toEqual({ code: 'dailyLimitReached', dailyLimit: 1 });
  });
});

describe('with straightToToday on and 110 of 120 minutes today', () => {
  beforeEach(async () => {
    await family.runCommand(updateSettings, { straightToToday: true });
    await family.addMinutes({ todayMin: 110 });
  });

  it('transfers the part of the award that fits', async () => {
    expect(await runApproval()).toEqual({ awardedMin: 15, toTodayMin: 10 });
    expect(await family.getBalance()).toMatchObject({ todayMin: 120, bankMin: 5 });
  });

  it('transfers no earlier bank minutes', async () => {
    await family.addMinutes({ bankMin: 50 });

    await runPartialApproval(4);

    expect(await family.getBalance()).toMatchObject({ todayMin: 114, bankMin: 50 });
  });

  it('undoes the linked transfer with the review', async () => {
    await runApproval();

    await runUndo();

    expect(await family.getBalance()).toMatchObject({ todayMin: 110, bankMin: 0 });
  });

  it('refuses the undo after a timer used the transferred minutes', async () => {
    await runApproval();
    await family.runCommand(startTimer, family.profileId, 117);

    const refusal = await catchRefusal(runUndo());

    expect(refusal).toEqual({ code: 'minutesAlreadySpent', bucket: 'today', availableMin: 3 });
  });
});

it('restores the retry comment when the approval of a resubmission is undone', async () => {
  await family.runCommand(requestRetry, reportId, 'Water too');
  await family.runCommand(resubmitReport, reportId, { quantity: 1, note: '', photoUri: null });
  await runApproval();

  await runUndo();

  expect(await family.getReport(reportId)).toMatchObject({ parentComment: 'Water too' });
});
