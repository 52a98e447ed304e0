import { getTableColumns, gt, sql } from 'drizzle-orm';

import type { Context } from '@/core/context';
import type { Core } from '@/core/core';
import { INSERTION_ORDER } from '@/core/database/rows';
import { familySpaces } from '@/core/database/schema';
import { shareExport } from '@/core/exports/share-export';
import { requireFamily } from '@/core/family/family-queries';
import { refuseOnFailure } from '@/core/refusal';
import type { StoredPhoto } from '@/core/services/photos';
import { listReportPhotos, sumSizeBytes } from '@/core/storage/report-photos';
import { getLocalDay } from '@/core/time/day';
import { checkpointTimers } from '@/core/timer/checkpoint-timers';

import {
  BACKUP_VERSION,
  getPageEntryName,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  MAX_PAGE_ROW_COUNT,
  PHOTO_DIRECTORY,
  requireSavableFileSize,
} from './backup-format';
import { BACKUP_TABLES, type BackupTable } from './backup-tables';
import { type CompleteStep, createStepCounter, type ProgressListener } from './progress';
import { createZipWriter, type ZipWriter } from './zip-writer';

export interface BackupFile {
  uri: string;
  createdAt: number;
}

async function buildManifest(context: Context): Promise<Manifest> {
  const rowCounts: Manifest['rowCounts'] = {};
  for (const { name, table } of BACKUP_TABLES) {
    rowCounts[name] = await context.db.$count(table);
  }
  return manifestSchema.parse({
    version: BACKUP_VERSION,
    createdAt: context.now,
    day: context.today,
    family: await requireFamily(context),
    rowCounts,
  });
}

async function writeTable(
  { db }: Context,
  { name, table }: BackupTable,
  writer: ZipWriter,
  completeStep: CompleteStep,
): Promise<void> {
  let lastRowId = 0;
  for (let pageIndex = 0; ; pageIndex += 1) {
    const page = await db
      .select({ rowId: sql<number>`rowid`, row: getTableColumns(table) })
      .from(table)
      .where(({ rowId }) => gt(rowId, lastRowId))
      .orderBy(INSERTION_ORDER)
      .limit(MAX_PAGE_ROW_COUNT);
    const lastResult = page.at(-1);
    if (!lastResult) {
      return;
    }
    lastRowId = lastResult.rowId;
    const rows = page.map(({ row }) => row);
    await writer.addJson(getPageEntryName(name, pageIndex), rows);
    await completeStep();
  }
}

async function writePhotos(
  { services }: Context,
  photos: StoredPhoto[],
  writer: ZipWriter,
  completeStep: CompleteStep,
): Promise<void> {
  for (const { fileName } of photos) {
    const bytes = await services.photos.readPhoto(fileName);
    if (bytes) {
      await writer.addPhoto(PHOTO_DIRECTORY + fileName, bytes);
    }
    await completeStep();
  }
}

/** Runs as one query, so that no command changes a row or deletes a photo between two entries. */
async function writeSnapshot(
  context: Context,
  writer: ZipWriter,
  onProgress: ProgressListener,
): Promise<Manifest> {
  const manifest = await buildManifest(context);
  const photos = await listReportPhotos(context);
  // The writer would refuse too, but only after it has written gigabytes.
  requireSavableFileSize(sumSizeBytes(photos));
  const completeStep = createStepCounter(manifest, photos.length, onProgress);

  await writer.addJson(MANIFEST_ENTRY_NAME, manifest);
  for (const backupTable of BACKUP_TABLES) {
    await writeTable(context, backupTable, writer, completeStep);
  }
  await writePhotos(context, photos, writer, completeStep);
  await writer.writeCentralDirectory();
  return manifest;
}

/** Writes a backup to the export directory. */
export async function createBackup(core: Core, onProgress: ProgressListener): Promise<BackupFile> {
  const { clock, files } = core.services;
  // This applies a due rollover, and stores the remaining time with which a timer is restored.
  await core.runCommand(checkpointTimers);
  const fileName = `pocket-thyme-backup-${getLocalDay(clock.getTime(), clock.getTimeZone())}.zip`;
  const file = await refuseOnFailure(files.createExportFile(fileName), { code: 'fileWriteFailed' });

  try {
    const { createdAt } = await core
      .runQuery(writeSnapshot, createZipWriter(file), onProgress)
      .finally(() => refuseOnFailure(file.close(), { code: 'fileWriteFailed' }));
    return { uri: file.uri, createdAt };
  } catch (error) {
    // The partial file would keep a full disk full until the next launch, which deletes it too.
    await files.deleteExports().catch(() => undefined);
    throw error;
  }
}

/** Opens the share sheet and stores `lastBackupAt`. */
export async function shareBackup(core: Core, { uri, createdAt }: BackupFile): Promise<void> {
  await shareExport(core, { uri, mimeType: 'application/zip', dialogTitle: 'Save a backup' });
  await core.runCommand(async ({ db }) => db.update(familySpaces).set({ lastBackupAt: createdAt }));
}
