import { screen } from '@testing-library/react-native';

import { createDeferred } from '@test/fault-injection';
import { createFullFamily } from '@test/fixtures/full-family';
import { flushUpdates, press } from '@test/interactions';
import { navigate, renderParentMode, setAppState, waitInForeground } from '@test/render-app';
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

  it('is listed in Settings as made, because the share sheet reports no cancellation', async () => {
    await renderParentMode(await createTestFamily(), '/parent/backup');
    await press('Save a backup');

    await navigate('/parent/more');

    expect(screen.getByText('Last made 4 Jan 2027')).toBeOnTheScreen();
  });

  it('opens no share sheet when Parent Mode locks while the file closes', async () => {
    const family = await createTestFamily();
    const { files, sharing } = family.services;
    const closing = createDeferred();
    const file = await files.createExportFile('backup.zip');
    jest
      .spyOn(files, 'createExportFile')
      .mockResolvedValue({ ...file, close: () => closing.promise });
    await renderParentMode(family, '/parent/backup');
    await press('Save a backup');

    await setAppState('background');
    closing.resolve();
    await flushUpdates();

    expect(sharing.shareRequests).toEqual([]);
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
