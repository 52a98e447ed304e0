import { refuseOnFailure } from '@/core/refusal';
import type { Services } from '@/core/services';
import type { PhotoPickResult, PhotoSource } from '@/core/services/photos';

import type { NewReport } from './report-schema';

const STORAGE_KEY = 'reportDraft';

function saveReportDraft({ keyValueStorage }: Services, draft: NewReport): Promise<void> {
  return keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(draft));
}

export async function loadReportDraft({ keyValueStorage }: Services): Promise<NewReport | null> {
  const json = await keyValueStorage.getItem(STORAGE_KEY);
  return json ? (JSON.parse(json) as NewReport) : null;
}

export function clearReportDraft({ keyValueStorage }: Services): Promise<void> {
  return keyValueStorage.removeItem(STORAGE_KEY);
}

/** Stores `draft` before the picker opens, because Android may destroy the activity meanwhile. */
export function pickReportPhoto(
  services: Services,
  source: PhotoSource,
  draft: NewReport,
): Promise<PhotoPickResult> {
  const result = saveReportDraft(services, draft).then(() => services.photos.pickPhoto(source));
  return refuseOnFailure(result, { code: 'photoSaveFailed' });
}

/** Returns the draft that a restart interrupted, with the photo that was taken in the meantime. */
export async function recoverReportDraft(services: Services): Promise<NewReport | null> {
  const storedDraft = await loadReportDraft(services);
  if (!storedDraft) {
    return null;
  }
  // The typed note is worth keeping even when the photo cannot be saved.
  const fileName = await services.photos.recoverPendingPhoto().catch(() => null);
  const draft = { ...storedDraft, photoUri: fileName ?? storedDraft.photoUri };
  await saveReportDraft(services, draft);
  return draft;
}
