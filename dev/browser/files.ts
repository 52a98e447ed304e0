import type { FileService, ReadableFile } from '@/core/services/files';

/** The contents of each exported file by its name, which is also its URI. */
export type ExportDirectory = Map<string, BlobPart[]>;

function openFileChooser(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function pickFile(): Promise<ReadableFile | null> {
  const file = await openFileChooser();
  if (file === null) {
    return null;
  }
  return {
    sizeBytes: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

export function createBrowserFiles(exportDirectory: ExportDirectory): FileService {
  return {
    async createExportFile(fileName) {
      const chunks: BlobPart[] = [];
      exportDirectory.set(fileName, chunks);
      return {
        uri: fileName,
        async write(bytes) {
          chunks.push(bytes.slice());
        },
        close: async () => undefined,
      };
    },
    deleteExports: async () => exportDirectory.clear(),
    pickFile,
  };
}
