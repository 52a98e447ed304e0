import { strToU8, unzipSync, zipSync } from 'fflate';

import {
  createBackupBytes,
  pickBackupBytes,
  setEntries,
  updateManifest,
} from '@test/backup-helpers';
import { createFullFamily } from '@test/fixtures/full-family';
import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { getReadOnlyItems, pickBackup } from './pick-backup';

let family: TestFamily;
let backupBytes: Uint8Array;

beforeAll(async () => {
  backupBytes = await createBackupBytes(await createFullFamily());
});
beforeEach(async () => {
  family = await createTestFamily();
});

function catchPickRefusal(bytes: Uint8Array) {
  return catchRefusal(pickBackupBytes(family, bytes));
}

function addNamePrefix(bytes: Uint8Array, prefix: string) {
  const entries = Object.entries(unzipSync(bytes));
  return zipSync(Object.fromEntries(entries.map(([name, content]) => [prefix + name, content])));
}

/** In the central directory, an entry's uncompressed size starts 22 bytes before its name. */
function setDeclaredSize(bytes: Uint8Array, entryNames: string[], sizeBytes: number) {
  const buffer = Buffer.from(bytes);
  entryNames.forEach((name) => buffer.writeUInt32LE(sizeBytes, buffer.lastIndexOf(name) - 22));
  return buffer;
}

describe('pickBackup', () => {
  it('returns null when the picker is cancelled', async () => {
    expect(await pickBackup(family.core)).toBeNull();
  });

  it('summarizes the backup without its archived profile and deleted task', async () => {
    const { summary } = await pickBackupBytes(family, backupBytes);

    expect(summary).toMatchObject({
      familyName: 'The Lindqvist family',
      createdAt: Date.parse('2027-01-06T15:04:00Z'),
      profiles: [{ name: 'Maya' }, { name: 'Theo' }],
      tasks: [{ title: 'Tidy my room' }],
      rewards: [{ name: 'Bake together' }],
      reportCount: 4,
      photoCount: 2,
    });
  });

  it.each([
    ['an empty file', new Uint8Array()],
    ['a text file', strToU8('Date,Minutes\n'.repeat(10_000))],
    ['an empty ZIP', zipSync({})],
    ['another ZIP', zipSync({ 'word/document.xml': strToU8('<document/>') })],
  ])('refuses %s with notABackup', async (_, bytes) => {
    expect(await catchPickRefusal(bytes)).toEqual({ code: 'notABackup' });
  });

  it.each([100, 2000, -100, -1])('refuses a backup that ends at offset %i', async (endOffset) => {
    const refusal = await catchPickRefusal(backupBytes.slice(0, endOffset));

    expect(refusal).toEqual({ code: 'backupTruncated' });
  });

  it('refuses a newer version as such, whatever else has changed in it', async () => {
    const newerBytes = updateManifest(backupBytes, { version: 2, family: null });

    const refusal = await catchPickRefusal(setEntries(newerBytes, { 'audio/a.m4a': strToU8('') }));

    expect(refusal).toEqual({ code: 'backupTooNew' });
  });

  it.each([
    'photos/../SQLite/pocket-thyme.db',
    'photos/..\\a.jpg',
    'photos/nested/a.jpg',
    'photos/a.sh',
    '../a.jpg',
    '/photos/a.jpg',
    'notes.txt',
    'photos/',
    '.DS_Store',
  ])('refuses the entry name %s', async (entryName) => {
    const refusal = await catchPickRefusal(setEntries(backupBytes, { [entryName]: strToU8('x') }));

    expect(refusal).toEqual({ code: 'backupUnexpectedEntry' });
  });

  it.each(['../', '/', 'Backup/'])(
    'refuses entries under the root directory %s',
    async (prefix) => {
      const refusal = await catchPickRefusal(addNamePrefix(backupBytes, prefix));

      expect(refusal).toEqual({ code: 'notABackup' });
    },
  );
});

describe('size limits', () => {
  it('refuses a file above the limit without reading it', async () => {
    const read = jest.fn();
    jest.spyOn(family.services.files, 'pickFile').mockResolvedValue({ sizeBytes: 4e9 + 1, read });

    const refusal = await catchRefusal(pickBackup(family.core));

    expect(refusal).toEqual({ code: 'backupTooLarge', part: 'file', maxBytes: 4e9 });
    expect(read).not.toHaveBeenCalled();
  });

  it.each([
    ['photos/large.jpg', 'photo'],
    ['data/Report-1.json', 'data'],
    ['pocket-thyme-backup.json', 'data'],
  ])('refuses %s when it declares more than 10 MB', async (entryName, part) => {
    const bytes = setEntries(backupBytes, { [entryName]: strToU8('[]') });

    const refusal = await catchPickRefusal(setDeclaredSize(bytes, [entryName], 1e7 + 1));

    expect(refusal).toEqual({ code: 'backupTooLarge', part, maxBytes: 1e7 });
  });

  it('refuses pages that together declare more than 1 GB', async () => {
    const names = Array.from({ length: 100 }, (_, index) => `data/Report-${index + 1}.json`);
    const pages = Object.fromEntries(names.map((name) => [name, strToU8('[]')]));

    const refusal = await catchPickRefusal(
      setDeclaredSize(setEntries(backupBytes, pages), names, 1e7),
    );

    expect(refusal).toEqual({ code: 'backupTooLarge', part: 'data', maxBytes: 1e9 });
  });

  it('refuses an entry that inflates beyond its declared size as damaged', async () => {
    const bytes = setEntries(backupBytes, { 'data/Task-0.json': new Uint8Array(1e7 + 1) });

    const refusal = await catchPickRefusal(setDeclaredSize(bytes, ['data/Task-0.json'], 100));

    expect(refusal).toEqual({ code: 'backupTruncated' });
  });
});

describe('getReadOnlyItems', () => {
  it.each([
    ['free', { profileNames: ['Theo'], taskCount: 2, rewardCount: 6 }],
    ['premium', { profileNames: [], taskCount: 0, rewardCount: 0 }],
  ] as const)('returns what exceeds the limits of the %s plan', async (plan, expectedItems) => {
    const { summary } = await pickBackupBytes(family, backupBytes);
    const items = [{ isCustom: false }, ...Array.from({ length: 7 }, () => ({ isCustom: true }))];

    const readOnlyItems = getReadOnlyItems({ ...summary, tasks: items, rewards: items }, plan);

    expect(readOnlyItems).toEqual(expectedItems);
  });
});
