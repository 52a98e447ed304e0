import { router } from 'expo-router';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ProfileSummary } from '@/core/profiles/profile-summaries';
import { isActiveSession } from '@/core/timer/timer-session';
import { CountdownText } from '@/features/common/countdown-text';
import { usePrefetchedMemberTasks } from '@/state/tasks';
import { Avatar } from '@/ui/components/avatar';
import { Text } from '@/ui/components/text';
import { Column, Row } from '@/ui/layout/stacks';
import { Touchable } from '@/ui/motion/touchable';
import { useTheme } from '@/ui/theme/theme';
import { radius, sizes, spacing } from '@/ui/theme/tokens';

const TABLET_SCALE = 1.4;

const SIZES = {
  regular: { avatarHeightFraction: 0.13, nameVariant: 'heading' },
  large: { avatarHeightFraction: 0.21, nameVariant: 'title' },
} as const;

function TileStatus({ summary }: { summary: ProfileSummary }): ReactElement {
  const { tints } = useTheme();
  const { profile, balance, timerSession } = summary;
  if (!timerSession || !isActiveSession(timerSession)) {
    return (
      <Text
        variant="label"
        tint={profile.colour}
        align="center"
      >{`${balance.todayMin} min today`}</Text>
    );
  }

  const StateIcon = timerSession.state === 'paused' ? PauseIcon : TimerIcon;
  return (
    <Row gap="xxs">
      <StateIcon size={16} weight="bold" color={tints[profile.colour].foreground} />
      <Text variant="label" tint={profile.colour} tabular>
        <CountdownText session={timerSession} /> left
      </Text>
    </Row>
  );
}

interface ProfileTileProps {
  summary: ProfileSummary;
  size?: keyof typeof SIZES;
  children?: ReactNode;
}

export const ProfileTile = memo(function ProfileTile({
  summary,
  size = 'regular',
  children,
}: ProfileTileProps): ReactElement {
  const { tints } = useTheme();
  const { width, height } = useWindowDimensions();
  const { profile } = summary;
  usePrefetchedMemberTasks(profile.id);
  const { avatarHeightFraction, nameVariant } = SIZES[size];
  const avatarSize = Math.round(
    avatarHeightFraction * height * (width > sizes.contentMaxWidth ? TABLET_SCALE : 1),
  );

  return (
    <Touchable
      onPress={() => router.navigate(`/member/${profile.id}`)}
      style={[styles.tile, { backgroundColor: tints[profile.colour].background }]}
    >
      <Avatar profile={profile} size={avatarSize} isOnTint />
      <Column gap="xxs" align="center" style={styles.text}>
        <Text variant={nameVariant} align="center" numberOfLines={2} style={styles.text}>
          {profile.name}
        </Text>
        <TileStatus summary={summary} />
      </Column>
      {children}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radius.summary,
  },
  text: { alignSelf: 'stretch' },
});
