import { router } from 'expo-router';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { type ReactElement, useState } from 'react';

import { joinCaption } from '@/core/format/phrases';
import type { Profile } from '@/core/profiles/profile';
import type { RuleSet } from '@/core/rules/rule-set';
import { type RuleBook, selectRuleSet } from '@/core/rules/select-rule-set';
import { describeOwner, RuleSetTile } from '@/features/common/calendar/rule-set-display';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { useUsableProfiles } from '@/state/profiles';
import { ActionLabel } from '@/ui/components/action-label';
import { Banner } from '@/ui/components/banner';
import { ListCard } from '@/ui/components/card';
import { ButtonRow } from '@/ui/components/list-row';
import { Minutes } from '@/ui/components/minutes';
import { Tag } from '@/ui/components/tag';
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
  members: Profile[];
}

function ActiveRuleSetCard({ ruleSet, members }: RuleSetUsage): ReactElement {
  const dateFormatter = useDateFormatter();
  const isForEveryone = useUsableProfiles().length === members.length;

  return (
    <ListCard>
      <ButtonRow
        leading={<RuleSetTile ruleSet={ruleSet} />}
        title={ruleSet.name}
        caption={joinCaption(
          describeDays(ruleSet, dateFormatter),
          !isForEveryone && describeMembers(members.map(({ name }) => name)),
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
  ruleBook: RuleBook;
}

function InactiveRuleSets({ ruleSets, ruleBook }: InactiveRuleSetsProps): ReactElement {
  const isReadOnly = useAppStatus().plan === 'free';
  const dateFormatter = useDateFormatter();
  const profiles = useUsableProfiles();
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
              describeOwner(ruleSet, profiles),
            )}
            trailing={
              isReadOnly ? (
                <Tag label="Read-only" icon={LockSimpleIcon} tint="neutral" />
              ) : (
                <Minutes value={ruleSet.allowanceMin} />
              )
            }
            onPress={() => (isReadOnly ? setViewedRuleSet(ruleSet) : openEditor(ruleSet))}
          />
        ))}
      </ListCard>
      {viewedRuleSet && (
        <ReadOnlyRulesSheet
          ruleSet={viewedRuleSet}
          ruleBook={ruleBook}
          onClose={() => setViewedRuleSet(null)}
        />
      )}
    </Section>
  );
}

/** The rule sets that apply today in full, above the others. */
export function RuleSetList({ ruleBook }: { ruleBook: RuleBook }): ReactElement {
  const { plan, today } = useAppStatus();
  const profiles = useUsableProfiles();
  const usages = ruleBook.ruleSets.map((ruleSet) => ({
    ruleSet,
    members: profiles.filter(
      ({ id }) => selectRuleSet(ruleBook, { profileId: id, day: today, plan }).id === ruleSet.id,
    ),
  }));
  const activeUsages = usages.filter(({ members }) => members.length > 0);
  const inactiveRuleSets = usages
    .filter(({ members }) => members.length === 0)
    .map(({ ruleSet }) => ruleSet);

  return (
    <>
      <Section title="In use today">
        {plan === 'premium' && ruleBook.exceptionsByDay.get(today)?.noAllowance && (
          <Banner message="The calendar marks today as “No allowance”." />
        )}
        {activeUsages.map((usage) => (
          <ActiveRuleSetCard key={usage.ruleSet.id} {...usage} />
        ))}
      </Section>
      {inactiveRuleSets.length > 0 && (
        <InactiveRuleSets ruleSets={inactiveRuleSets} ruleBook={ruleBook} />
      )}
    </>
  );
}
