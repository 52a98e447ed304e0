import { type ReactElement, useState } from 'react';

import { hasFeature } from '@/core/plans/plan';
import type { RuleConfig } from '@/core/rules/select-rule-set';
import type { DayRange } from '@/core/time/day';
import { AllowanceOffer } from '@/features/common/calendar/allowance-offer';
import { SelectionFooter } from '@/features/common/calendar/selection-summary';
import { useRangeSelection } from '@/features/common/calendar/use-range-selection';
import { PageFallback } from '@/features/common/query-view';
import { useAppStatus } from '@/state/app-status';
import { useRuleConfig } from '@/state/rules';
import { Button } from '@/ui/components/button';
import { EmptyState } from '@/ui/components/empty-state';
import { PageScreen } from '@/ui/layout/page-screen';
import { Section } from '@/ui/layout/section';

import { AllowanceGrid } from './allowance-grid';
import { ExceptionList } from './exception-list';
import { ExceptionSheet } from './exception-sheet';
import { LockedCalendar } from './locked-calendar';

function EditableCalendar({ ruleConfig }: { ruleConfig: RuleConfig }): ReactElement {
  const selection = useRangeSelection();
  const [editedRange, setEditedRange] = useState<DayRange>();
  const { range } = selection;
  const footer = range && (
    <SelectionFooter selection={selection}>
      <Button
        label={range.startDay === range.endDay ? 'Change this day' : 'Change these days'}
        onPress={() => setEditedRange(range)}
      />
    </SelectionFooter>
  );

  return (
    <PageScreen title="Calendar" footer={footer}>
      <AllowanceOffer />
      <AllowanceGrid ruleConfig={ruleConfig} selection={selection} />
      {ruleConfig.exceptionsByDay.size === 0 ? (
        <EmptyState
          illustration="noExceptions"
          title="No exceptions planned"
          message="Every day follows your usual rules."
          isCompact
        />
      ) : (
        <Section title="Exceptions">
          <ExceptionList ruleConfig={ruleConfig} onPress={setEditedRange} />
        </Section>
      )}
      {editedRange && (
        <ExceptionSheet
          range={editedRange}
          ruleConfig={ruleConfig}
          onChanged={() => {
            setEditedRange(undefined);
            selection.clearRange();
          }}
          onClose={() => setEditedRange(undefined)}
        />
      )}
    </PageScreen>
  );
}

export function CalendarScreen(): ReactElement {
  const { plan } = useAppStatus();
  const ruleConfigQuery = useRuleConfig();

  if (!ruleConfigQuery.data) {
    return <PageFallback title="Calendar" query={ruleConfigQuery} />;
  }
  return hasFeature(plan, 'calendarExceptions') ? (
    <EditableCalendar ruleConfig={ruleConfigQuery.data} />
  ) : (
    <LockedCalendar ruleConfig={ruleConfigQuery.data} />
  );
}
