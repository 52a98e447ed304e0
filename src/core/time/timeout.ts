/** Rejects when `promise` has not settled within `timeoutMs`. */
export function withTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`Timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timeoutId)).then(resolve, reject);
  });
}
