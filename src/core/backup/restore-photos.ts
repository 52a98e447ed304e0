import { eq } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { reports } from '@/core/database/schema';
import { refuseOnFailure } from '@/core/refusal';

import { type BackupArchive, refuseOnReadFailure } from './backup-archive';
import type { CompleteStep } from './progress';
import { readZipEntry } from './zip-reader';

async function assignNewFileName({ db, services }: Context, fileName: string): Promise<string> {
  const newFileName = `${services.crypto.createUuid()}.jpg`;
  await db.update(reports).set({ photoUri: newFileName }).where(eq(reports.photoUri, fileName));
  return newFileName;
}

/** Adds the backup's photos. It overwrites no file, because a rollback could not undo that. */
export async function restorePhotos(
  context: Context,
  archive: BackupArchive,
  completeStep: CompleteStep,
): Promise<void> {
  const { photos } = context.services;
  const storedPhotos = await photos.listPhotos();
  const storedSizes = new Map(storedPhotos.map((photo) => [photo.fileName, photo.sizeBytes]));

  for (const [fileName, entry] of archive.photoEntriesByFileName) {
    // A name is a UUID and a photo is never edited, so an equal name and size mean equal content.
    if (storedSizes.get(fileName) !== entry.sizeBytes) {
      const bytes = await refuseOnReadFailure(readZipEntry(archive.file, entry));
      const targetFileName = storedSizes.has(fileName)
        ? await assignNewFileName(context, fileName)
        : fileName;
      await refuseOnFailure(photos.writePhoto(targetFileName, bytes), { code: 'fileWriteFailed' });
    }
    await completeStep();
  }
}
