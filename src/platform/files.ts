import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileService, ReadableFile, WritableFile } from '@/core/services/files';

import { deleteIfExists, ensureDirectory, getDirectory } from './directories';

async function createExportFile(fileName: string): Promise<WritableFile> {
  const file = new File(ensureDirectory('exports'), fileName);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    uri: file.uri,
    write: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

async function deleteExports(): Promise<void> {
  deleteIfExists(getDirectory('exports'));
  deleteIfExists(getDirectory('pickedFiles'));
  deleteIfExists(getDirectory('printCache'));
}

async function readRange(file: File, offset: number, length: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

async function pickFile(): Promise<ReadableFile | null> {
  // No mimeTypes filter: document providers disagree on the MIME type of a ZIP file.
  const { result: file } = await File.pickFileAsync({ multipleFiles: false });
  if (file === null) {
    return null;
  }
  // iOS returns a temporary copy, which deleteExports must find. Android returns the original,
  // whose handles leak their file descriptors and cannot always seek.
  const localFile = new File(ensureDirectory('pickedFiles'), 'picked');
  const options = { overwrite: true };
  await (Platform.OS === 'ios' ? file.move(localFile, options) : file.copy(localFile, options));
  return {
    sizeBytes: localFile.size,
    read: (offset, length) => readRange(localFile, offset, length),
  };
}

export const files: FileService = { createExportFile, deleteExports, pickFile };
