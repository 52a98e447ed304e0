import type { Day } from '@/core/time/day';
import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { deleteCalendarExceptions, saveCalendarExceptions } from './calendar-exceptions';
import { deleteRuleSet } from './rule-set-commands';

let family: TestFamily;

function saveExceptions(startDay: Day, endDay: Day, ruleSetId: string | null) {
  return family.runCommand(saveCalendarExceptions, { startDay, endDay, ruleSetId });
}

/** Rolls over Tuesday 5 to Thursday 7 January, and returns the allowances by day. */
async function runThreeDays() {
  await family.advanceTime({ days: 3 });
  const entries = await family.listEntries('allowance');
  return Object.fromEntries(entries.map(({ day, minutes }) => [day, minutes]));
}

beforeEach(async () => {
  family = await createTestFamily({ plan: 'premium' });
  await family.setDefaultRules({ allowanceMin: 10 });
  await family.addRuleSet({ id: 'weekend', dayType: 'weekend', allowanceMin: 60 });
  await saveExceptions('2027-01-05', '2027-01-06', 'weekend');
});

it('applies the rule set to each day of the range', async () => {
  expect(await runThreeDays()).toEqual({ '2027-01-05': 60, '2027-01-06': 60, '2027-01-07': 10 });
});

it('replaces an earlier exception of the same day', async () => {
  await saveExceptions('2027-01-06', '2027-01-06', null);

  expect(await runThreeDays()).toEqual({ '2027-01-05': 60, '2027-01-07': 10 });
});

it('deletes only the exceptions in the range', async () => {
  await family.runCommand(deleteCalendarExceptions, {
    startDay: '2027-01-06',
    endDay: '2027-01-07',
  });

  expect(await runThreeDays()).toEqual({ '2027-01-05': 60, '2027-01-06': 10, '2027-01-07': 10 });
});

it('deletes the exceptions with their rule set', async () => {
  await family.runCommand(deleteRuleSet, 'weekend');

  expect(await runThreeDays()).toEqual({ '2027-01-05': 10, '2027-01-06': 10, '2027-01-07': 10 });
});

it('refuses a range that starts before today', async () => {
  const refusal = await catchRefusal(saveExceptions('2027-01-03', '2027-01-05', null));

  expect(refusal).toEqual({ code: 'dayInPast' });
});

it('refuses an unknown rule set', async () => {
  const refusal = await catchRefusal(saveExceptions('2027-01-05', '2027-01-05', 'deleted'));

  expect(refusal).toEqual({ code: 'notFound' });
});

it('requires Premium', async () => {
  await family.setPlan('free');

  const refusal = await catchRefusal(saveExceptions('2027-01-05', '2027-01-05', null));

  expect(refusal).toEqual({ code: 'premiumRequired', feature: 'calendarExceptions' });
});
