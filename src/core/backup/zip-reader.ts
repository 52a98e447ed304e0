// fflate's readers do not fit a backup. `unzipSync` needs the whole file in memory. `Unzip` ends an
// entry at the first bytes that resemble a ZIP signature, which a photo can contain. Neither checks
// the CRC. This module locates entries through the central directory, and fflate decodes them.

import { buf as calculateSignedCrc } from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';

import type { ReadableFile } from '@/core/services/files';

// The fixed size of each record, and the byte offsets of the fields that are read from it.
const END_RECORD = { size: 22, directorySize: 12, directoryOffset: 16, commentLength: 20 };
const ZIP64_LOCATOR = { size: 20, endRecordOffset: 8 };
const ZIP64_END_RECORD = { size: 56, directorySize: 40, directoryOffset: 48 };
const LOCAL_HEADER = { size: 30, nameLength: 26, extraLength: 28 };
const DIRECTORY_HEADER = {
  size: 46,
  method: 10,
  crc: 16,
  compressedSize: 20,
  uncompressedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};

const END_RECORD_SIGNATURE = 0x06054b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_PLACEHOLDER = 0xffffffff;
const STORED_METHOD = 0;
// DEFLATE expands at most 1,032 times, so one chunk yields at most about 8 MB.
const INFLATE_CHUNK_BYTES = 8192;

export interface ByteRange {
  offset: number;
  sizeBytes: number;
}

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  crc: number;
  compressedSizeBytes: number;
  sizeBytes: number;
  localHeaderOffset: number;
}

function readUint(bytes: Uint8Array, offset: number, byteCount: 2 | 4): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return byteCount === 2 ? view.getUint16(offset, true) : view.getUint32(offset, true);
}

/** Needs no central directory, so it also recognizes a truncated file. */
export async function startsWithEntry(file: ReadableFile, entryName: string): Promise<boolean> {
  const bytes = await file.read(0, LOCAL_HEADER.size + entryName.length);
  return strFromU8(bytes.subarray(LOCAL_HEADER.size)) === entryName;
}

function readDirectoryRange(record: Uint8Array, layout: typeof ZIP64_END_RECORD): ByteRange {
  return {
    offset: readUint(record, layout.directoryOffset, 4),
    sizeBytes: readUint(record, layout.directorySize, 4),
  };
}

/** For more than 65,535 entries. In a file below 4 GiB, a 64-bit field fits in its low 4 bytes. */
async function findZip64Directory(file: ReadableFile, locator: Uint8Array): Promise<ByteRange> {
  const recordOffset = readUint(locator, ZIP64_LOCATOR.endRecordOffset, 4);
  return readDirectoryRange(await file.read(recordOffset, ZIP64_END_RECORD.size), ZIP64_END_RECORD);
}

/** Returns `null` when `file` does not end as a ZIP file does. */
export async function findCentralDirectory(file: ReadableFile): Promise<ByteRange | null> {
  const tailLength = Math.min(file.sizeBytes, END_RECORD.size + MAX_COMMENT_LENGTH);
  const tail = await file.read(file.sizeBytes - tailLength, tailLength);

  for (let offset = tail.length - END_RECORD.size; offset >= 0; offset -= 1) {
    const trailingLength = tail.length - offset - END_RECORD.size;
    if (
      readUint(tail, offset, 4) === END_RECORD_SIGNATURE &&
      readUint(tail, offset + END_RECORD.commentLength, 2) === trailingLength
    ) {
      const directory = readDirectoryRange(tail.subarray(offset), END_RECORD);
      return Object.values(directory).includes(ZIP64_PLACEHOLDER)
        ? findZip64Directory(file, tail.subarray(offset - ZIP64_LOCATOR.size))
        : directory;
    }
  }
  return null;
}

export async function listZipEntries(
  file: ReadableFile,
  directory: ByteRange,
): Promise<ZipEntry[]> {
  const bytes = await file.read(directory.offset, directory.sizeBytes);
  const entries: ZipEntry[] = [];

  let offset = 0;
  while (offset < directory.sizeBytes) {
    const header = bytes.subarray(offset);
    if (readUint(header, 0, 4) !== DIRECTORY_HEADER_SIGNATURE) {
      throw new Error(`The central directory has no header signature at offset ${offset}`);
    }
    const nameEnd = DIRECTORY_HEADER.size + readUint(header, DIRECTORY_HEADER.nameLength, 2);
    entries.push({
      name: strFromU8(header.subarray(DIRECTORY_HEADER.size, nameEnd)),
      isCompressed: readUint(header, DIRECTORY_HEADER.method, 2) !== STORED_METHOD,
      crc: readUint(header, DIRECTORY_HEADER.crc, 4),
      compressedSizeBytes: readUint(header, DIRECTORY_HEADER.compressedSize, 4),
      sizeBytes: readUint(header, DIRECTORY_HEADER.uncompressedSize, 4),
      localHeaderOffset: readUint(header, DIRECTORY_HEADER.localHeaderOffset, 4),
    });
    offset +=
      nameEnd +
      readUint(header, DIRECTORY_HEADER.extraLength, 2) +
      readUint(header, DIRECTORY_HEADER.commentLength, 2);
  }
  return entries;
}

/** Throws as soon as the output exceeds `sizeBytes`, so that a false size cannot exhaust memory. */
function inflateBytes(compressedBytes: Uint8Array, sizeBytes: number): Uint8Array {
  const output = new Uint8Array(sizeBytes);
  let outputLength = 0;
  const inflate = new Inflate((chunk) => {
    // `set` throws a RangeError for a chunk that does not fit.
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_CHUNK_BYTES) {
    const endOffset = offset + INFLATE_CHUNK_BYTES;
    inflate.push(compressedBytes.subarray(offset, endOffset), endOffset >= compressedBytes.length);
  }
  return output.subarray(0, outputLength);
}

// The library returns a signed value, and a ZIP header holds an unsigned one.
function calculateCrc(bytes: Uint8Array): number {
  return calculateSignedCrc(bytes) >>> 0;
}

/** Throws unless the content has the size and the CRC that `entry` declares. */
export async function readZipEntry(file: ReadableFile, entry: ZipEntry): Promise<Uint8Array> {
  const header = await file.read(entry.localHeaderOffset, LOCAL_HEADER.size);
  const contentOffset =
    entry.localHeaderOffset +
    LOCAL_HEADER.size +
    readUint(header, LOCAL_HEADER.nameLength, 2) +
    readUint(header, LOCAL_HEADER.extraLength, 2);
  const storedBytes = await file.read(contentOffset, entry.compressedSizeBytes);
  const bytes = entry.isCompressed ? inflateBytes(storedBytes, entry.sizeBytes) : storedBytes;

  if (bytes.length !== entry.sizeBytes || calculateCrc(bytes) !== entry.crc) {
    throw new Error(`The content of entry ${entry.name} does not match its sizeBytes or crc`);
  }
  return bytes;
}
