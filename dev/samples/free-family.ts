import { approveReports } from '@/core/reports/review-commands';
import { setRewardGoal } from '@/core/rewards/reward-commands';

import { addPastDays } from './past-days';
import type { SampleBuilder } from './sample-builder';

const PAST_DAY_COUNT = 18;

/** A family just after onboarding. Returns the id of its only profile. */
export function buildNewFamily(builder: SampleBuilder): Promise<string> {
  return builder.createFamily('The Lindqvists', {
    name: 'Elsa',
    avatar: 'rabbit',
    colour: 'purple',
  });
}

/** One child on the Free plan, with more history than the plan shows. */
export async function buildFreeFamily(builder: SampleBuilder): Promise<void> {
  builder.setClock(-PAST_DAY_COUNT - 1, 19);
  const elsa = await buildNewFamily(builder);
  await builder.setDefaultRules({
    allowanceMin: 20,
    maxAvailableMin: 60,
    carryMode: 'capped',
    carryCapMin: 10,
  });
  const feedCat = await builder.addTask({
    title: 'Feed Misty',
    icon: 'cat',
    valueMin: 5,
    timeOfDay: 'morning',
  });
  const practisePiano = await builder.addTask({
    title: 'Practise piano',
    icon: 'music',
    valueMin: 15,
  });
  await builder.addPackTasks('morningRoutine', ['makeBed', 'getDressed']);
  await builder.addPackTasks('bedtime', ['putToysAway']);
  await builder.addRewardIdea('extraStory');
  await builder.addRewardIdea('bakeTogether');
  await builder.core.runCommand(setRewardGoal, elsa, await builder.addRewardIdea('sleepover'));
  await addPastDays(builder, PAST_DAY_COUNT);

  builder.setClockBeforeNow(90);
  await builder.core.runCommand(approveReports, [await builder.addReport(elsa, feedCat)]);
  builder.setClockBeforeNow(20);
  await builder.addReport(elsa, practisePiano, { note: 'I played the whole song twice.' });
}
