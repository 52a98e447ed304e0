import { type Href, router } from 'expo-router';
import type { Icon } from 'phosphor-react-native';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { PottedPlantIcon } from 'phosphor-react-native/src/icons/PottedPlant';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/ui/components/icon-tile';
import { Text } from '@/ui/components/text';
import { Grid } from '@/ui/layout/grid';
import { Section } from '@/ui/layout/section';
import { Touchable } from '@/ui/motion/touchable';
import type { TintName } from '@/ui/theme/theme';
import { spacing } from '@/ui/theme/tokens';

const SHORTCUTS: { label: string; icon: Icon; tint: TintName; href: Href }[] = [
  { label: 'Log a task', icon: CheckCircleIcon, tint: 'green', href: '/parent/log-task' },
  { label: 'Rest days', icon: MoonStarsIcon, tint: 'purple', href: '/parent/rest-days' },
  { label: 'Time rules', icon: ClockIcon, tint: 'yellow', href: '/parent/plan/rules' },
  { label: 'Calendar', icon: CalendarDotsIcon, tint: 'orange', href: '/parent/calendar' },
  { label: 'Tasks', icon: ListChecksIcon, tint: 'blue', href: '/parent/plan/tasks' },
  { label: 'Task packs', icon: PottedPlantIcon, tint: 'green', href: '/parent/packs' },
  { label: 'Rewards', icon: GiftIcon, tint: 'pink', href: '/parent/plan/rewards' },
  { label: 'Print chart', icon: PrinterIcon, tint: 'purple', href: '/parent/chart' },
  { label: 'History', icon: ChartBarIcon, tint: 'orange', href: '/parent/history' },
  { label: 'Profiles', icon: UsersIcon, tint: 'blue', href: '/parent/profiles' },
  { label: 'Premium', icon: CrownIcon, tint: 'yellow', href: '/parent/paywall' },
  { label: 'Settings', icon: GearSixIcon, tint: 'neutral', href: '/parent/more' },
];

export const Shortcuts = memo(function Shortcuts(): ReactElement {
  return (
    <Section title="Shortcuts">
      <Grid minCellWidth={72} maxColumnCount={6}>
        {SHORTCUTS.map(({ label, icon, tint, href }) => (
          <Touchable key={label} onPress={() => router.navigate(href)} style={styles.shortcut}>
            <IconTile icon={icon} tint={tint} size={56} />
            <Text variant="caption" align="center">
              {label}
            </Text>
          </Touchable>
        ))}
      </Grid>
    </Section>
  );
});

const styles = StyleSheet.create({
  shortcut: { alignItems: 'center', gap: spacing.xxs, paddingBottom: spacing.xxs },
});
