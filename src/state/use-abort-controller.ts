import { useEffect, useRef } from 'react';

interface AbortControl {
  /** Returns the signal for a new task. */
  createSignal: () => AbortSignal;
  abort: () => void;
}

/** Aborts the latest task on request and on unmount, as when Parent Mode locks. */
export function useAbortController(): AbortControl {
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    createSignal() {
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    abort: () => controllerRef.current?.abort(),
  };
}
