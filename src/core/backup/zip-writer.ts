import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { refuseOnFailure } from '@/core/refusal';
import type { WritableFile } from '@/core/services/files';

import { requireSavableFileSize, requireWithinLimit } from './backup-format';

// The default is the device's time, for which fflate throws outside the years 1980 to 2099.
const ENTRY_MODIFICATION_TIME = '2000-01-01T12:00:00';
// Hermes has no workers, so compression runs on the JavaScript thread, at the fastest level.
const COMPRESSION_LEVEL = 1;

export interface ZipWriter {
  addJson: (entryName: string, value: unknown) => Promise<void>;
  /** Stores `bytes` uncompressed, because a JPEG is compressed already. */
  addPhoto: (entryName: string, bytes: Uint8Array) => Promise<void>;
  writeCentralDirectory: () => Promise<void>;
}

/** Writes each entry to `file` before it accepts the next, so that only one is in memory. */
export function createZipWriter(file: WritableFile): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  let fileSizeBytes = 0;
  let jsonSizeBytes = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
    fileSizeBytes += chunk.length;
  });

  async function flushChunks(): Promise<void> {
    requireSavableFileSize(fileSizeBytes);
    for (const chunk of pendingChunks.splice(0)) {
      await refuseOnFailure(file.write(chunk), { code: 'fileWriteFailed' });
    }
  }

  function addEntry(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array): Promise<void> {
    entry.mtime = ENTRY_MODIFICATION_TIME;
    zip.add(entry);
    entry.push(bytes, true);
    return flushChunks();
  }

  return {
    async addJson(entryName, value) {
      const bytes = strToU8(JSON.stringify(value));
      jsonSizeBytes += bytes.length;
      requireWithinLimit('jsonEntry', bytes.length);
      requireWithinLimit('allJsonEntries', jsonSizeBytes);
      await addEntry(new ZipDeflate(entryName, { level: COMPRESSION_LEVEL }), bytes);
    },
    async addPhoto(entryName, bytes) {
      requireWithinLimit('photo', bytes.length);
      await addEntry(new ZipPassThrough(entryName), bytes);
    },
    async writeCentralDirectory() {
      const directoryOffset = fileSizeBytes;
      zip.end();
      requireWithinLimit('centralDirectory', fileSizeBytes - directoryOffset);
      await flushChunks();
    },
  };
}
