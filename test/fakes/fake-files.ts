import type { FileService, ReadableFile, WritableFile } from '@/core/services/files';

export class FakeFiles implements FileService {
  readonly chunksByUri = new Map<string, Uint8Array[]>();
  /** The content of the file that the user picks; `null` cancels the picker. */
  pickedBytes: Uint8Array | null = null;

  readExport(uri: string) {
    return Buffer.concat(this.chunksByUri.get(uri) ?? []);
  }

  async createExportFile(fileName: string): Promise<WritableFile> {
    const uri = `file:///exports/${fileName}`;
    const chunks: Uint8Array[] = [];
    this.chunksByUri.set(uri, chunks);
    return {
      uri,
      write: async (bytes) => void chunks.push(bytes.slice()),
      close: async () => undefined,
    };
  }

  async deleteExports() {
    this.chunksByUri.clear();
  }

  async pickFile(): Promise<ReadableFile | null> {
    const bytes = this.pickedBytes;
    return (
      bytes && {
        sizeBytes: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
      }
    );
  }
}
