import { approveReports, requestRetry } from '@/core/reports/review-commands';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { getPhotoUsage, removeOldPhotos } from './photo-usage';

async function addPhotoReport(family: TestFamily, sizeBytes = 100) {
  const photoUri = family.services.photos.addPhoto(new Uint8Array(sizeBytes));
  return family.addReport(await family.addTask(), { photoUri, note: 'All done' });
}

async function addApprovedPhotoReport(family: TestFamily, sizeBytes?: number) {
  const reportId = await addPhotoReport(family, sizeBytes);
  await family.runCommand(approveReports, [reportId]);
  return reportId;
}

describe('getPhotoUsage', () => {
  it('totals all photos, and the reviewed ones above each age', async () => {
    const family = await createTestFamily();
    await addPhotoReport(family, 1);
    await addApprovedPhotoReport(family, 20);
    await family.advanceTime({ days: 100 });
    await addApprovedPhotoReport(family, 300);
    await family.advanceTime({ days: 8 });

    expect(await family.runQuery(getPhotoUsage)).toEqual({
      photoCount: 3,
      sizeBytes: 321,
      removableByAge: {
        year: { photoCount: 0, sizeBytes: 0 },
        threeMonths: { photoCount: 1, sizeBytes: 20 },
        month: { photoCount: 1, sizeBytes: 20 },
        week: { photoCount: 2, sizeBytes: 320 },
      },
    });
  });

  it('does not count a missing file', async () => {
    const family = await createTestFamily();
    await family.addReport(await family.addTask(), { photoUri: 'missing.jpg' });

    expect(await family.runQuery(getPhotoUsage)).toMatchObject({ photoCount: 0, sizeBytes: 0 });
  });
});

describe('removeOldPhotos', () => {
  it('deletes the file and keeps the report with its award', async () => {
    const family = await createTestFamily();
    const reportId = await addApprovedPhotoReport(family);
    const report = await family.getReport(reportId);
    await family.advanceTime({ days: 8 });

    await family.runCommand(removeOldPhotos, 'week');

    expect(await family.getReport(reportId)).toEqual({ ...report, photoUri: null });
    expect(family.services.photos.files.size).toBe(0);
  });

  it('keeps a photo of exactly the chosen age', async () => {
    const family = await createTestFamily();
    await addApprovedPhotoReport(family);
    await family.advanceTime({ days: 7 });

    await family.runCommand(removeOldPhotos, 'week');

    expect(family.services.photos.files.size).toBe(1);
  });

  it('keeps the photos of pending and retry reports', async () => {
    const family = await createTestFamily();
    await addPhotoReport(family);
    await family.runCommand(requestRetry, await addPhotoReport(family), 'Once more');
    await family.advanceTime({ days: 8 });

    await family.runCommand(removeOldPhotos, 'week');

    expect(family.services.photos.files.size).toBe(2);
  });

  it('continues after a file that cannot be deleted', async () => {
    const family = await createTestFamily();
    await addApprovedPhotoReport(family);
    await addApprovedPhotoReport(family);
    await family.advanceTime({ days: 8 });
    jest.spyOn(family.services.photos, 'deletePhoto').mockRejectedValueOnce(new Error('EBUSY'));

    await family.runCommand(removeOldPhotos, 'week');

    expect(family.services.photos.files.size).toBe(1);
  });
});
