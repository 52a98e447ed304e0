import { deleteTask } from '@/core/tasks/task-commands';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { getMemberTasks, isIncomplete } from './member-tasks';
import { approveReportPartially, requestRetry } from './review-commands';

let family: TestFamily;
let siblingId: string;

beforeEach(async () => {
  family = await createTestFamily({ plan: 'premium' });
  siblingId = await family.addProfile();
});

function getTasks() {
  return family.runQuery(getMemberTasks, family.profileId);
}

async function listStatuses() {
  const { todayTasks } = await getTasks();
  return todayTasks.map((progress) => ({
    status: progress.status,
    isToDo: isIncomplete(progress),
  }));
}

it("lists only the member's active tasks that are scheduled today", async () => {
  await family.addTask({ title: 'Mondays', weekdays: [1] });
  await family.addTask({ title: 'Tuesdays', weekdays: [2] });
  await family.addTask({ title: 'Inactive', active: false });
  await family.addTask({ title: 'Own', assignedProfileIds: [family.profileId] });
  await family.addTask({ title: 'Sibling', assignedProfileIds: [siblingId] });

  expect((await getTasks()).todayTasks.map(({ task }) => task.title)).toEqual(['Mondays', 'Own']);
});

it('gives each task the status of its report', async () => {
  await family.addTask();
  await family.addReport(await family.addTask());
  await family.addApprovedReport(await family.addTask());
  await family.runCommand(requestRetry, await family.addReport(await family.addTask()), 'Again');

  expect(await listStatuses()).toEqual([
    { status: 'available', isToDo: true },
    { status: 'pending', isToDo: false },
    { status: 'reviewed', isToDo: false },
    { status: 'retry', isToDo: true },
  ]);
});

it('treats a repeatable task as done but available after one report', async () => {
  await family.addReport(await family.addTask({ dailyLimit: 2 }));

  expect(await listStatuses()).toEqual([{ status: 'available', isToDo: false }]);
});

it("marks a shared task as claimed after a sibling's report", async () => {
  await family.addReport(await family.addTask({ isShared: true }), { profileId: siblingId });

  expect(await listStatuses()).toEqual([{ status: 'claimed', isToDo: false }]);
});

it('keeps a retry from an earlier day, also of a deleted task', async () => {
  const taskId = await family.addTask();
  const reportId = await family.addReport(taskId);
  await family.addReport(taskId, { profileId: siblingId });
  await family.runCommand(requestRetry, reportId, 'Again');

  await family.runCommand(deleteTask, taskId);
  await family.advanceTime({ days: 20 });

  expect(await getTasks()).toMatchObject({ todayTasks: [], otherReports: [{ id: reportId }] });
});

it.each([
  { elapsedDayCount: 1, expectedComments: ['Socks'] },
  { elapsedDayCount: 2, expectedComments: [] },
])(
  'lists the comments $expectedComments $elapsedDayCount days after a late partial approval',
  async ({ elapsedDayCount, expectedComments }) => {
    const reportId = await family.addReport(await family.addTask());
    await family.advanceTime({ days: 1 });
    await family.runCommand(approveReportPartially, { reportId, awardedMin: 12, comment: 'Socks' });

    await family.advanceTime({ days: elapsedDayCount });

    const { otherReports } = await getTasks();
    expect(otherReports.map(({ parentComment }) => parentComment)).toEqual(expectedComments);
  },
);
