import { strFromU8 } from 'fflate';
import { z } from 'zod/v3';

import { RefusalError, refuseOnFailure } from '@/core/refusal';
import { photoFileNameSchema } from '@/core/reports/report-schema';
import type { ReadableFile } from '@/core/services/files';
import { sumSizeBytes } from '@/core/storage/report-photos';

import {
  BACKUP_VERSION,
  getPageEntryName,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  manifestVersionSchema,
  MAX_PAGE_ROW_COUNT,
  PAGE_ENTRY_NAME_PATTERN,
  PHOTO_DIRECTORY,
  requireWithinLimit,
} from './backup-format';
import type { BackupTable } from './backup-tables';
import {
  findCentralDirectory,
  listZipEntries,
  readZipEntry,
  startsWithEntry,
  type ZipEntry,
} from './zip-reader';

const pageSchema = z.array(z.unknown()).min(1).max(MAX_PAGE_ROW_COUNT);

/** A backup whose manifest, entry names and declared sizes are valid. Its rows are not read yet. */
export interface BackupArchive {
  file: ReadableFile;
  manifest: Manifest;
  jsonEntriesByName: Map<string, ZipEntry>;
  photoEntriesByFileName: Map<string, ZipEntry>;
}

export function refuseOnReadFailure<Result>(read: Promise<Result>): Promise<Result> {
  return refuseOnFailure(read, { code: 'backupTruncated' });
}

function parseData<Output>(schema: z.ZodType<Output>, data: unknown, tableName: string): Output {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new RefusalError({ code: 'backupInvalidData', tableName }, { cause: result.error });
  }
  return result.data;
}

function requireEntryWithinLimit(limitName: 'jsonEntry' | 'photo', entry: ZipEntry): void {
  requireWithinLimit(limitName, Math.max(entry.sizeBytes, entry.compressedSizeBytes));
}

function readJsonEntry(file: ReadableFile, entry: ZipEntry): Promise<unknown> {
  return refuseOnReadFailure(
    readZipEntry(file, entry).then((bytes): unknown => JSON.parse(strFromU8(bytes))),
  );
}

/** Returns no entries for a file without a central directory. */
async function listEntries(file: ReadableFile): Promise<ZipEntry[]> {
  const directory = await refuseOnReadFailure(findCentralDirectory(file));
  if (!directory) {
    return [];
  }
  requireWithinLimit('centralDirectory', directory.sizeBytes);
  return refuseOnReadFailure(listZipEntries(file, directory));
}

async function readManifest(file: ReadableFile, entry: ZipEntry): Promise<Manifest> {
  requireEntryWithinLimit('jsonEntry', entry);
  const json = await readJsonEntry(file, entry);
  if (parseData(manifestVersionSchema, json, 'FamilySpace').version > BACKUP_VERSION) {
    throw new RefusalError({ code: 'backupTooNew' });
  }
  return parseData(manifestSchema, json, 'FamilySpace');
}

function indexEntries(
  entries: ZipEntry[],
): Pick<BackupArchive, 'jsonEntriesByName' | 'photoEntriesByFileName'> {
  const jsonEntriesByName = new Map<string, ZipEntry>();
  const photoEntriesByFileName = new Map<string, ZipEntry>();

  for (const entry of entries) {
    const { name } = entry;
    const fileName = name.slice(PHOTO_DIRECTORY.length);
    if (name === MANIFEST_ENTRY_NAME || PAGE_ENTRY_NAME_PATTERN.test(name)) {
      requireEntryWithinLimit('jsonEntry', entry);
      jsonEntriesByName.set(name, entry);
    } else if (
      name.startsWith(PHOTO_DIRECTORY) &&
      photoFileNameSchema.safeParse(fileName).success
    ) {
      requireEntryWithinLimit('photo', entry);
      photoEntriesByFileName.set(fileName, entry);
    } else {
      throw new RefusalError({ code: 'backupUnexpectedEntry' });
    }
  }
  requireWithinLimit('allJsonEntries', sumSizeBytes([...jsonEntriesByName.values()]));
  requireWithinLimit('file', sumSizeBytes([...photoEntriesByFileName.values()]));
  return { jsonEntriesByName, photoEntriesByFileName };
}

export async function openBackupArchive(file: ReadableFile): Promise<BackupArchive> {
  requireWithinLimit('file', file.sizeBytes);
  const entries = await listEntries(file);
  const manifestEntry = entries.find(({ name }) => name === MANIFEST_ENTRY_NAME);
  if (!manifestEntry) {
    const isBackup = await refuseOnReadFailure(startsWithEntry(file, MANIFEST_ENTRY_NAME));
    throw new RefusalError({ code: isBackup ? 'backupTruncated' : 'notABackup' });
  }

  // The version is checked first, because a newer format may have other entry names.
  const manifest = await readManifest(file, manifestEntry);
  return { file, manifest, ...indexEntries(entries) };
}

export function getRowCount({ manifest }: BackupArchive, tableName: string): number {
  return parseData(z.number(), manifest.rowCounts[tableName], tableName);
}

/** Passes the table's validated rows to `handlePage`, one page at a time and in order. */
export async function readPages<Row>(
  archive: BackupArchive,
  { name: tableName, rowSchema }: BackupTable<Row>,
  handlePage: (rows: Row[]) => Promise<void> | void,
): Promise<void> {
  let remainingRowCount = getRowCount(archive, tableName);
  for (let pageIndex = 0; ; pageIndex += 1) {
    const entry = archive.jsonEntriesByName.get(getPageEntryName(tableName, pageIndex));
    if (!entry) {
      break;
    }
    const page = parseData(pageSchema, await readJsonEntry(archive.file, entry), tableName);
    await handlePage(page.map((row) => parseData(rowSchema, row, tableName)));
    remainingRowCount -= page.length;
  }
  if (remainingRowCount !== 0) {
    throw new RefusalError({ code: 'backupTruncated' });
  }
}
