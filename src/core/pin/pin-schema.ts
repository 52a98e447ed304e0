import { z } from 'zod/v3';

import { createRequiredTextSchema } from '@/core/validation';

export const PIN_LENGTH_RANGE = { min: 4, max: 6 };
export const RECOVERY_QUESTION_MAX_LENGTH = 100;
export const RECOVERY_ANSWER_MAX_LENGTH = 60;

export const pinSchema = z
  .string()
  .regex(
    new RegExp(`^\\d{${PIN_LENGTH_RANGE.min},${PIN_LENGTH_RANGE.max}}$`),
    `Use ${PIN_LENGTH_RANGE.min} to ${PIN_LENGTH_RANGE.max} digits.`,
  );

export const recoverySchema = z.object({
  question: createRequiredTextSchema(RECOVERY_QUESTION_MAX_LENGTH, 'Choose or write a question.'),
  answer: createRequiredTextSchema(RECOVERY_ANSWER_MAX_LENGTH, 'Enter your answer.'),
});
export type Recovery = z.infer<typeof recoverySchema>;

export const credentialsSchema = z.object({ pin: pinSchema, recovery: recoverySchema });
export type Credentials = z.infer<typeof credentialsSchema>;
