export const MS_PER_SEC = 1000;
export const SEC_PER_MIN = 60;
export const MS_PER_MIN = MS_PER_SEC * SEC_PER_MIN;
export const MS_PER_HOUR = 60 * MS_PER_MIN;

/** A duration that runs down: `remainingSec` was true at the instant `checkpointAt`. */
export interface Countdown {
  remainingSec: number;
  checkpointAt: number;
}

/** Moves `countdown` to `now`. If the clock moved backwards, it continues from the stored value. */
export function advanceCountdown(
  { remainingSec, checkpointAt }: Countdown,
  now: number,
): Countdown {
  if (now < checkpointAt) {
    return { remainingSec, checkpointAt: now };
  }
  const elapsedSec = Math.min(remainingSec, Math.floor((now - checkpointAt) / MS_PER_SEC));
  // The checkpoint moves by whole seconds, so that repeated calls lose no fraction of a second.
  return {
    remainingSec: remainingSec - elapsedSec,
    checkpointAt: checkpointAt + elapsedSec * MS_PER_SEC,
  };
}
