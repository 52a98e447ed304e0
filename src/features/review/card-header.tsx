import type { ReactElement } from 'react';

import { joinCaption } from '@/core/format/phrases';
import type { Profile } from '@/core/profiles/profile';
import type { Day } from '@/core/time/day';
import { useDateFormatter } from '@/state/app-status';
import { Avatar } from '@/ui/components/avatar';
import { ListRow } from '@/ui/components/list-row';
import { Column } from '@/ui/layout/stacks';
import { spacing } from '@/ui/theme/tokens';

interface CardHeaderProps {
  profile: Profile;
  title: string;
  day: Day;
  sentAt: number;
  accessory?: ReactElement;
}

export function CardHeader({
  profile,
  title,
  day,
  sentAt,
  accessory,
}: CardHeaderProps): ReactElement {
  const { formatRelativeDay, formatTime } = useDateFormatter();

  return (
    <Column style={{ marginVertical: -spacing.sm }}>
      <ListRow
        leading={<Avatar profile={profile} />}
        title={title}
        caption={joinCaption(
          profile.name,
          `${formatRelativeDay(day, 'medium')}, ${formatTime(sentAt)}`,
        )}
        accessory={accessory}
      />
    </Column>
  );
}
