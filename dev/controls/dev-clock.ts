import type { Clock } from '@/core/services/clock';
import type { KeyValueStorage } from '@/core/services/key-value-storage';
import { MS_PER_MIN } from '@/core/time/duration';

const OFFSET_KEY = 'clockOffsetMs';

/** A clock that runs at a stored offset from the device's clock. */
export interface DevClock extends Clock {
  loadOffset(): Promise<void>;
  setTime(targetAt: number): Promise<void>;
  advanceTime(minutes: number): Promise<void>;
}

export function createDevClock(deviceClock: Clock, storage: KeyValueStorage): DevClock {
  let offsetMs = 0;

  async function saveOffset(nextOffsetMs: number): Promise<void> {
    offsetMs = Math.round(nextOffsetMs);
    await storage.setItem(OFFSET_KEY, String(offsetMs));
  }

  return {
    getTime: () => deviceClock.getTime() + offsetMs,
    getTimeZone: () => deviceClock.getTimeZone(),
    async loadOffset() {
      offsetMs = Number((await storage.getItem(OFFSET_KEY)) ?? 0);
    },
    setTime: (targetAt) => saveOffset(targetAt - deviceClock.getTime()),
    advanceTime: (minutes) => saveOffset(offsetMs + minutes * MS_PER_MIN),
  };
}
