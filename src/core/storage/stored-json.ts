import type { KeyValueStorage } from '@/core/services/key-value-storage';

/** One predicate per field. Zod is not used, so that it need not load before the first screen. */
export type FieldValidators<Value> = Record<keyof Value, (field: unknown) => boolean>;

export function isString(value: unknown): boolean {
  return typeof value === 'string';
}

export function hasValidFields<Value>(
  value: unknown,
  validators: FieldValidators<Value>,
): value is Value {
  return (
    typeof value === 'object' &&
    value !== null &&
    Object.entries<(field: unknown) => boolean>(validators).every(([name, isValid]) =>
      isValid(Reflect.get(value, name)),
    )
  );
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** Returns `null` when the value at `key` is missing or invalid. */
export async function readStoredJson<Value>(
  storage: KeyValueStorage,
  key: string,
  validators: FieldValidators<Value>,
): Promise<Value | null> {
  const json = await storage.getItem(key);
  const value = json === null ? null : parseJson(json);
  return hasValidFields<Value>(value, validators) ? value : null;
}
