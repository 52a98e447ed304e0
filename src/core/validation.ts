import { z } from 'zod/v3';

import { ICON_NAMES } from './pictures';
import { RefusalError } from './refusal';
import { countDaysBetween, type DayRange, WEEKDAYS } from './time/day';

const MAX_RANGE_DAY_COUNT = 366;

/** Counts code points, so that an emoji is one character. */
function fitsLength(text: string, maxLength: number): boolean {
  // The first comparison refuses a very long text without iterating it.
  return text.length <= maxLength * 2 && [...text].length <= maxLength;
}

/** On iOS, SQLite would store pasted text only up to its first NUL character. */
function removeNulCharacters(text: string): string {
  return text.replaceAll('\0', '');
}

export function createTextSchema(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .transform((text) => removeNulCharacters(text).trim())
    .refine((text) => fitsLength(text, maxLength), `Use ${maxLength} characters or fewer.`);
}

export function createRequiredTextSchema(
  maxLength: number,
  emptyMessage: string,
): z.ZodType<string> {
  return createTextSchema(maxLength).refine((text) => text !== '', emptyMessage);
}

export function createWholeNumberSchema({ min, max }: { min: number; max: number }): z.ZodNumber {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.number({ message }).int(message).min(min, message).max(max, message);
}

/** `z.enum` accepts only a tuple of strings. */
function createOneOfSchema<Value>(values: readonly Value[]): z.ZodType<Value> {
  return z.custom<Value>((input) => values.some((value) => value === input));
}

export const idSchema = z.string().min(1).max(64);

export const iconSchema = createOneOfSchema(ICON_NAMES);

export const daySchema = z.string().date('Choose a date.');

export const weekdaysSchema = z
  .array(createOneOfSchema(WEEKDAYS))
  .min(1, 'Choose at least one day.')
  .max(WEEKDAYS.length);

export const dayRangeSchema = z
  .object({ startDay: daySchema, endDay: daySchema })
  .refine((range: DayRange) => range.startDay <= range.endDay, 'The last day is before the first.')
  .refine(
    (range: DayRange) => countDaysBetween(range.startDay, range.endDay) < MAX_RANGE_DAY_COUNT,
    'Choose a year or less.',
  );

/** Returns the parsed `input`, or refuses with the message of its first issue. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const message = result.error.issues[0]?.message ?? result.error.message;
    throw new RefusalError({ code: 'invalidInput', message });
  }
  return result.data;
}

/** Returns the message with which `parseInput` would refuse `input`, so a screen can show it first. */
export function findInputError(schema: z.ZodType<unknown>, input: unknown): string | undefined {
  return schema.safeParse(input).error?.issues[0]?.message;
}
