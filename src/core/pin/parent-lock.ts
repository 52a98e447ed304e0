import type { Clock } from '@/core/services/clock';
import { MS_PER_MIN } from '@/core/time/duration';

const IDLE_TIMEOUT_MS = 5 * MS_PER_MIN;

/** Decides when Parent Mode locks. It is held in memory only, so a restart always locks. */
export interface ParentLock {
  unlock: () => void;
  lock: () => void;
  /** Restarts the idle timeout. */
  recordInput: () => void;
  /**
   * Runs `task`, which opens a picker, share sheet, store sheet or permission prompt. Android
   * reports these as the app going to the background, which must not lock.
   */
  runWithSystemOverlay: <Result>(task: () => Promise<Result>) => Promise<Result>;
  handleBackground: () => void;
  handleForeground: () => void;
}

export function createParentLock(
  clock: Clock,
  onChange: (isUnlocked: boolean) => void,
): ParentLock {
  /** `null` while locked. */
  let lastInputAt: number | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let openOverlayCount = 0;

  function lock(): void {
    clearTimeout(timeoutId);
    lastInputAt = null;
    onChange(false);
  }

  function restartIdleTimeout(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(lock, IDLE_TIMEOUT_MS);
    lastInputAt = clock.getTime();
  }

  return {
    lock,
    unlock() {
      restartIdleTimeout();
      onChange(true);
    },
    recordInput() {
      if (lastInputAt !== null) {
        restartIdleTimeout();
      }
    },
    async runWithSystemOverlay(task) {
      openOverlayCount += 1;
      try {
        return await task();
      } finally {
        openOverlayCount -= 1;
      }
    },
    handleBackground() {
      if (openOverlayCount === 0) {
        lock();
      }
    },
    // Timers are suspended in the background, so the deadline is checked against the clock.
    handleForeground() {
      if (lastInputAt === null) {
        return;
      }
      const idleMs = clock.getTime() - lastInputAt;
      if (idleMs < 0 || idleMs >= IDLE_TIMEOUT_MS) {
        lock();
      }
    },
  };
}
