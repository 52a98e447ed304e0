import type { ReactElement } from 'react';

import { formatList } from '@/core/format/phrases';
import type { Profile } from '@/core/profiles/profile';
import { useUsableProfiles } from '@/state/profiles';
import { Avatar } from '@/ui/components/avatar';
import { Chip } from '@/ui/forms/chip';
import { ChipScroller } from '@/ui/forms/chip-scroller';
import { Field } from '@/ui/forms/field';
import { toggleValue } from '@/ui/forms/options';

interface ProfileChipsProps {
  label: string;
  role: 'radio' | 'checkbox';
  selectedIds: string[];
  onPress: (profileId: string) => void;
  /** Adds an "Everyone" chip, which is selected while no profile is. */
  onPressEveryone?: () => void;
}

/** Hidden while there is nothing to choose: one profile, and no selection of another one. */
export function ProfileChips({
  label,
  role,
  selectedIds,
  onPress,
  onPressEveryone,
}: ProfileChipsProps): ReactElement | null {
  const profiles = useUsableProfiles();
  const isSoleProfileSelected =
    profiles.length === 1 &&
    profiles.every(({ id }) => selectedIds.length === 0 || selectedIds.includes(id));
  if (isSoleProfileSelected) {
    return null;
  }

  return (
    <Field label={label}>
      <ChipScroller>
        {onPressEveryone && (
          <Chip
            role={role}
            label="Everyone"
            isSelected={selectedIds.length === 0}
            onPress={onPressEveryone}
          />
        )}
        {profiles.map((profile) => (
          <Chip
            key={profile.id}
            role={role}
            label={profile.name}
            leading={<Avatar profile={profile} size={32} />}
            isSelected={selectedIds.includes(profile.id)}
            onPress={() => onPress(profile.id)}
          />
        ))}
      </ChipScroller>
    </Field>
  );
}

/** Edits the `assignedProfileIds` of a task or a reward. */
export function AssigneeField({
  value,
  onChange,
}: {
  value: string[];
  onChange: (profileIds: string[]) => void;
}): ReactElement {
  return (
    <ProfileChips
      label="Who is it for?"
      role="checkbox"
      selectedIds={value}
      onPress={(profileId) => onChange(toggleValue(value, profileId))}
      onPressEveryone={() => onChange([])}
    />
  );
}

/** Names who a task or reward is for, or returns `null` when it is for everyone. */
export function describeAssignees(
  assignedProfileIds: string[],
  usableProfiles: Profile[],
): string | null {
  const names = usableProfiles
    .filter(({ id }) => assignedProfileIds.includes(id))
    .map(({ name }) => name);
  const isForEveryone = assignedProfileIds.length === 0 || names.length === usableProfiles.length;
  return isForEveryone ? null : formatList(names) || 'for an inactive profile';
}
