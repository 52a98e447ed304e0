import { getRefusal } from '@/core/refusal';

/** Returns the refusal of `request`, `null` if it succeeds, or the error if it fails otherwise. */
export function catchRefusal(request: Promise<unknown>) {
  return request.then(
    () => null,
    (error: unknown) => getRefusal(error) ?? error,
  );
}
