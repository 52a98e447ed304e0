import { screen } from '@testing-library/react-native';

import { approveReports } from '@/core/reports/review-commands';
import { createFullFamily } from '@test/fixtures/full-family';
import { flushUpdates, press } from '@test/interactions';
import { renderParentMode, setAppState, waitInForeground } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

const PHOTO_READ_DELAY_MS = 3 * 60_000;

/** Starts a backup of two photos, each of which takes three minutes to read. */
async function startSlowBackup() {
  const family = await createFullFamily();
  jest.spyOn(family.services.photos, 'readPhoto').mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve, PHOTO_READ_DELAY_MS));
    return Uint8Array.of(1);
  });
  await renderParentMode(family, '/parent/backup');
  await press('Save a backup');
  return family.services;
}

describe('BackupScreen', () => {
  it('shares a backup and shows when it was made', async () => {
    const family = await createTestFamily();
    await renderParentMode(family, '/parent/backup');

    await press('Save a backup');

    expect(family.services.sharing.shareRequests).toHaveLength(1);
    expect(screen.getByText('Today at 15:00')).toBeOnTheScreen();
  });

  it('explains a failed share and still shows no backup', async () => {
    const family = await createTestFamily();
    jest.spyOn(family.services.sharing, 'shareFile').mockRejectedValue(new Error('No activity'));
    await renderParentMode(family, '/parent/backup');

    await press('Save a backup');

    expect(screen.getByText(/^The share sheet didn’t open/)).toBeOnTheScreen();
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('suggests removing photos when they exceed the size limit', async () => {
    const family = await createTestFamily();
    await family.addReport(await family.addTask(), { photoUri: 'large.jpg' });
    const storedPhotos = [{ fileName: 'large.jpg', sizeBytes: 5e9 }];
    jest.spyOn(family.services.photos, 'listPhotos').mockResolvedValue(storedPhotos);
    await renderParentMode(family, '/parent/backup');

    await press('Save a backup');

    expect(screen.getByText(/^A backup holds up to 4 GB.*Remove old photos/)).toBeOnTheScreen();
  });

  it('finishes a backup that takes longer than the idle timeout', async () => {
    const services = await startSlowBackup();

    await waitInForeground(services, { minutes: 3 });
    await waitInForeground(services, { minutes: 3 });

    expect(screen.getByText('Last backup')).toBeOnTheScreen();
  });

  it.each([
    ['Cancel is pressed', () => press('Cancel')],
    ['Parent Mode locks', () => setAppState('background')],
  ])('opens no share sheet after %s', async (_, interruptBackup) => {
    const services = await startSlowBackup();

    await interruptBackup();
    await flushUpdates(3 * PHOTO_READ_DELAY_MS);

    expect(services.sharing.shareRequests).toEqual([]);
    expect(screen.queryByRole('progressbar', { name: 'Making your backup' })).toBeNull();
  });
});

describe('StorageScreen', () => {
  it('removes the photos above the chosen age after showing their count and size', async () => {
    const family = await createTestFamily();
    const photoUri = family.services.photos.addPhoto(new Uint8Array(250_000));
    const reportId = await family.addReport(await family.addTask(), { photoUri });
    await family.runCommand(approveReports, [reportId]);
    await family.advanceTime({ days: 8 });
    await renderParentMode(family, '/parent/storage');

    await press('Older than a week', 'radio');
    await press('Remove 1 photo');
    expect(screen.getByText(/^This frees 250 KB/)).toBeOnTheScreen();
    await press('Remove photos');

    expect(screen.getByRole('heading', { name: 'No photos stored' })).toBeOnTheScreen();
    expect(family.services.photos.files.size).toBe(0);
  });
});
