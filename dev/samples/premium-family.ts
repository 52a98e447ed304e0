import { approveReports, requestRetry } from '@/core/reports/review-commands';
import { setRewardGoal } from '@/core/rewards/reward-commands';
import { requestReward } from '@/core/rewards/reward-requests';
import { saveCalendarExceptions } from '@/core/rules/calendar-exceptions';
import type { DayRules } from '@/core/rules/rule-set';
import { startTimer } from '@/core/timer/timer-commands';

import { addPastDays } from './past-days';
import type { SampleBuilder } from './sample-builder';

const PAST_DAY_COUNT = 9;
const EVERYDAY_RULES: DayRules = {
  allowanceMin: 30,
  maxAvailableMin: 90,
  carryMode: 'capped',
  carryCapMin: 15,
};

async function addRules(builder: SampleBuilder): Promise<void> {
  await builder.setDefaultRules(EVERYDAY_RULES);
  const weekendId = await builder.addRuleSet({
    ...EVERYDAY_RULES,
    name: 'Weekend rules',
    dayType: 'weekend',
    allowanceMin: 45,
    maxAvailableMin: 120,
  });
  await builder.addRuleSet({
    ...EVERYDAY_RULES,
    name: 'School holidays',
    dayType: 'special',
    allowanceMin: 60,
    maxAvailableMin: 150,
    specialRanges: [{ startDay: builder.getDay(17), endDay: builder.getDay(21), isYearly: false }],
  });
  const { runCommand } = builder.core;
  await runCommand(saveCalendarExceptions, {
    startDay: builder.getDay(5),
    endDay: builder.getDay(6),
    ruleSetId: null,
  });
  await runCommand(saveCalendarExceptions, {
    startDay: builder.getDay(10),
    endDay: builder.getDay(10),
    ruleSetId: weekendId,
  });
}

/** Four children on Premium, with a report in each status, a reward request and a running timer. */
export async function buildPremiumFamily(builder: SampleBuilder): Promise<void> {
  const { runCommand } = builder.core;
  builder.setClock(-PAST_DAY_COUNT - 1, 19);
  const maya = await builder.createFamily('The Okafor family', {
    name: 'Maya',
    avatar: 'fox',
    colour: 'orange',
  });
  await builder.buyPremium();
  const theo = await builder.addProfile({ name: 'Theo', avatar: 'bear', colour: 'blue' });
  const ada = await builder.addProfile({ name: 'Ada', avatar: 'owl', colour: 'purple' });
  await builder.addProfile({ name: 'Sam', avatar: 'frog', colour: 'yellow' });
  await addRules(builder);

  const makeBed = await builder.addTask({
    title: 'Make my bed',
    icon: 'bed',
    valueMin: 5,
    timeOfDay: 'morning',
  });
  await builder.addTask({ title: 'Read a chapter', icon: 'book', valueMin: 10, countable: true });
  const tidyRoom = await builder.addTask({ title: 'Tidy my room', icon: 'broom', valueMin: 20 });
  const feedDog = await builder.addTask({
    title: 'Feed Biscuit',
    icon: 'dog',
    valueMin: 5,
    timeOfDay: 'morning',
    isShared: true,
  });
  const setTable = await builder.addTask({
    title: 'Set the table',
    icon: 'cutlery',
    valueMin: 10,
    timeOfDay: 'evening',
    isShared: true,
  });
  await builder.addTask({
    title: 'Practise violin',
    icon: 'music',
    valueMin: 15,
    assignedProfileIds: [ada],
  });
  await builder.addPackTasks('morningRoutine', ['packSchoolBag']);
  for (const ideaKey of ['bakeTogether', 'stayUpLater', 'iceCreamTrip', 'bikeTrip']) {
    await builder.addRewardIdea(ideaKey);
  }
  await runCommand(setRewardGoal, maya, await builder.addRewardIdea('gardenCampOut'));
  await addPastDays(builder, PAST_DAY_COUNT);

  builder.setClockBeforeNow(480);
  await runCommand(approveReports, [await builder.addReport(maya, makeBed)]);
  await runCommand(requestRetry, await builder.addReport(maya, feedDog), 'Fresh water too, please');
  builder.setClockBeforeNow(45);
  await builder.addReport(maya, tidyRoom, {
    note: 'I even did under the bed.',
    photoUri: await builder.addPhoto(),
  });
  builder.setClockBeforeNow(25);
  await builder.addReport(theo, setTable);
  await runCommand(requestReward, maya, await builder.addRewardIdea('filmNight'));
  builder.setClockBeforeNow(2);
  await runCommand(startTimer, theo, 15);
}
