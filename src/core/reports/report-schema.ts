import { z } from 'zod/v3';

import {
  createRequiredTextSchema,
  createTextSchema,
  createWholeNumberSchema,
  idSchema,
} from '@/core/validation';

export const QUANTITY_RANGE = { min: 1, max: 99 };
export const NOTE_MAX_LENGTH = 500;
export const COMMENT_MAX_LENGTH = 200;

export const photoFileNameSchema = z.string().regex(/^[\w-]{1,64}\.jpg$/);

export const reportDetailsSchema = z.object({
  quantity: createWholeNumberSchema(QUANTITY_RANGE),
  note: createTextSchema(NOTE_MAX_LENGTH),
  photoUri: photoFileNameSchema.nullable(),
});
export type ReportDetails = z.infer<typeof reportDetailsSchema>;

export const newReportSchema = reportDetailsSchema.extend({
  /** Chosen by the caller, so that a repeated command has one effect. */
  id: idSchema,
  profileId: idSchema,
  taskId: idSchema,
});
export type NewReport = z.infer<typeof newReportSchema>;

export const commentSchema = createTextSchema(COMMENT_MAX_LENGTH);
export const retryCommentSchema = createRequiredTextSchema(
  COMMENT_MAX_LENGTH,
  'Say what needs another try.',
);
