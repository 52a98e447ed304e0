import { isNotNull } from 'drizzle-orm';

import type { Context } from '@/core/context';
import type { Core } from '@/core/core';
import { reports } from '@/core/database/schema';
import { loadReportDraft } from '@/core/reports/report-draft';

async function listReportPhotoNames({ db }: Context): Promise<(string | null)[]> {
  const rows = await db
    .select({ photoUri: reports.photoUri })
    .from(reports)
    .where(isNotNull(reports.photoUri));
  return rows.map(({ photoUri }) => photoUri);
}

/** Deletes old exports, and the photos that neither a report nor the draft refers to. */
export async function cleanUpFiles({ services, runQuery }: Core): Promise<void> {
  await services.files.deleteExports();
  // The files are listed first, so that a photo that is added meanwhile is not among them.
  const storedPhotos = await services.photos.listPhotos();
  const draft = await loadReportDraft(services);
  const usedNames = new Set([draft?.photoUri, ...(await runQuery(listReportPhotoNames))]);
  for (const { fileName } of storedPhotos.filter((photo) => !usedNames.has(photo.fileName))) {
    await services.photos.deletePhoto(fileName);
  }
}
