import { and, inArray, isNotNull, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { CommandContext, Context } from '@/core/context';
import { reports } from '@/core/database/schema';
import type { StoredPhoto } from '@/core/services/photos';
import { addDays, addMonths, type Day } from '@/core/time/day';
import { parseInput } from '@/core/validation';

import { getReportPhotoNames, listReportPhotos, sumSizeBytes } from './report-photos';

const PHOTO_AGES = ['year', 'threeMonths', 'month', 'week'] as const;
export type PhotoAge = (typeof PHOTO_AGES)[number];

const photoAgeSchema = z.enum(PHOTO_AGES, 'Choose which photos to remove.');

export interface PhotoTotal {
  photoCount: number;
  sizeBytes: number;
}

export interface PhotoUsage extends PhotoTotal {
  /** What `removeOldPhotos` would remove for each age, from the highest age to the lowest. */
  removableTotals: (PhotoTotal & { age: PhotoAge })[];
}

/** A pending or retry report keeps its photo, because a parent has yet to decide on it. */
function buildRemovableCondition(today: Day, age: PhotoAge): SQL | undefined {
  const cutoffDays: Record<PhotoAge, Day> = {
    year: addMonths(today, -12),
    threeMonths: addMonths(today, -3),
    month: addMonths(today, -1),
    week: addDays(today, -7),
  };
  return and(
    isNotNull(reports.photoUri),
    inArray(reports.status, ['approved', 'partial']),
    lt(reports.day, cutoffDays[age]),
  );
}

function calculateTotal(photos: StoredPhoto[]): PhotoTotal {
  return { photoCount: photos.length, sizeBytes: sumSizeBytes(photos) };
}

export async function getPhotoUsage(context: Context): Promise<PhotoUsage> {
  const photos = await listReportPhotos(context);
  const removableTotals: PhotoUsage['removableTotals'] = [];
  for (const age of PHOTO_AGES) {
    const names = await getReportPhotoNames(context, buildRemovableCondition(context.today, age));
    const removablePhotos = photos.filter(({ fileName }) => names.has(fileName));
    removableTotals.push({ age, ...calculateTotal(removablePhotos) });
  }
  return { ...calculateTotal(photos), removableTotals };
}

/** Removes the photos of the reviewed reports that are older than `age`. The reports stay. */
export async function removeOldPhotos(context: CommandContext, age: PhotoAge): Promise<void> {
  const { db, services, today, afterCommit } = context;
  const condition = buildRemovableCondition(today, parseInput(photoAgeSchema, age));
  const fileNames = await getReportPhotoNames(context, condition);
  await db.update(reports).set({ photoUri: null }).where(condition);
  for (const fileName of fileNames) {
    // A file that cannot be deleted now is an orphan, which the next launch removes.
    afterCommit(() => services.photos.deletePhoto(fileName).catch(() => undefined));
  }
}
