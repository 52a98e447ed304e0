import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { type ReactElement, useState } from 'react';

import { TYPE_GROUPS, type TypeGroup } from '@/core/history/history-filter';
import { TYPE_GROUP_LABELS } from '@/core/history/history-wording';
import { getHistoryStartDay } from '@/core/plans/plan';
import { DayRangeSheet } from '@/features/common/calendar/day-range-sheet';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { useProfiles } from '@/state/profiles';
import { Avatar } from '@/ui/components/avatar';
import { IconTile } from '@/ui/components/icon-tile';
import { Chip } from '@/ui/forms/chip';
import { ChipScroller } from '@/ui/forms/chip-scroller';
import { OptionSheet } from '@/ui/overlays/option-sheet';

import { DEFAULT_PERIOD, describePeriod, type HistorySelection } from './history-selection';
import { PeriodSheet } from './period-sheet';

const TYPE_GROUP_CAPTIONS: Record<TypeGroup, string> = {
  tasks: 'Minutes earned',
  timer: 'Minutes used and returned',
  rewards: 'Reserved, given and declined',
  transfers: 'Between the bank and today',
  allowance: 'Given, carried over and expired',
  adjustments: 'Added or taken by a parent',
};

const TYPE_OPTIONS = [
  { value: null, label: 'All activity' },
  ...TYPE_GROUPS.map((value) => ({
    value,
    label: TYPE_GROUP_LABELS[value],
    caption: TYPE_GROUP_CAPTIONS[value],
  })),
];

interface FilterProps {
  selection: HistorySelection;
  onChange: (selection: HistorySelection) => void;
}

function FilterChip({
  name,
  ...chipProps
}: {
  name: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Chip
      {...chipProps}
      role="button"
      accessibilityLabel={`${name}: ${chipProps.label}`}
      trailingIcon={CaretDownIcon}
    />
  );
}

function ProfileFilter({ selection, onChange }: FilterProps): ReactElement | null {
  const { data: profiles = [] } = useProfiles();
  const [isOpen, setIsOpen] = useState(false);
  if (profiles.length < 2) {
    return null;
  }
  const selectedName = profiles.find(({ id }) => id === selection.profileId)?.name;
  const options = [
    { value: null, label: 'Everyone', leading: <IconTile icon={UsersIcon} size={40} /> },
    ...profiles.map((profile) => ({
      value: profile.id,
      label: profile.name,
      caption: profile.archived ? 'Archived' : undefined,
      leading: <Avatar profile={profile} size={40} />,
    })),
  ];

  return (
    <>
      <FilterChip
        name="Profile"
        label={selectedName ?? 'Everyone'}
        isSelected={selectedName !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Whose history?"
          options={options}
          value={selection.profileId ?? null}
          onSelect={(profileId) => onChange({ ...selection, profileId: profileId ?? undefined })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function TypeFilter({ selection, onChange }: FilterProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <FilterChip
        name="Type"
        label={selection.typeGroup ? TYPE_GROUP_LABELS[selection.typeGroup] : 'All activity'}
        isSelected={selection.typeGroup !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Which activity?"
          options={TYPE_OPTIONS}
          value={selection.typeGroup ?? null}
          onSelect={(typeGroup) => onChange({ ...selection, typeGroup: typeGroup ?? undefined })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function PeriodFilter({ selection, onChange }: FilterProps): ReactElement {
  const { plan, today } = useAppStatus();
  const dateFormatter = useDateFormatter();
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom' | null>(null);
  const { period } = selection;

  return (
    <>
      <FilterChip
        name="Days"
        label={describePeriod(period, 'short', dateFormatter)}
        isSelected={period !== DEFAULT_PERIOD}
        onPress={() => setOpenSheet('presets')}
      />
      {openSheet === 'presets' && (
        <PeriodSheet
          period={period}
          onSelectPreset={(preset) => onChange({ ...selection, period: preset })}
          onSelectCustom={() => setOpenSheet('custom')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'custom' && (
        <DayRangeSheet
          title="Choose dates"
          initialRange={typeof period === 'string' ? undefined : period}
          minDay={getHistoryStartDay(plan, today) ?? undefined}
          maxDay={today}
          confirmLabel="Show these days"
          onConfirm={(range) => onChange({ ...selection, period: range })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

export function FilterChips(props: FilterProps): ReactElement {
  return (
    <ChipScroller>
      <ProfileFilter {...props} />
      <TypeFilter {...props} />
      <PeriodFilter {...props} />
    </ChipScroller>
  );
}
