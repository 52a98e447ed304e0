import { createTestFamily, type TestFamily } from '@test/test-family';

import { pickReportPhoto } from './report-draft';
import { getReportFormData, type ReportIdentity } from './report-form';
import { requestRetry } from './review-commands';

let family: TestFamily;
let identity: ReportIdentity;

beforeEach(async () => {
  family = await createTestFamily();
  const taskId = await family.addTask({ valueMin: 20 });
  identity = { id: 'report-1', profileId: family.profileId, taskId };
});

it.each([
  { draftId: 'report-1', note: 'Draft' },
  { draftId: 'report-2', note: '' },
])(
  'starts report-1 with the note "$note" when the draft is of $draftId',
  async ({ draftId, note }) => {
    const draft = { ...identity, id: draftId, quantity: 1, note: 'Draft', photoUri: null };
    await pickReportPhoto(family.services, 'camera', draft);

    const formData = await family.runQuery(getReportFormData, identity);

    expect(formData).toMatchObject({ retryReport: null, defaultValues: { note } });
  },
);

it('starts a resubmission with the note and the value at submission', async () => {
  await family.addReport(identity.taskId, { id: identity.id, note: 'First try' });
  await family.runCommand(requestRetry, identity.id, 'Again');
  await family.addTask({ id: identity.taskId, valueMin: 1 });

  const formData = await family.runQuery(getReportFormData, identity);

  expect(formData).toMatchObject({ task: { valueMin: 20 }, defaultValues: { note: 'First try' } });
});

it('returns null for a report that is already pending', async () => {
  await family.addReport(identity.taskId, { id: identity.id });

  expect(await family.runQuery(getReportFormData, identity)).toBeNull();
});
