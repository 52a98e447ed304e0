import { z } from 'zod/v3';

import { settingsSchema } from '@/core/family/family-schema';
import { RefusalError } from '@/core/refusal';
import { daySchema, idSchema } from '@/core/validation';

export const BACKUP_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'pocket-thyme-backup.json';
export const PHOTO_DIRECTORY = 'photos/';
export const PAGE_ENTRY_NAME_PATTERN = /^data\/[A-Za-z]+-\d+\.json$/;
export const MAX_PAGE_ROW_COUNT = 500;

/** Saving and restoring check the same limits, so that every saved backup can be restored. */
export const SIZE_LIMITS = {
  /** Below 2^32, so that no offset needs ZIP64. */
  file: { part: 'file', maxBytes: 4e9 },
  centralDirectory: { part: 'data', maxBytes: 2e7 },
  allJsonEntries: { part: 'data', maxBytes: 1e9 },
  jsonEntry: { part: 'data', maxBytes: 1e7 },
  photo: { part: 'photo', maxBytes: 1e7 },
} as const;

export function requireWithinLimit(limitName: keyof typeof SIZE_LIMITS, sizeBytes: number): void {
  const limit = SIZE_LIMITS[limitName];
  if (sizeBytes > limit.maxBytes) {
    throw new RefusalError({ code: 'backupTooLarge', ...limit });
  }
}

/** Checks the file limit while saving, when the parent can still remove photos. */
export function requireSavableFileSize(sizeBytes: number): void {
  const { maxBytes } = SIZE_LIMITS.file;
  if (sizeBytes > maxBytes) {
    throw new RefusalError({ code: 'photosTooLargeForBackup', maxBytes });
  }
}

export function getPageEntryName(tableName: string, pageIndex: number): string {
  return `data/${tableName}-${pageIndex}.json`;
}

/** A later instant has no `YYYY-MM-DD` day, so formatting it would throw. */
export const instantSchema = z.number().int().min(0).max(Date.UTC(9999, 0));

/** The part of the manifest that every format version has. */
export const manifestVersionSchema = z.object({ version: z.number().int().min(1) });

export const manifestSchema = manifestVersionSchema.extend({
  createdAt: instantSchema,
  /** The family's current day at `createdAt`. */
  day: daySchema,
  /** An allow-list: parsing a family space removes its PIN and recovery columns. */
  family: settingsSchema.extend({ id: idSchema, createdAt: instantSchema }),
  rowCounts: z.record(z.string(), z.number().int().safe().min(0)),
});
export type Manifest = z.infer<typeof manifestSchema>;
