import { between } from 'drizzle-orm';

import type { CommandContext } from '@/core/context';
import { insertRows } from '@/core/database/rows';
import { calendarExceptions } from '@/core/database/schema';
import { requirePremium } from '@/core/plans/plan';
import { RefusalError, requireFound } from '@/core/refusal';
import { type DayRange, listDays } from '@/core/time/day';
import { parseInput } from '@/core/validation';

import { listRuleSets } from './rule-config';
import { type CalendarExceptionInput, calendarExceptionSchema } from './rule-set-schema';

export async function deleteCalendarExceptions(
  { db }: CommandContext,
  range: DayRange,
): Promise<void> {
  await db
    .delete(calendarExceptions)
    .where(between(calendarExceptions.date, range.startDay, range.endDay));
}

/** Sets the exception of each day in the range, replacing any earlier one. */
export async function saveCalendarExceptions(
  context: CommandContext,
  input: CalendarExceptionInput,
): Promise<void> {
  requirePremium(context.plan, 'calendarExceptions');
  const { ruleSetId, ...range } = parseInput(calendarExceptionSchema, input);
  if (range.startDay < context.today) {
    throw new RefusalError({ code: 'dayInPast' });
  }
  if (ruleSetId !== null) {
    requireFound((await listRuleSets(context)).find(({ id }) => id === ruleSetId));
  }

  await deleteCalendarExceptions(context, range);
  const rows = listDays(range).map((date) => ({
    date,
    ruleSetId,
    noAllowance: ruleSetId === null,
  }));
  await insertRows(context.db, calendarExceptions, rows);
}
