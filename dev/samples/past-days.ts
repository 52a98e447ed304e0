import { getBalance } from '@/core/ledger/balances';
import { getTransferLimits } from '@/core/ledger/transfer-limits';
import { transferMinutes } from '@/core/ledger/transfers';
import { listUsableProfiles } from '@/core/profiles/profile-queries';
import { getMemberTasks } from '@/core/reports/member-tasks';
import { approveReports } from '@/core/reports/review-commands';
import { calculateFitMin } from '@/core/rules/rule-set';
import { startTimer } from '@/core/timer/timer-commands';

import type { SampleBuilder } from './sample-builder';

/** Cycled by day and profile, so that the charts and streaks vary. */
const TASK_COUNTS = [3, 2, 4, 2, 3, 1, 4, 0, 2, 3, 2];

async function addMemberDay(
  builder: SampleBuilder,
  profileId: string,
  dayOffset: number,
  taskCount: number,
): Promise<void> {
  const { runQuery, runCommand } = builder.core;
  builder.setClock(dayOffset, 15 + taskCount / 5);
  const { todayTasks } = await runQuery(getMemberTasks, profileId);
  const reportIds: string[] = [];
  for (const { task } of todayTasks
    .filter(({ status }) => status === 'available')
    .slice(0, taskCount)) {
    reportIds.push(await builder.addReport(profileId, task.id));
  }
  const { awardedMin } = await runCommand(approveReports, reportIds);

  builder.setClock(dayOffset, 16 + taskCount / 6);
  const { balance, rules } = await runQuery(getTransferLimits, profileId);
  const minutes = Math.min(
    Math.round(awardedMin / 10) * 5,
    calculateFitMin(balance.todayMin, rules),
  );
  if (minutes > 0) {
    await runCommand(transferMinutes, {
      refId: builder.createId(),
      profileId,
      type: 'toToday',
      minutes,
    });
  }

  builder.setClock(dayOffset, 17 + taskCount / 4);
  const timerMin = (await runQuery(getBalance, profileId)).todayMin - taskCount * 5;
  if (timerMin > 0) {
    await runCommand(startTimer, profileId, timerMin);
  }
}

/** Gives each profile approved tasks, a transfer and a timer on each of the last `dayCount` days. */
export async function addPastDays(builder: SampleBuilder, dayCount: number): Promise<void> {
  const profiles = await builder.core.runQuery(listUsableProfiles);
  for (let daysAgo = dayCount; daysAgo >= 1; daysAgo -= 1) {
    for (const [profileIndex, profile] of profiles.entries()) {
      const taskCount = TASK_COUNTS[(daysAgo - 1 + profileIndex * 3) % TASK_COUNTS.length] ?? 0;
      await addMemberDay(builder, profile.id, -daysAgo, taskCount);
    }
  }
}
