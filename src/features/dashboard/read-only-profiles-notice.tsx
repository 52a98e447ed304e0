import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';

import { formatList } from '@/core/format/phrases';
import { openPaywall } from '@/features/common/open-paywall';
import { useProfileSummaries } from '@/state/profiles';
import { Banner } from '@/ui/components/banner';

/** Explains why profiles have left the Profile Picker after a downgrade. */
export function ReadOnlyProfilesNotice(): ReactElement | null {
  const { data: summaries = [] } = useProfileSummaries();
  const names = summaries
    .filter(({ profile }) => profile.isReadOnly)
    .map(({ profile }) => profile.name);
  if (names.length === 0) {
    return null;
  }

  return (
    <Banner
      icon={LockSimpleIcon}
      title="You’re back on the Free plan"
      message={`${formatList(names)} can’t earn or spend minutes for now, and the everyday rules apply. Nothing is deleted.`}
      action={{ label: 'See Premium', onPress: () => openPaywall('profiles') }}
    />
  );
}
