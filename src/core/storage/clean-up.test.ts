import { pickReportPhoto } from '@/core/reports/report-draft';
import { createTestFamily } from '@test/test-family';

import { cleanUpFiles } from './clean-up';

describe('cleanUpFiles', () => {
  it('deletes old exports', async () => {
    const { core, services } = await createTestFamily();
    await services.files.createExportFile('history.csv');

    await cleanUpFiles(core);

    expect(services.files.chunksByUri.size).toBe(0);
  });

  it('deletes only the photos that no report refers to', async () => {
    const family = await createTestFamily();
    const { photos } = family.services;
    const photoUri = photos.addPhoto();
    await family.addReport(await family.addTask(), { photoUri });
    photos.addPhoto();

    await cleanUpFiles(family.core);

    expect([...photos.files.keys()]).toEqual([photoUri]);
  });

  it('keeps the photo of the report draft', async () => {
    const { core, services, profileId } = await createTestFamily();
    const photoUri = services.photos.addPhoto();
    const draft = { id: 'report-1', profileId, taskId: 'task-1', quantity: 1, note: '', photoUri };
    services.photos.pickStatus = 'cancelled';
    await pickReportPhoto(services, 'camera', draft);

    await cleanUpFiles(core);

    expect([...services.photos.files.keys()]).toEqual([photoUri]);
  });

  it('deletes no photo when the reports cannot be read', async () => {
    const { core, services } = await createTestFamily();
    services.photos.addPhoto();
    services.sqlStorage.onExecute = () => {
      throw new Error('Injected failure');
    };

    await expect(cleanUpFiles(core)).rejects.toThrow();

    expect(services.photos.files.size).toBe(1);
  });
});
