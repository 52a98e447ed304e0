import type { DateFormatter } from '@/core/format/date-formatter';
import { formatList } from '@/core/format/phrases';
import { listExceptionRanges } from '@/core/rules/exception-ranges';
import type { RuleSet } from '@/core/rules/rule-set';
import type { RuleConfig } from '@/core/rules/select-rule-set';

const MAX_CAPTION_ITEM_COUNT = 2;
const MAX_DELETION_RANGE_COUNT = 6;

function formatTruncatedList(items: string[], maxItemCount: number): string {
  const omittedCount = items.length - maxItemCount;
  return formatList(
    omittedCount > 0 ? [...items.slice(0, maxItemCount), `${omittedCount} more`] : items,
  );
}

export function describeMembers(names: string[]): string {
  return `for ${formatTruncatedList(names, MAX_CAPTION_ITEM_COUNT)}`;
}

/** Says on which days `ruleSet` applies. */
export function describeDays(ruleSet: RuleSet, formatter: DateFormatter): string {
  if (ruleSet.dayType !== 'special') {
    return { default: 'Any ordinary day', weekday: 'Weekdays', weekend: 'Weekends' }[
      ruleSet.dayType
    ];
  }
  const ranges = ruleSet.specialRanges.map(
    (range) => `${formatter.formatDayRange(range)}${range.isYearly ? ' (yearly)' : ''}`,
  );
  return formatTruncatedList(ranges, MAX_CAPTION_ITEM_COUNT);
}

/** Warns that weekday and weekend rule sets take precedence over a profile's default one. */
export function describePrecedence(
  { dayType, profileId }: Pick<RuleSet, 'dayType' | 'profileId'>,
  ruleSets: RuleSet[],
): string | undefined {
  const names = ruleSets
    .filter((ruleSet) => ruleSet.dayType === 'weekday' || ruleSet.dayType === 'weekend')
    .filter((ruleSet) => ruleSet.profileId === null)
    .map(({ name }) => `“${name}”`);
  return dayType === 'default' && profileId !== null && names.length > 0
    ? `These don’t replace ${formatList(names)}. You can add this child’s own rules for those days too.`
    : undefined;
}

/** States the consequence of deleting `ruleSet`, with the calendar exceptions that use it. */
export function describeDeletion(
  ruleSet: RuleSet,
  ruleConfig: Pick<RuleConfig, 'exceptionsByDay'>,
  { formatDayRange }: DateFormatter,
): string {
  const ranges = listExceptionRanges(ruleConfig)
    .filter(({ ruleSetId }) => ruleSetId === ruleSet.id)
    .map(formatDayRange);
  const exceptions =
    ranges.length === 0
      ? ''
      : `, along with what the calendar sets for ${formatTruncatedList(ranges, MAX_DELETION_RANGE_COUNT)}`;
  return `“${ruleSet.name}” will be deleted${exceptions}. Your other rules take over, and minutes already given stay.`;
}
