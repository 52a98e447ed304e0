import { useState } from 'react';

import type { ProgressListener } from '@/core/backup/progress';
import { useParentMode } from '@/state/parent-mode';
import { useAbortController } from '@/state/use-abort-controller';

export interface Progress {
  /** `null` while no task runs. */
  percent: number | null;
  /** Resolves to `null` when the task was cancelled. `signal` reports a later cancellation. */
  runTask: <Result>(
    task: (onProgress: ProgressListener) => Promise<Result>,
  ) => Promise<{ result: Result; signal: AbortSignal } | null>;
  cancelTask: () => void;
}

class CancellationError extends Error {}

/** Runs a long task with a visible percentage. Unmounting cancels it, and so does locking. */
export function useProgress(): Progress {
  const { recordInput } = useParentMode();
  const [percent, setPercent] = useState<number | null>(null);
  const { createSignal, abort } = useAbortController();

  async function reportProgress(fraction: number, signal: AbortSignal): Promise<void> {
    setPercent(Math.floor(fraction * 100));
    recordInput();
    // File calls are synchronous, so only a timeout lets a frame render and a tap arrive.
    await new Promise((resolve) => setTimeout(resolve, 0));
    // React Native's AbortSignal has no `throwIfAborted`.
    if (signal.aborted) {
      throw new CancellationError(`The task was cancelled at fraction ${fraction}`);
    }
  }

  return {
    percent,
    async runTask(task) {
      const signal = createSignal();
      setPercent(0);
      try {
        return { result: await task((fraction) => reportProgress(fraction, signal)), signal };
      } catch (error) {
        if (error instanceof CancellationError) {
          return null;
        }
        throw error;
      } finally {
        setPercent(null);
      }
    },
    cancelTask: abort,
  };
}
