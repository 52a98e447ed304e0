import type { FieldError, FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod/v3';

/**
 * Validates a form with `schema` and gives each top-level field its first issue. Metro resolves
 * `@hookform/resolvers` to CommonJS, which would bundle a second copy of react-hook-form.
 */
export function createResolver<Values extends FieldValues>(
  schema: z.ZodType<Values>,
): Resolver<Values> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const errors: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues) {
      errors[String(path[0])] ??= { type: code, message };
    }
    return { values: {}, errors: errors as FieldErrors<Values> };
  };
}
