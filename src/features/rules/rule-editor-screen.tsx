import { useLocalSearchParams } from 'expo-router';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { hasFeature } from '@/core/plans/plan';
import { DAY_TYPES, type DayType, isFamilyDefault } from '@/core/rules/rule-set';
import { deleteRuleSet, saveRuleSet } from '@/core/rules/rule-set-commands';
import { type RuleSetInput, ruleSetSchema } from '@/core/rules/rule-set-schema';
import type { RuleConfig } from '@/core/rules/select-rule-set';
import { EditorScreen } from '@/features/common/editor-screen';
import { createResolver } from '@/features/common/form-resolver';
import { PageFallback } from '@/features/common/query-view';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { useCore } from '@/state/core';
import { useUsableProfiles } from '@/state/profiles';
import { useRuleConfig } from '@/state/rules';
import { useUuid } from '@/state/services';
import { Banner } from '@/ui/components/banner';

import { DayRulesFields } from './day-rules-fields';
import { describeDeletion } from './rule-captions';
import { buildDraft } from './rule-set-drafts';
import { ScopeFields } from './scope-fields';

const DRAFT_TITLES: Record<DayType, string> = {
  default: 'Rules for one child',
  weekday: 'New weekday rules',
  weekend: 'New weekend rules',
  special: 'New special days',
};

interface RuleEditorProps {
  ruleConfig: RuleConfig;
  ruleSetId: string;
  /** Applies when no rule set has `ruleSetId`. */
  draftDayType: DayType;
}

function RuleEditor({ ruleConfig, ruleSetId, draftDayType }: RuleEditorProps): ReactElement {
  const { runCommand } = useCore();
  const { plan } = useAppStatus();
  const dateFormatter = useDateFormatter();
  const profiles = useUsableProfiles();
  const { ruleSets } = ruleConfig;
  const [ruleSet] = useState(ruleSets.find(({ id }) => id === ruleSetId));
  const [defaultValues] = useState(
    () => ruleSet ?? { ...buildDraft(draftDayType, ruleSets, profiles), id: ruleSetId },
  );
  const form = useForm<RuleSetInput>({ defaultValues, resolver: createResolver(ruleSetSchema) });
  const isScopeFirst = defaultValues.dayType === 'special' || defaultValues.profileId !== null;
  const scopeFields = <ScopeFields form={form} ruleSets={ruleSets} />;

  return (
    <EditorScreen
      title={ruleSet?.name ?? DRAFT_TITLES[draftDayType]}
      form={form}
      saveLabel="Save rules"
      onSave={(values) => runCommand(saveRuleSet, values).then(() => 'Rules saved')}
      deletion={
        ruleSet && !isFamilyDefault(ruleSet)
          ? {
              label: 'Delete rules',
              consequence: describeDeletion(ruleSet, ruleConfig, dateFormatter),
              onDelete: () => runCommand(deleteRuleSet, ruleSetId).then(() => 'Rules deleted'),
            }
          : undefined
      }
    >
      {!hasFeature(plan, 'ruleSets') && !isFamilyDefault(defaultValues) && (
        <Banner
          tone="warning"
          icon={LockSimpleIcon}
          title="Saving these rules needs Premium"
          message="On Free, your everyday rules apply to every day."
        />
      )}
      {isScopeFirst && scopeFields}
      <DayRulesFields
        form={form}
        hasOtherRuleSets={
          hasFeature(plan, 'ruleSets') && ruleSets.some(({ id }) => id !== ruleSetId)
        }
      />
      {!isScopeFirst && scopeFields}
    </EditorScreen>
  );
}

export function RuleEditorScreen(): ReactElement {
  const params = useLocalSearchParams<{ ruleSetId?: string; dayType?: string }>();
  const newRuleSetId = useUuid();
  const ruleConfigQuery = useRuleConfig();

  return ruleConfigQuery.data ? (
    <RuleEditor
      ruleConfig={ruleConfigQuery.data}
      ruleSetId={params.ruleSetId ?? newRuleSetId}
      draftDayType={DAY_TYPES.find((dayType) => dayType === params.dayType) ?? 'special'}
    />
  ) : (
    <PageFallback title="Time rules" query={ruleConfigQuery} />
  );
}
