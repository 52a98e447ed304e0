import type { TestServices } from './test-services';

/** Makes each SQL statement that matches `pattern` throw, until the returned function is called. */
export function failStatements({ sqlStorage }: TestServices, pattern: RegExp) {
  sqlStorage.onExecute = (sql) => {
    if (pattern.test(sql)) {
      throw new Error('disk I/O error');
    }
  };
  return () => {
    sqlStorage.onExecute = null;
  };
}

/** Returns a promise that stays pending until the test calls `resolve`. */
export function createDeferred<Value = void>() {
  let resolve: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve: (value: Value) => resolve(value) };
}
