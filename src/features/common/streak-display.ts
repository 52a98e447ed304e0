import type { MascotStage } from '@/ui/illustrations/mascot';

export function getMascotStage(streakDayCount: number): MascotStage {
  if (streakDayCount >= 7) {
    return 4;
  }
  if (streakDayCount >= 3) {
    return 3;
  }
  return streakDayCount >= 1 ? 2 : 1;
}

export function describeStreak(streakDayCount: number): string {
  return streakDayCount === 0 ? 'Start a streak today' : `${streakDayCount}-day streak`;
}
