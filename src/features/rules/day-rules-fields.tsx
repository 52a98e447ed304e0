import type { ReactElement } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';

import type { CarryMode } from '@/core/rules/rule-set';
import { type RuleSetInput, ruleSetFieldsSchema } from '@/core/rules/rule-set-schema';
import { Banner } from '@/ui/components/banner';
import { ListCard } from '@/ui/components/card';
import { Text } from '@/ui/components/text';
import { FormStepperRow } from '@/ui/forms/form-fields';
import type { Option } from '@/ui/forms/options';
import { SegmentedControl } from '@/ui/forms/segmented-control';
import { Section } from '@/ui/layout/section';

import { NUMBER_FIELDS } from './number-fields';
import { RolloverExample } from './rollover-example';

const CARRY_OPTIONS: Option<CarryMode>[] = [
  { value: 'none', label: 'Expires' },
  { value: 'capped', label: 'Carry some' },
  { value: 'all', label: 'Carry all' },
];

interface DayRulesFieldsProps {
  form: UseFormReturn<RuleSetInput>;
  hasOtherRuleSets: boolean;
}

/** The numbers of a rule set, with an example of their effect. */
export function DayRulesFields({ form, hasOtherRuleSets }: DayRulesFieldsProps): ReactElement {
  const { control } = form;
  const { field: carryMode } = useController({ control, name: 'carryMode' });
  const [allowanceMin, maxAvailableMin, carryCapMin] = useWatch({
    control,
    name: ['allowanceMin', 'maxAvailableMin', 'carryCapMin'],
  });

  function changeCarryMode(mode: CarryMode): void {
    // An invalid `carryCapMin` would block saving while its field and error are hidden.
    if (
      mode !== 'capped' &&
      !ruleSetFieldsSchema.shape.carryCapMin.safeParse(carryCapMin).success
    ) {
      form.resetField('carryCapMin');
    }
    carryMode.onChange(mode);
  }

  return (
    <>
      <ListCard>
        <FormStepperRow control={control} {...NUMBER_FIELDS.allowance} />
        <FormStepperRow control={control} {...NUMBER_FIELDS.maxAvailable} />
      </ListCard>
      {allowanceMin > maxAvailableMin && (
        <Banner
          tone="warning"
          message="The allowance is more than fits in one day, so the rest goes to the bank."
        />
      )}
      <Section title="Unused time at midnight">
        <SegmentedControl
          label="Unused time at midnight"
          options={CARRY_OPTIONS}
          value={carryMode.value}
          onChange={changeCarryMode}
        />
        {carryMode.value === 'capped' && (
          <ListCard>
            <FormStepperRow control={control} {...NUMBER_FIELDS.carryCap} />
          </ListCard>
        )}
        <RolloverExample
          rules={{ allowanceMin, maxAvailableMin, carryMode: carryMode.value, carryCapMin }}
          hasOtherRuleSets={hasOtherRuleSets}
        />
        <Text variant="caption" color="textSecondary">
          Changes apply at midnight. “Most in one day” also limits new moves at once.
        </Text>
      </Section>
    </>
  );
}
