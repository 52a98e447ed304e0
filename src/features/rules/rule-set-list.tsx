import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { joinCaption } from '@/core/format/phrases';
import { hasFeature } from '@/core/plans/plan';
import type { Profile } from '@/core/profiles/profile';
import type { RuleSet } from '@/core/rules/rule-set';
import { type RuleConfig, selectRuleSet } from '@/core/rules/select-rule-set';
import { describeOwner, RuleSetTile } from '@/features/common/calendar/rule-set-display';
import { ReadOnlyTag } from '@/features/common/read-only-tag';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { useUsableProfiles } from '@/state/profiles';
import { ActionLabel } from '@/ui/components/action-label';
import { Banner } from '@/ui/components/banner';
import { ListCard } from '@/ui/components/card';
import { ButtonRow } from '@/ui/components/list-row';
import { Minutes } from '@/ui/components/minutes';
import { Section } from '@/ui/layout/section';

import { ReadOnlyRulesSheet } from './read-only-rules-sheet';
import { describeDays, describeMembers } from './rule-captions';
import { RuleSummary } from './rule-summary';

function openEditor(ruleSet: RuleSet): void {
  router.navigate({ pathname: '/parent/rule-set', params: { ruleSetId: ruleSet.id } });
}

interface RuleSetUsage {
  ruleSet: RuleSet;
  /** The profiles that `ruleSet` applies to today. */
  profiles: Profile[];
}

function ActiveRuleSetCard({ ruleSet, profiles }: RuleSetUsage): ReactElement {
  const dateFormatter = useDateFormatter();
  const isForEveryone = useUsableProfiles().length === profiles.length;

  return (
    <ListCard>
      <ButtonRow
        leading={<RuleSetTile ruleSet={ruleSet} />}
        title={ruleSet.name}
        caption={joinCaption(
          describeDays(ruleSet, dateFormatter),
          !isForEveryone && describeMembers(profiles.map(({ name }) => name)),
        )}
        trailing={<ActionLabel label="Edit" />}
        onPress={() => openEditor(ruleSet)}
      />
      <RuleSummary rules={ruleSet} />
    </ListCard>
  );
}

interface InactiveRuleSetsProps {
  ruleSets: RuleSet[];
  ruleConfig: RuleConfig;
}

function InactiveRuleSets({ ruleSets, ruleConfig }: InactiveRuleSetsProps): ReactElement {
  const isReadOnly = !hasFeature(useAppStatus().plan, 'ruleSets');
  const dateFormatter = useDateFormatter();
  const usableProfiles = useUsableProfiles();
  const [viewedRuleSet, setViewedRuleSet] = useState<RuleSet | null>(null);

  return (
    <Section title={isReadOnly ? 'Kept from Premium' : 'On other days'}>
      <ListCard>
        {ruleSets.map((ruleSet) => (
          <ButtonRow
            key={ruleSet.id}
            leading={<RuleSetTile ruleSet={ruleSet} />}
            title={ruleSet.name}
            caption={joinCaption(
              describeDays(ruleSet, dateFormatter),
              describeOwner(ruleSet, usableProfiles),
            )}
            trailing={isReadOnly ? <ReadOnlyTag /> : <Minutes value={ruleSet.allowanceMin} />}
            onPress={() => (isReadOnly ? setViewedRuleSet(ruleSet) : openEditor(ruleSet))}
          />
        ))}
      </ListCard>
      {viewedRuleSet && (
        <ReadOnlyRulesSheet
          ruleSet={viewedRuleSet}
          ruleConfig={ruleConfig}
          onClose={() => setViewedRuleSet(null)}
        />
      )}
    </Section>
  );
}

/** The rule sets that apply today in full, above the others. */
export function RuleSetList({ ruleConfig }: { ruleConfig: RuleConfig }): ReactElement {
  const { plan, today } = useAppStatus();
  const usableProfiles = useUsableProfiles();
  const usages = ruleConfig.ruleSets.map((ruleSet) => ({
    ruleSet,
    profiles: usableProfiles.filter(
      ({ id }) => selectRuleSet(ruleConfig, { profileId: id, day: today, plan }).id === ruleSet.id,
    ),
  }));
  const activeUsages = usages.filter(({ profiles }) => profiles.length > 0);
  const inactiveRuleSets = usages
    .filter(({ profiles }) => profiles.length === 0)
    .map(({ ruleSet }) => ruleSet);

  return (
    <>
      <Section title="In use today">
        {hasFeature(plan, 'calendarExceptions') &&
          ruleConfig.exceptionsByDay.get(today)?.noAllowance && (
            <Banner message="The calendar marks today as “No allowance”." />
          )}
        {activeUsages.map((usage) => (
          <ActiveRuleSetCard key={usage.ruleSet.id} {...usage} />
        ))}
      </Section>
      {inactiveRuleSets.length > 0 && (
        <InactiveRuleSets ruleSets={inactiveRuleSets} ruleConfig={ruleConfig} />
      )}
    </>
  );
}
