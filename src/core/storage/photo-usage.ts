import { and, inArray, isNotNull, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod/v3';

import type { CommandContext, Context } from '@/core/context';
import { reports } from '@/core/database/schema';
import type { StoredPhoto } from '@/core/services/photos';
import { addDays, addMonths, type Day } from '@/core/time/day';
import { parseInput } from '@/core/validation';

import {
  deletePhotoAfterCommit,
  getReportPhotoNames,
  listReportPhotos,
  sumSizeBytes,
} from './report-photos';

export const PHOTO_AGES = ['year', 'threeMonths', 'month', 'week'] as const;
export type PhotoAge = (typeof PHOTO_AGES)[number];

const photoAgeSchema = z.enum(PHOTO_AGES, { message: 'Choose which photos to remove.' });

export interface PhotoTotal {
  photoCount: number;
  sizeBytes: number;
}

export interface PhotoUsage extends PhotoTotal {
  /** What `removeOldPhotos` would remove. */
  removableByAge: Record<PhotoAge, PhotoTotal>;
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

  async function getRemovableTotal(age: PhotoAge): Promise<PhotoTotal> {
    const names = await getReportPhotoNames(context, buildRemovableCondition(context.today, age));
    return calculateTotal(photos.filter(({ fileName }) => names.has(fileName)));
  }

  return {
    ...calculateTotal(photos),
    removableByAge: {
      year: await getRemovableTotal('year'),
      threeMonths: await getRemovableTotal('threeMonths'),
      month: await getRemovableTotal('month'),
      week: await getRemovableTotal('week'),
    },
  };
}

/** Removes the photos of the reviewed reports that are older than `age`. The reports stay. */
export async function removeOldPhotos(context: CommandContext, age: PhotoAge): Promise<void> {
  const { db, today } = context;
  const condition = buildRemovableCondition(today, parseInput(photoAgeSchema, age));
  const fileNames = await getReportPhotoNames(context, condition);
  await db.update(reports).set({ photoUri: null }).where(condition);
  for (const fileName of fileNames) {
    deletePhotoAfterCommit(context, fileName);
  }
}
