import { router } from 'expo-router';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { type ReactElement, useState } from 'react';

import { formatCount } from '@/core/format/quantities';
import { hasFeature } from '@/core/plans/plan';
import { listExceptionRanges } from '@/core/rules/exception-ranges';
import type { RuleConfig } from '@/core/rules/select-rule-set';
import { AllowanceOffer } from '@/features/common/calendar/allowance-offer';
import { openPaywall } from '@/features/common/open-paywall';
import { PlanTabScreen } from '@/features/common/plan-tab-screen';
import { QueryView } from '@/features/common/query-view';
import { useAppStatus } from '@/state/app-status';
import { useRuleConfig } from '@/state/rules';
import { ListCard } from '@/ui/components/card';
import { IconTile } from '@/ui/components/icon-tile';
import { ButtonRow } from '@/ui/components/list-row';
import { PromoRow } from '@/ui/components/promo-row';
import { Tag } from '@/ui/components/tag';
import { Text } from '@/ui/components/text';
import { Mascot } from '@/ui/illustrations/mascot';
import { Section } from '@/ui/layout/section';

import { AddRulesSheet } from './add-rules-sheet';
import { RuleSetList } from './rule-set-list';
import { WeekendDaysRow } from './weekend-days-row';

function CalendarSection({ ruleConfig }: { ruleConfig: RuleConfig }): ReactElement {
  const { plan } = useAppStatus();
  const hasRuleSets = hasFeature(plan, 'ruleSets');
  const exceptionCount = listExceptionRanges(ruleConfig).length;

  return (
    <Section title="Plan ahead">
      <ListCard>
        <ButtonRow
          leading={<IconTile icon={CalendarDotsIcon} tint="orange" />}
          title="Calendar"
          caption={
            exceptionCount === 0 ? 'Change single days' : formatCount(exceptionCount, 'exception')
          }
          trailing={
            !hasFeature(plan, 'calendarExceptions') && <Tag label="Premium" tint="yellow" />
          }
          onPress={() => router.navigate('/parent/calendar')}
        />
        {hasRuleSets && <WeekendDaysRow />}
      </ListCard>
      {hasRuleSets ? (
        <Text variant="caption" color="textSecondary">
          The calendar comes first, then special days, then weekday or weekend rules. Everyday rules
          cover the rest.
        </Text>
      ) : (
        <PromoRow
          leading={<Mascot stage={4} size={58} />}
          title="When days differ"
          caption="Premium adds rules for weekdays, weekends, holidays and each child."
          onPress={() => openPaywall('ruleSets')}
        />
      )}
    </Section>
  );
}

export function RulesScreen(): ReactElement {
  const ruleConfigQuery = useRuleConfig();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <PlanTabScreen
      section="rules"
      overline="Daily time"
      addLabel="Add rules"
      onAdd={() => setIsAdding(true)}
    >
      <QueryView query={ruleConfigQuery}>
        {(ruleConfig) => (
          <>
            <AllowanceOffer />
            <RuleSetList ruleConfig={ruleConfig} />
            <CalendarSection ruleConfig={ruleConfig} />
            {isAdding && (
              <AddRulesSheet ruleSets={ruleConfig.ruleSets} onClose={() => setIsAdding(false)} />
            )}
          </>
        )}
      </QueryView>
    </PlanTabScreen>
  );
}
