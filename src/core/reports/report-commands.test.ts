import { deleteTask } from '@/core/tasks/task-commands';
import type { TaskInput } from '@/core/tasks/task-schema';
import type { FakePhotos } from '@test/fakes/fake-photos';
import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { deleteReport, removeReportPhoto, resubmitReport } from './report-commands';
import type { ReportDetails } from './report-schema';
import { approveReportPartially, requestRetry } from './review-commands';

const LIMIT_REFUSAL = { code: 'dailyLimitReached', dailyLimit: 1 };

let family: TestFamily;
let photos: FakePhotos;
let taskId: string;

beforeEach(async () => {
  family = await createTestFamily({ plan: 'premium' });
  photos = family.services.photos;
  taskId = await family.addTask({ countable: true, dailyLimit: 1 });
});

async function addRetryReport(photoUri: string | null = null) {
  const reportId = await family.addReport(taskId, { photoUri });
  await family.runCommand(requestRetry, reportId, 'Under the bed too');
  return reportId;
}

function runResubmit(reportId: string, details: Partial<ReportDetails> = {}) {
  return family.runCommand(resubmitReport, reportId, {
    quantity: 1,
    note: '',
    photoUri: null,
    ...details,
  });
}

describe('submitReport', () => {
  it('stores a pending report and credits nothing', async () => {
    const details = { quantity: 99, note: 'n'.repeat(500), photoUri: photos.addPhoto() };

    const reportId = await family.addReport(taskId, details);

    expect(await family.getReport(reportId)).toMatchObject({
      ...details,
      status: 'pending',
      day: '2027-01-04',
    });
    expect(await family.listEntries()).toEqual([]);
  });

  it('stores a quantity of 1 for a task that is not countable', async () => {
    const reportId = await family.addReport(await family.addTask({ countable: false }), {
      quantity: 5,
    });

    expect(await family.getReport(reportId)).toMatchObject({ quantity: 1 });
  });

  it.each([
    ['a quantity of 0', { quantity: 0 }],
    ['a quantity of 100', { quantity: 100 }],
    ['a note of 501 characters', { note: 'n'.repeat(501) }],
    ['a photoUri with a directory', { photoUri: '../photo.jpg' }],
  ])('refuses %s', async (_, details) => {
    expect(await catchRefusal(family.addReport(taskId, details))).toMatchObject({
      code: 'invalidInput',
    });
  });

  it.each<[string, Partial<TaskInput>]>([
    ['inactive', { active: false }],
    ['not scheduled on Monday', { weekdays: [0, 6] }],
  ])('refuses a task that is %s', async (_, overrides) => {
    const submission = family.addReport(await family.addTask(overrides), { id: 'report-1' });

    expect(await catchRefusal(submission)).toEqual({ code: 'taskUnavailable' });
    expect(await family.getReport('report-1')).toBeNull();
  });

  it('refuses a task that is assigned to a sibling', async () => {
    await family.setPlan('premium');
    const siblingTaskId = await family.addTask({ assignedProfileIds: [await family.addProfile()] });

    expect(await catchRefusal(family.addReport(siblingTaskId))).toEqual({
      code: 'taskUnavailable',
    });
  });

  it('refuses a deleted task', async () => {
    await family.runCommand(deleteTask, taskId);

    expect(await catchRefusal(family.addReport(taskId))).toEqual({ code: 'taskUnavailable' });
  });

  it('refuses a repeated submission although dailyLimit allows another', async () => {
    const repeatableId = await family.addTask({ dailyLimit: 2 });
    const id = await family.addReport(repeatableId);

    expect(await catchRefusal(family.addReport(repeatableId, { id }))).toEqual({
      code: 'alreadyHandled',
    });
  });
});

describe('dailyLimit', () => {
  it('counts pending, approved and partial reports, whatever their quantity', async () => {
    const repeatableId = await family.addTask({ countable: true, dailyLimit: 3 });
    await family.addReport(repeatableId, { quantity: 5 });
    await family.addApprovedReport(repeatableId);
    const reportId = await family.addReport(repeatableId);
    await family.runCommand(approveReportPartially, { reportId, awardedMin: 5, comment: '' });

    expect(await catchRefusal(family.addReport(repeatableId))).toEqual({
      ...LIMIT_REFUSAL,
      dailyLimit: 3,
    });
  });

  it('does not count a retry', async () => {
    await addRetryReport();

    expect(await catchRefusal(family.addReport(taskId))).toBeNull();
  });

  it('does not count a report that is still pending from yesterday', async () => {
    const reportId = await family.addReport(taskId);

    await family.advanceTime({ days: 1 });

    expect(await catchRefusal(family.addReport(taskId))).toBeNull();
    expect(await family.getReport(reportId)).toMatchObject({ status: 'pending' });
  });

  it.each([
    { isShared: false, expectedRefusal: null },
    { isShared: true, expectedRefusal: LIMIT_REFUSAL },
  ])(
    "counts a sibling's report only if the task is shared: $isShared",
    async ({ isShared, expectedRefusal }) => {
      const profileId = await family.addProfile();
      const familyTaskId = await family.addTask({ isShared, dailyLimit: 1 });
      await family.addReport(familyTaskId, { profileId });

      expect(await catchRefusal(family.addReport(familyTaskId))).toEqual(expectedRefusal);
    },
  );
});

describe('resubmitReport', () => {
  it("reuses the report on its own day, whatever today's limit", async () => {
    const reportId = await addRetryReport();
    await family.advanceTime({ days: 1 });
    await family.addReport(taskId);

    await runResubmit(reportId, { note: 'Done' });

    expect(await family.getReport(reportId)).toMatchObject({
      status: 'pending',
      awardedMin: null,
      note: 'Done',
      day: '2027-01-04',
    });
  });

  it("refuses when the limit of the report's day has been reached since", async () => {
    const reportId = await addRetryReport();
    await family.addReport(taskId);
    await family.advanceTime({ days: 1 });

    expect(await catchRefusal(runResubmit(reportId))).toEqual(LIMIT_REFUSAL);
  });

  it('deletes a replaced photo', async () => {
    const reportId = await addRetryReport(photos.addPhoto());
    const photoUri = photos.addPhoto();

    await runResubmit(reportId, { photoUri });

    expect([...photos.files.keys()]).toEqual([photoUri]);
  });

  it('keeps an unchanged photo', async () => {
    const photoUri = photos.addPhoto();

    await runResubmit(await addRetryReport(photoUri), { photoUri });

    expect([...photos.files.keys()]).toEqual([photoUri]);
  });
});

describe('deleteReport', () => {
  it('deletes pending and retry reports with their photos', async () => {
    const retryId = await addRetryReport(photos.addPhoto());
    const pendingId = await family.addReport(taskId, { photoUri: photos.addPhoto() });

    await family.runCommand(deleteReport, retryId);
    await family.runCommand(deleteReport, pendingId);

    expect([await family.getReport(retryId), await family.getReport(pendingId)]).toEqual([
      null,
      null,
    ]);
    expect(photos.files.size).toBe(0);
  });

  it('refuses an approved report and keeps its photo', async () => {
    const reportId = await family.addApprovedReport(taskId, { photoUri: photos.addPhoto() });

    const refusal = await catchRefusal(family.runCommand(deleteReport, reportId));

    expect(refusal).toEqual({ code: 'alreadyHandled' });
    expect(photos.files.size).toBe(1);
  });
});

it('removes the photo of a reviewed report and keeps the report', async () => {
  const reportId = await family.addApprovedReport(taskId, { photoUri: photos.addPhoto() });

  await family.runCommand(removeReportPhoto, reportId);

  expect(await family.getReport(reportId)).toMatchObject({ status: 'approved', photoUri: null });
  expect(photos.files.size).toBe(0);
});
