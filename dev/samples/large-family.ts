import { adjustMinutes } from '@/core/ledger/transfers';
import { saveReward } from '@/core/rewards/reward-commands';
import { REWARD_IDEAS } from '@/core/rewards/reward-ideas';
import { PACKS } from '@/core/tasks/packs';

import { addPastDays } from './past-days';
import type { SampleBuilder } from './sample-builder';

const OTHER_PROFILES = [
  { name: 'Zoë', avatar: 'cat', colour: 'pink' },
  { name: 'Дмитрий', avatar: 'bear', colour: 'green' },
  { name: 'O’Connor <3', avatar: 'panda', colour: 'yellow' },
  { name: 'Nguyễn Thị Minh', avatar: 'rabbit', colour: 'purple' },
  { name: 'Jo', avatar: 'fox', colour: 'orange' },
  { name: 'Αλέξανδρος', avatar: 'owl', colour: 'blue' },
  { name: 'Anne-Sophie', avatar: 'frog', colour: 'pink' },
] as const;

/** Eight children, every pack and every reward idea, with text and numbers near their limits. */
export async function buildLargeFamily(builder: SampleBuilder): Promise<void> {
  const { runCommand } = builder.core;
  builder.setClock(-2, 19);
  const profileId = await builder.createFamily('The Featherstonehaugh-Wolfeschlegel clan', {
    name: 'Maximiliana-Wilhelmina Rosalie',
    avatar: 'penguin',
    colour: 'blue',
  });
  await builder.buyPremium();
  for (const profile of OTHER_PROFILES) {
    await builder.addProfile(profile);
  }
  await builder.setDefaultRules({
    allowanceMin: 600,
    maxAvailableMin: 720,
    carryMode: 'all',
    carryCapMin: 30,
  });
  for (const pack of PACKS) {
    await builder.addPackTasks(
      pack.id,
      pack.tasks.map(({ key }) => key),
    );
  }
  for (const { key } of REWARD_IDEAS) {
    await builder.addRewardIdea(key);
  }
  const taskId = await builder.addTask({
    title: 'Clear out the whole garden shed and sort every tool by size!',
    icon: 'house',
    valueMin: 240,
    countable: true,
    dailyLimit: 10,
    timeOfDay: 'morning',
  });
  await runCommand(saveReward, {
    id: builder.createId(),
    name: 'A whole weekend at the seaside with both of my best friends!',
    icon: 'swim',
    costMin: 9999,
    kind: 'nonScreen',
    assignedProfileIds: [],
  });
  await addPastDays(builder, 1);

  builder.setClockBeforeNow(30);
  await runCommand(adjustMinutes, {
    refId: builder.createId(),
    profileId,
    bucket: 'bank',
    direction: 'add',
    minutes: 9876,
    reason:
      'Carried over from the paper chart that has been on the fridge since last spring, as we all agreed at dinner on Sunday',
  });
  await builder.addReport(profileId, taskId, {
    quantity: 99,
    note: 'There were so many spiders behind the flowerpots. '.repeat(10),
    photoUri: await builder.addPhoto(),
  });
}
