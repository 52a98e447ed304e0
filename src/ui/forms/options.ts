export interface Option<Value> {
  value: Value;
  label: string;
}

/** Returns `values` without `value` if it is included, and with it otherwise. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((item) => item !== value) : [...values, value];
}
