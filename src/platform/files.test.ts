import { Platform } from 'react-native';

import { files } from './files';
import { File, listFileUris, resetFileSystem, seedFile } from './test-support/memory-file-system';

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('./test-support/memory-file-system'),
);

function stubPickedFile(uri: string, bytes: number[] = []) {
  seedFile(uri, bytes);
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: new File(uri) });
}

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

it('appends each write to an export file', async () => {
  const file = await files.createExportFile('history.csv');

  await file.write(Uint8Array.of(1, 2));
  await file.write(Uint8Array.of(3));
  await file.close();

  expect(new File(file.uri).bytesSync()).toEqual(Uint8Array.of(1, 2, 3));
});

it('replaces an export that has the same fileName', async () => {
  seedFile('file:///cache/exports/history.csv', [9, 9, 9]);

  await files.createExportFile('history.csv');

  expect(new File('file:///cache/exports/history.csv').size).toBe(0);
});

it('deletes exports and print output but no photo', async () => {
  seedFile('file:///cache/exports/history.csv');
  seedFile('file:///cache/Print/output.pdf');
  seedFile('file:///document/photos/photo.jpg');

  await files.deleteExports();

  expect(listFileUris()).toEqual(['file:///document/photos/photo.jpg']);
});

it('reads a byte range of the picked file', async () => {
  stubPickedFile('file:///inbox/backup.zip', [1, 2, 3, 4]);

  const file = await files.pickFile();

  expect(file?.sizeBytes).toBe(4);
  expect(await file?.read(1, 2)).toEqual(Uint8Array.of(2, 3));
});

it('returns null when the file picker is cancelled', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  expect(await files.pickFile()).toBeNull();
});

it('deletes the temporary copy of a picked file on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  stubPickedFile('file:///inbox/backup.zip');
  await files.pickFile();

  await files.deleteExports();

  expect(listFileUris()).toEqual([]);
});

it('keeps the original of a picked file on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  stubPickedFile('content://downloads/backup.zip');
  await files.pickFile();

  await files.deleteExports();

  expect(listFileUris()).toEqual(['content://downloads/backup.zip']);
});
