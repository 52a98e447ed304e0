import { type Href, router } from 'expo-router';
import type { Icon } from 'phosphor-react-native';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { PiggyBankIcon } from 'phosphor-react-native/src/icons/PiggyBank';
import type { ReactElement } from 'react';

import { useMember } from '@/state/profiles';
import { Card } from '@/ui/components/card';
import { IconTile } from '@/ui/components/icon-tile';
import { Stat } from '@/ui/components/stat';
import { useScreenSize } from '@/ui/layout/dimensions';
import { Grid } from '@/ui/layout/grid';
import { Row } from '@/ui/layout/stacks';
import { Touchable } from '@/ui/motion/touchable';
import type { TintName } from '@/ui/theme/theme';
import { spacing } from '@/ui/theme/tokens';

interface BalanceCardProps {
  label: string;
  minutes: number;
  icon: Icon;
  tint: TintName;
  href: Href;
}

function BalanceCard({ label, minutes, icon, tint, href }: BalanceCardProps): ReactElement {
  const { isNarrow } = useScreenSize();

  return (
    <Touchable aria-label={`${label}, ${minutes} min`} onPress={() => router.navigate(href)}>
      <Card style={{ padding: isNarrow ? spacing.xs : spacing.sm }}>
        <Row aria-hidden gap={isNarrow ? 'xs' : 'sm'}>
          <IconTile icon={icon} tint={tint} size={isNarrow ? 32 : 42} />
          <Stat label={label} minutes={minutes} />
        </Row>
      </Card>
    </Touchable>
  );
}

export function BalanceCards(): ReactElement {
  const { profile, balance } = useMember();

  return (
    <Grid minCellWidth={132} maxColumnCount={2}>
      <BalanceCard
        label="In my bank"
        minutes={balance.bankMin}
        icon={PiggyBankIcon}
        tint="yellow"
        href={`/member/${profile.id}/activity`}
      />
      <BalanceCard
        label="For rewards"
        minutes={balance.reservedMin}
        icon={GiftIcon}
        tint="purple"
        href={`/member/${profile.id}/rewards`}
      />
    </Grid>
  );
}
