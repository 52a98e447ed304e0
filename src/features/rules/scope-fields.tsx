import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { findDuplicateRuleSet } from '@/core/rules/duplicate-rule-set';
import { isFamilyDefault, type RuleSet } from '@/core/rules/rule-set';
import { RULE_SET_NAME_MAX_LENGTH, type RuleSetInput } from '@/core/rules/rule-set-schema';
import { ProfileChips } from '@/features/common/profile-chips';
import { useUsableProfiles } from '@/state/profiles';
import { Banner } from '@/ui/components/banner';
import { FormTextField } from '@/ui/forms/form-fields';

import { describePrecedence } from './rule-captions';
import { suggestName } from './rule-set-drafts';
import { SpecialRangesField } from './special-ranges-field';

interface ScopeFieldsProps {
  form: UseFormReturn<RuleSetInput>;
  ruleSets: RuleSet[];
}

/** The name of a rule set, its owner and its dates. */
export function ScopeFields({ form, ruleSets }: ScopeFieldsProps): ReactElement {
  const { control } = form;
  const profiles = useUsableProfiles();
  const { field: profileId } = useController({ control, name: 'profileId' });
  const { id, dayType } = form.getValues();
  const scope = { id, dayType, profileId: profileId.value };
  const duplicate = findDuplicateRuleSet(ruleSets, scope);
  const precedenceNote = describePrecedence(scope, ruleSets);

  function getSuggestedName(ownerId: string | null): string {
    const owner = profiles.find((profile) => profile.id === ownerId);
    return suggestName(dayType, owner);
  }

  function changeOwner(ownerId: string | null): void {
    if (form.getValues('name') === getSuggestedName(profileId.value)) {
      form.setValue('name', getSuggestedName(ownerId));
    }
    profileId.onChange(ownerId);
  }

  return (
    <>
      {!isFamilyDefault(scope) && (
        <ProfileChips
          label="Whose rules?"
          role="radio"
          selectedIds={profileId.value === null ? [] : [profileId.value]}
          onPress={changeOwner}
          onPressEveryone={dayType === 'default' ? undefined : () => changeOwner(null)}
        />
      )}
      {duplicate && (
        <Banner
          tone="warning"
          title="These rules already exist"
          message={`Edit “${duplicate.name}” instead, or choose someone else.`}
        />
      )}
      {!duplicate && precedenceNote !== undefined && <Banner message={precedenceNote} />}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={dayType === 'special' ? 'e.g. School holidays' : undefined}
        characterLimit={RULE_SET_NAME_MAX_LENGTH}
      />
      {dayType === 'special' && <SpecialRangesField control={control} />}
    </>
  );
}
