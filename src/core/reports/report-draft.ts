import { refuseOnFailure } from '@/core/refusal';
import type { Services } from '@/core/services';
import type { PhotoPickResult, PhotoSource } from '@/core/services/photos';
import { type FieldValidators, isString, readStoredJson } from '@/core/storage/stored-json';

import type { NewReport } from './report-schema';

const STORAGE_KEY = 'reportDraft';

// A draft is unvalidated input. JSON stores the `NaN` of an empty `quantity` field as `null`.
const DRAFT_VALIDATORS: FieldValidators<NewReport> = {
  id: isString,
  profileId: isString,
  taskId: isString,
  quantity: (quantity) => quantity === null || typeof quantity === 'number',
  note: isString,
  photoUri: (photoUri) => photoUri === null || isString(photoUri),
};

function saveReportDraft({ keyValueStorage }: Services, draft: NewReport): Promise<void> {
  return keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(draft));
}

export function loadReportDraft({ keyValueStorage }: Services): Promise<NewReport | null> {
  return readStoredJson<NewReport>(keyValueStorage, STORAGE_KEY, DRAFT_VALIDATORS);
}

export function clearReportDraft({ keyValueStorage }: Services): Promise<void> {
  return keyValueStorage.removeItem(STORAGE_KEY);
}

async function pickPhotoIntoDraft(
  services: Services,
  source: PhotoSource,
  draft: NewReport,
): Promise<PhotoPickResult> {
  await saveReportDraft(services, draft);
  const result = await services.photos.pickPhoto(source);
  if (result.status === 'saved') {
    await saveReportDraft(services, { ...draft, photoUri: result.fileName });
  }
  return result;
}

/** Stores `draft` before the picker opens, because Android may destroy the activity meanwhile. */
export function pickReportPhoto(
  services: Services,
  source: PhotoSource,
  draft: NewReport,
): Promise<PhotoPickResult> {
  return refuseOnFailure(pickPhotoIntoDraft(services, source, draft), { code: 'photoSaveFailed' });
}

/** Returns the draft that a restart interrupted, with the photo that was taken in the meantime. */
export async function recoverReportDraft(services: Services): Promise<NewReport | null> {
  const storedDraft = await loadReportDraft(services);
  if (!storedDraft) {
    return null;
  }
  // A `recoverPendingPhoto` failure must not discard `storedDraft.note`.
  const fileName = await services.photos.recoverPendingPhoto().catch(() => null);
  const draft = { ...storedDraft, photoUri: fileName ?? storedDraft.photoUri };
  await saveReportDraft(services, draft);
  return draft;
}
