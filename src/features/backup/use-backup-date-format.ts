import { getLocalDay } from '@/core/time/day';
import { useAppStatus, useDateFormatter } from '@/state/app-status';

/** Returns a function that gives "Today at 16:33" or "Fri 8 Jan at 16:33". */
export function useBackupDateFormat(): (createdAt: number) => string {
  const { timeZone } = useAppStatus();
  const { formatRelativeDay, formatTime } = useDateFormatter();
  return (createdAt) =>
    `${formatRelativeDay(getLocalDay(createdAt, timeZone), 'medium')} at ${formatTime(createdAt)}`;
}
