import { and, isNotNull, type SQL } from 'drizzle-orm';

import type { CommandContext, Context } from '@/core/context';
import { reports } from '@/core/database/schema';
import type { StoredPhoto } from '@/core/services/photos';

/** Returns the photo file names of all reports, or of those that match `condition`. */
export async function getReportPhotoNames({ db }: Context, condition?: SQL): Promise<Set<string>> {
  const rows = await db
    .select({ photoUri: reports.photoUri })
    .from(reports)
    .where(and(isNotNull(reports.photoUri), condition));
  return new Set(rows.flatMap(({ photoUri }) => photoUri ?? []));
}

/** Lists the files that reports refer to, which leaves out orphans and missing files. */
export async function listReportPhotos(context: Context): Promise<StoredPhoto[]> {
  const photoNames = await getReportPhotoNames(context);
  const storedPhotos = await context.services.photos.listPhotos();
  return storedPhotos.filter(({ fileName }) => photoNames.has(fileName));
}

export function sumSizeBytes(files: { sizeBytes: number }[]): number {
  return files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

export function deletePhotoAfterCommit(
  { services, afterCommit }: CommandContext,
  fileName: string | null,
): void {
  if (fileName !== null) {
    // A file that cannot be deleted now is an orphan, which the next launch removes.
    afterCommit(() => services.photos.deletePhoto(fileName).catch(() => undefined));
  }
}
