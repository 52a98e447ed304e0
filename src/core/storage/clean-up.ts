import type { Core } from '@/core/core';
import { loadReportDraft } from '@/core/reports/report-draft';

import { getReportPhotoNames } from './report-photos';

/** Deletes the photos that neither a report nor the draft refers to. */
export async function deleteOrphanedPhotos({ services, runQuery }: Core): Promise<void> {
  // The files are listed first, so that a photo that is added meanwhile is not among them.
  const storedPhotos = await services.photos.listPhotos();
  const draft = await loadReportDraft(services);
  const usedNames = new Set([draft?.photoUri, ...(await runQuery(getReportPhotoNames))]);
  for (const { fileName } of storedPhotos.filter((photo) => !usedNames.has(photo.fileName))) {
    await services.photos.deletePhoto(fileName);
  }
}

/** Deletes old exports and orphaned photos. */
export async function cleanUpFiles(core: Core): Promise<void> {
  await core.services.files.deleteExports();
  await deleteOrphanedPhotos(core);
}
