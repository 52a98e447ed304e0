import { catchRefusal } from '@test/refusals';
import { createTestServices, type TestServices } from '@test/test-services';

import { clearReportDraft, pickReportPhoto, recoverReportDraft } from './report-draft';
import type { NewReport } from './report-schema';

const DRAFT: NewReport = {
  id: 'report-1',
  profileId: 'profile-1',
  taskId: 'task-1',
  quantity: 2,
  note: 'Both shelves',
  photoUri: null,
};

let services: TestServices;

beforeEach(async () => {
  services = createTestServices();
  services.photos.pickStatus = 'cancelled';
  await pickReportPhoto(services, 'camera', DRAFT);
});

it('recovers the draft with the photo that was taken during a restart', async () => {
  services.photos.pendingFileName = 'taken.jpg';

  expect(await recoverReportDraft(services)).toEqual({ ...DRAFT, photoUri: 'taken.jpg' });
});

it('recovers the note when the photo cannot be saved', async () => {
  jest.spyOn(services.photos, 'recoverPendingPhoto').mockRejectedValue(new Error('Disk full'));

  expect(await recoverReportDraft(services)).toEqual(DRAFT);
});

it('recovers nothing after the draft is cleared', async () => {
  await clearReportDraft(services);

  expect(await recoverReportDraft(services)).toBeNull();
});

it('refuses with photoSaveFailed when the picker fails', async () => {
  jest.spyOn(services.photos, 'pickPhoto').mockRejectedValue(new Error('Disk full'));

  const refusal = await catchRefusal(pickReportPhoto(services, 'gallery', DRAFT));

  expect(refusal).toEqual({ code: 'photoSaveFailed' });
});

it('recovers the photo that was picked before a restart', async () => {
  jest
    .spyOn(services.photos, 'pickPhoto')
    .mockResolvedValue({ status: 'saved', fileName: 'picked.jpg' });

  await pickReportPhoto(services, 'camera', DRAFT);

  expect(await recoverReportDraft(services)).toEqual({ ...DRAFT, photoUri: 'picked.jpg' });
});
