import { SEC_PER_MIN } from '@/core/time/duration';

const MIN_PER_HOUR = 60;

/** `formatCount(2, 'task')` is "2 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatTaskValue(task: { valueMin: number; countable: boolean }): string {
  return task.countable ? `${task.valueMin} min each` : `${task.valueMin} min`;
}

/** Uses the minus sign, which is as wide as the plus. */
export function formatSigned(value: number): string {
  return value < 0 ? `−${-value}` : `+${value}`;
}

/** Gives "18:36", or "1:05:00" from one hour. */
export function formatCountdown(totalSec: number): string {
  const totalMin = Math.floor(totalSec / SEC_PER_MIN);
  const seconds = String(totalSec % SEC_PER_MIN).padStart(2, '0');
  if (totalMin < MIN_PER_HOUR) {
    return `${totalMin}:${seconds}`;
  }
  const minutes = String(totalMin % MIN_PER_HOUR).padStart(2, '0');
  return `${Math.floor(totalMin / MIN_PER_HOUR)}:${minutes}:${seconds}`;
}

/** Uses decimal units, as the phone's own storage settings do. */
export function formatBytes(byteCount: number): string {
  if (byteCount < 1e6) {
    return `${Math.ceil(byteCount / 1e3)} KB`;
  }
  const [unitBytes, unit] = byteCount < 1e9 ? [1e6, 'MB'] : [1e9, 'GB'];
  return `${Number((byteCount / unitBytes).toFixed(1))} ${unit}`;
}
