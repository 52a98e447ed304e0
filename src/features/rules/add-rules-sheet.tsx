import { router } from 'expo-router';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';

import { hasFeature } from '@/core/plans/plan';
import type { DayType, RuleSet } from '@/core/rules/rule-set';
import { DAY_TYPE_TILES } from '@/features/common/calendar/day-type-tiles';
import { openPaywall } from '@/features/common/open-paywall';
import { useAppStatus } from '@/state/app-status';
import { useUsableProfiles } from '@/state/profiles';
import { ListCard } from '@/ui/components/card';
import { IconTile, type IconTileProps } from '@/ui/components/icon-tile';
import { ButtonRow, ListRow } from '@/ui/components/list-row';
import { Tag } from '@/ui/components/tag';
import { Sheet } from '@/ui/overlays/sheet';

import { listAvailableOwnerIds } from './rule-set-drafts';

interface AddOption {
  dayType: DayType;
  title: string;
  caption: string;
  tile?: IconTileProps;
}

const FAMILY_OPTIONS: AddOption[] = [
  { dayType: 'weekday', title: 'Weekday rules', caption: 'For school days' },
  { dayType: 'weekend', title: 'Weekend rules', caption: 'For days off' },
  { dayType: 'special', title: 'Special days', caption: 'Holidays and birthdays' },
];

const PROFILE_OPTION: AddOption = {
  dayType: 'default',
  title: 'Rules for one child',
  caption: 'In place of the everyday rules',
  tile: { icon: UserIcon, tint: 'green' },
};

interface AddOptionRowProps {
  option: AddOption;
  ruleSets: RuleSet[];
  onPress: () => void;
}

function AddOptionRow({ option, ruleSets, onPress }: AddOptionRowProps): ReactElement {
  const { plan } = useAppStatus();
  const { dayType, title, caption, tile = DAY_TYPE_TILES[dayType] } = option;
  const ownerIds = listAvailableOwnerIds(dayType, ruleSets, useUsableProfiles());
  const rowProps = { title, leading: <IconTile {...tile} /> };

  if (ownerIds.length === 0) {
    return (
      <ListRow
        {...rowProps}
        caption="Already in your list"
        trailing={<Tag label="Added" tint="neutral" />}
      />
    );
  }
  const existsForFamily = dayType !== 'default' && !ownerIds.includes(null);
  return (
    <ButtonRow
      {...rowProps}
      caption={existsForFamily ? 'Already set for everyone. Add one child’s own.' : caption}
      trailing={!hasFeature(plan, 'ruleSets') && <Tag label="Premium" tint="yellow" />}
      onPress={onPress}
    />
  );
}

interface AddRulesSheetProps {
  ruleSets: RuleSet[];
  onClose: () => void;
}

export function AddRulesSheet({ ruleSets, onClose }: AddRulesSheetProps): ReactElement {
  const { plan } = useAppStatus();
  const profiles = useUsableProfiles();
  const options = profiles.length > 1 ? [...FAMILY_OPTIONS, PROFILE_OPTION] : FAMILY_OPTIONS;

  function addRuleSet(dayType: DayType): void {
    onClose();
    if (!hasFeature(plan, 'ruleSets')) {
      openPaywall('ruleSets');
    } else {
      router.navigate(`/parent/rule-set?dayType=${dayType}`);
    }
  }

  return (
    <Sheet title="Add rules" onClose={onClose}>
      <ListCard>
        {options.map((option) => (
          <AddOptionRow
            key={option.dayType}
            option={option}
            ruleSets={ruleSets}
            onPress={() => addRuleSet(option.dayType)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
