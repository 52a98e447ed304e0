import { getTableColumns, getTableName } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';

import * as tables from '@/core/database/schema';
import { requireFamily } from '@/core/family/family-queries';
import { createBackupBytes, ignoreProgress, restoreBackupBytes } from '@test/backup-helpers';
import { TEST_RECOVERY } from '@test/builders';
import { readDatabaseSnapshot } from '@test/database-snapshot';
import { createFullFamily } from '@test/fixtures/full-family';
import { catchRefusal } from '@test/refusals';
import { createTestFamily } from '@test/test-family';

import { manifestSchema } from './backup-format';
import { BACKUP_TABLES } from './backup-tables';
import { createBackup, shareBackup } from './create-backup';

function listPhotoEntryNames(bytes: Uint8Array) {
  return Object.keys(unzipSync(bytes)).filter((name) => name.startsWith('photos/'));
}

describe('the backup format', () => {
  it('has pages for every table except the caches, the entitlement and the family space', () => {
    const omittedNames = Object.values(tables)
      .map((table) => getTableName(table))
      .filter((name) => !BACKUP_TABLES.some((table) => table.name === name));

    expect(omittedNames.sort()).toEqual(['Balance', 'Entitlement', 'FamilySpace', 'Streak']);
  });

  it('has every column of the family space except the credentials and lastBackupAt', () => {
    const omittedNames = Object.keys(getTableColumns(tables.familySpaces)).filter(
      (name) => !(name in manifestSchema.shape.family.shape),
    );

    expect(omittedNames.join(' ')).toBe(
      'pinHash pinSalt pinLength recoveryQ recoveryHash recoverySalt lastBackupAt',
    );
  });
});

describe('createBackup', () => {
  it('writes no credential and no entitlement', async () => {
    const family = await createFullFamily();
    const { familySpaces, entitlements } = await readDatabaseSnapshot(family);
    const secrets = [
      ...familySpaces.flatMap((row) => [
        row.pinHash,
        row.pinSalt,
        row.recoveryHash,
        row.recoverySalt,
      ]),
      ...entitlements.map(({ productId }) => String(productId)),
      ...Object.values(TEST_RECOVERY),
    ];

    const entries = Object.values(unzipSync(await createBackupBytes(family)));

    const content = entries.map((bytes) => strFromU8(bytes)).join('');
    expect(secrets.filter((secret) => content.includes(secret))).toEqual([]);
  });

  it('names the file after the local day', async () => {
    const family = await createTestFamily();
    family.services.clock.timeZone = 'Pacific/Auckland';

    const { uri } = await createBackup(family.core, ignoreProgress);

    expect(uri).toBe('file:///exports/pocket-thyme-backup-2027-01-05.zip');
  });

  it('leaves out a photo that no report refers to', async () => {
    const family = await createTestFamily();
    family.services.photos.addPhoto();

    expect(listPhotoEntryNames(await createBackupBytes(family))).toEqual([]);
  });

  it('continues when a photo file is missing', async () => {
    const family = await createFullFamily();
    jest.spyOn(family.services.photos, 'readPhoto').mockResolvedValueOnce(null);

    expect(listPhotoEntryNames(await createBackupBytes(family))).toHaveLength(1);
  });

  it('writes each photo to the file before it reads the next', async () => {
    const family = await createFullFamily();
    const { files, photos } = family.services;
    const writtenMegabytes: number[] = [];
    jest.spyOn(photos, 'readPhoto').mockImplementation(async () => {
      const content = Buffer.concat([...files.chunksByUri.values()].flat());
      writtenMegabytes.push(Math.floor(content.length / 1e6));
      return new Uint8Array(1e6);
    });

    await createBackup(family.core, ignoreProgress);

    expect(writtenMegabytes).toEqual([0, 1]);
  });

  it('reports progress after each page and photo', async () => {
    const family = await createTestFamily();
    await family.addReport(await family.addTask(), { photoUri: family.services.photos.addPhoto() });
    const fractions: number[] = [];

    await createBackup(family.core, async (fraction) => void fractions.push(fraction));

    // The steps are the profile, the task, the rule set, the report and the photo.
    expect(fractions).toEqual([0.2, 0.4, 0.6, 0.8, 1]);
  });

  it('excludes a command that starts while the backup is written', async () => {
    const family = await createTestFamily();
    const commands: Promise<void>[] = [];

    const { uri } = await createBackup(
      family.core,
      async () => void commands.push(family.addMinutes({ bankMin: 10 })),
    );
    await Promise.all(commands);
    await restoreBackupBytes(family, family.services.files.readExport(uri));

    expect(await family.listEntries()).toEqual([]);
  });

  it('deletes the partial file when onProgress cancels', async () => {
    const family = await createTestFamily();

    const backup = createBackup(family.core, () => Promise.reject(new Error('Cancelled')));

    await expect(backup).rejects.toThrow('Cancelled');
    expect(family.services.files.chunksByUri.size).toBe(0);
  });

  it('refuses with fileWriteFailed when the disk is full', async () => {
    const family = await createTestFamily();
    jest.spyOn(family.services.files, 'createExportFile').mockResolvedValue({
      uri: 'file:///exports/backup.zip',
      write: () => Promise.reject(new Error('ENOSPC')),
      close: async () => undefined,
    });

    expect(await catchRefusal(createBackupBytes(family))).toEqual({ code: 'fileWriteFailed' });
  });

  it('refuses photos that together exceed the file limit of a restore', async () => {
    const family = await createFullFamily();
    const { photos } = family.services;
    const largePhotos = [...photos.files.keys()].map((fileName) => ({ fileName, sizeBytes: 3e9 }));
    jest.spyOn(photos, 'listPhotos').mockResolvedValue(largePhotos);

    const refusal = await catchRefusal(createBackupBytes(family));

    expect(refusal).toEqual({ code: 'photosTooLargeForBackup', maxBytes: 4e9 });
  });

  it('refuses a photo that exceeds the photo limit of a restore', async () => {
    const family = await createFullFamily();
    jest.spyOn(family.services.photos, 'readPhoto').mockResolvedValue(new Uint8Array(1e7 + 1));

    const refusal = await catchRefusal(createBackupBytes(family));

    expect(refusal).toEqual({ code: 'backupTooLarge', part: 'photo', maxBytes: 1e7 });
  });
});

describe('shareBackup', () => {
  const backupFile = { uri: 'file:///exports/backup.zip', createdAt: 1_799_000_000_000 };

  it('shares the file as a ZIP and stores lastBackupAt', async () => {
    const family = await createTestFamily();

    await shareBackup(family.core, backupFile);

    expect(family.services.sharing.shareRequests).toMatchObject([
      { uri: backupFile.uri, mimeType: 'application/zip' },
    ]);
    expect((await family.runQuery(requireFamily)).lastBackupAt).toBe(backupFile.createdAt);
  });

  it('leaves lastBackupAt unchanged when the share sheet fails', async () => {
    const family = await createTestFamily();
    jest.spyOn(family.services.sharing, 'shareFile').mockRejectedValue(new Error('No activity'));

    const refusal = await catchRefusal(shareBackup(family.core, backupFile));

    expect(refusal).toEqual({ code: 'shareFailed' });
    expect((await family.runQuery(requireFamily)).lastBackupAt).toBeNull();
  });
});
