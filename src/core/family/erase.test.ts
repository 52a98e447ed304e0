import { startTimer } from '@/core/timer/timer-commands';
import { TEST_PIN } from '@test/builders';
import { readDatabaseSnapshot } from '@test/database-snapshot';
import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { eraseAllData, eraseStoredData } from './erase';

const ZERO_COUNTS = { rows: 0, photos: 0, exports: 0, flags: 0, notifications: 0 };

let family: TestFamily;

beforeEach(async () => {
  family = await createTestFamily();
  const { photos, files, keyValueStorage } = family.services;
  await family.addReport(await family.addTask(), { photoUri: photos.addPhoto() });
  await family.addMinutes({ todayMin: 10 });
  await family.runCommand(startTimer, family.profileId, 10);
  await files.createExportFile('history.csv');
  await keyValueStorage.setItem('flag', 'true');
});

async function countStoredItems() {
  const { photos, files, keyValueStorage, notifications } = family.services;
  return {
    rows: Object.values(await readDatabaseSnapshot(family)).flat().length,
    photos: photos.files.size,
    exports: files.chunksByUri.size,
    flags: keyValueStorage.items.size,
    notifications: notifications.listScheduled().length,
  };
}

it('leaves no row, photo, export, flag or notification', async () => {
  await eraseAllData(family.core, { pin: TEST_PIN, confirmation: 'ERASE' });

  expect(await countStoredItems()).toEqual(ZERO_COUNTS);
});

it('removes the same data without an open database', async () => {
  await family.core.close();

  await eraseStoredData(family.services);

  await family.restart();
  expect(await countStoredItems()).toEqual(ZERO_COUNTS);
});

it.each([
  { pin: '0000', confirmation: 'ERASE', code: 'wrongPin' },
  { pin: TEST_PIN, confirmation: 'ERAS', code: 'invalidInput' },
])('removes nothing when it refuses with $code', async ({ code, ...input }) => {
  const { rows } = await countStoredItems();

  expect(await catchRefusal(eraseAllData(family.core, input))).toMatchObject({ code });
  expect(await countStoredItems()).toMatchObject({ rows, photos: 1, exports: 1, notifications: 1 });
});

it('reports that files are left when the photos cannot be deleted', async () => {
  jest.spyOn(family.services.photos, 'deleteAllPhotos').mockRejectedValue(new Error('EBUSY'));

  const erasure = eraseAllData(family.core, { pin: TEST_PIN, confirmation: 'ERASE' });

  expect(await catchRefusal(erasure)).toEqual({ code: 'eraseIncomplete' });
});
