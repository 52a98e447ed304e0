import { type ReactElement, useState } from 'react';

import type { RuleConfig } from '@/core/rules/select-rule-set';
import type { DayRange } from '@/core/time/day';
import { openPaywall } from '@/features/common/open-paywall';
import { useDateFormatter } from '@/state/app-status';
import { EmptyState } from '@/ui/components/empty-state';
import { Text } from '@/ui/components/text';
import { PageScreen } from '@/ui/layout/page-screen';
import { Section } from '@/ui/layout/section';
import { ConfirmSheet } from '@/ui/overlays/confirm-sheet';

import { ExceptionList } from './exception-list';
import { useRemoveExceptions } from './use-remove-exceptions';

/** The calendar on Free, with the exceptions that were kept after a downgrade. */
export function LockedCalendar({ ruleConfig }: { ruleConfig: RuleConfig }): ReactElement {
  const { formatDayRange } = useDateFormatter();
  const [rangeToRemove, setRangeToRemove] = useState<DayRange>();
  const removeAction = useRemoveExceptions(() => setRangeToRemove(undefined));
  const hasExceptions = ruleConfig.exceptionsByDay.size > 0;

  return (
    <PageScreen title="Calendar">
      <EmptyState
        illustration="noExceptions"
        title="Some days are different"
        message="With Premium, any date can have other rules or no allowance: a long journey, a sleepover, a day out."
        action={{ label: 'See Premium', onPress: () => openPaywall('calendarExceptions') }}
        isCompact={hasExceptions}
      />
      {hasExceptions && (
        <Section title="Kept from Premium">
          <Text color="textSecondary">
            Your everyday rules apply on these days unless you go back to Premium.
          </Text>
          <ExceptionList ruleConfig={ruleConfig} actionLabel="Remove" onPress={setRangeToRemove} />
        </Section>
      )}
      {rangeToRemove && (
        <ConfirmSheet
          title="Remove exception?"
          message={`${formatDayRange(rangeToRemove)} will follow your usual rules, also with Premium.`}
          confirmLabel="Remove exception"
          isDestructive
          onConfirm={() => removeAction.run(rangeToRemove)}
          onClose={() => setRangeToRemove(undefined)}
        />
      )}
    </PageScreen>
  );
}
