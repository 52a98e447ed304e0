import type { ReactElement } from 'react';

import { getLocalDay } from '@/core/time/day';
import { useAppStatus, useDateFormatter, useFamily } from '@/state/app-status';
import { useUsableProfiles } from '@/state/profiles';
import { Avatar } from '@/ui/components/avatar';
import { SummaryCard } from '@/ui/components/summary-card';
import { Text } from '@/ui/components/text';
import { Mascot } from '@/ui/illustrations/mascot';
import { useScreenSize } from '@/ui/layout/dimensions';
import { Column, Row } from '@/ui/layout/stacks';

const LONG_NAME_LENGTH = 20;

export function FamilyCard(): ReactElement {
  const { name, createdAt } = useFamily();
  const { timeZone } = useAppStatus();
  const { formatDay } = useDateFormatter();
  const { isNarrow } = useScreenSize();
  const profiles = useUsableProfiles();

  return (
    <SummaryCard>
      <Row gap="xs">
        <Column fill gap="sm">
          <Column>
            <Text
              variant={isNarrow || name.length > LONG_NAME_LENGTH ? 'heading' : 'headline'}
              color="onSummary"
            >
              {name}
            </Text>
            <Text variant="caption" color="onSummarySecondary">
              {`Growing since ${formatDay(getLocalDay(createdAt, timeZone), 'month')}`}
            </Text>
          </Column>
          <Row wrap gap="xxs">
            {profiles.map((profile) => (
              <Avatar key={profile.id} profile={profile} size={36} />
            ))}
          </Row>
        </Column>
        {!isNarrow && <Mascot stage={3} size={88} />}
      </Row>
    </SummaryCard>
  );
}
