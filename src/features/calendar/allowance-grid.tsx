import { PushPinIcon } from 'phosphor-react-native/src/icons/PushPin';
import type { ReactElement } from 'react';

import { type RuleConfig, selectRuleSet } from '@/core/rules/select-rule-set';
import type { Day } from '@/core/time/day';
import type { DayNote } from '@/features/common/calendar/day-cell';
import { DAY_TYPE_TILES } from '@/features/common/calendar/day-type-tiles';
import { MonthGrid } from '@/features/common/calendar/month-grid';
import type { RangeSelection } from '@/features/common/calendar/use-range-selection';
import { ProfileChips } from '@/features/common/profile-chips';
import { useAppStatus } from '@/state/app-status';
import { useSelectedProfile, useUsableProfiles } from '@/state/profiles';
import { Tag } from '@/ui/components/tag';
import { Text } from '@/ui/components/text';
import { Row } from '@/ui/layout/stacks';

const EXCEPTION_MARK = { icon: PushPinIcon, tint: 'yellow' } as const;

interface AllowanceGridProps {
  ruleConfig: RuleConfig;
  selection: RangeSelection;
}

export function AllowanceGrid({ ruleConfig, selection }: AllowanceGridProps): ReactElement {
  const { plan, today } = useAppStatus();
  const { profile, selectProfile } = useSelectedProfile();
  const { ruleSets, exceptionsByDay } = ruleConfig;
  const hasProfileRuleSets = useUsableProfiles().some(({ id }) =>
    ruleSets.some(({ profileId }) => profileId === id),
  );

  function getDayNote(day: Day): DayNote {
    // The rules may have changed since, so a past day's allowance cannot be derived from them.
    if (day < today) {
      return {};
    }
    const ruleSet = selectRuleSet(ruleConfig, { profileId: profile.id, day, plan });
    const text = String(ruleSet.allowanceMin);
    if (exceptionsByDay.has(day)) {
      return { ...EXCEPTION_MARK, text, label: `${text} min, exception` };
    }
    const mark = ruleSet.dayType === 'special' && DAY_TYPE_TILES.special;
    return { ...mark, text, label: `${text} min, ${ruleSet.name}` };
  }

  return (
    <>
      {hasProfileRuleSets && (
        <ProfileChips
          label="Show the allowance of"
          role="radio"
          selectedIds={[profile.id]}
          onPress={selectProfile}
        />
      )}
      <MonthGrid
        selectedRange={selection.range}
        onPressDay={selection.selectDay}
        minDay={today}
        getDayNote={getDayNote}
      />
      <Row wrap gap="xs">
        <Tag label="Exception" {...EXCEPTION_MARK} />
        <Tag label="Special day" {...DAY_TYPE_TILES.special} />
      </Row>
      <Text variant="caption" color="textSecondary">
        Under each date is its allowance in minutes. To change it, tap a day, or the first and last
        of several.
      </Text>
    </>
  );
}
